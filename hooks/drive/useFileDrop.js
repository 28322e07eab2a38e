/** Dragging files in belongs to the browser. */
export const useFileDrop = () => false;
