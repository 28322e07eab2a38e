/** Keyboard shortcuts belong to the browser. */
export function useShortcuts() {}

export const activeShortcuts = () => [];
