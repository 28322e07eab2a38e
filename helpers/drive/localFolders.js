/** Phones pick files, not whole folders. */
export const chooseFolder = null;
