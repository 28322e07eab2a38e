/** A phone hands pasted text to `onChange` as it is. */
export function usePastedText() {}
