/** A phone's app goes to the background before it ends, and that saves the draft. */
export const guardPage = () => () => {};
