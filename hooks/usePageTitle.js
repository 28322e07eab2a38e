/** Only a browser has page titles. */
export function usePageTitle() {}
