/** A phone moves the focus between screens by itself. */
export function useFocusPane() {}
