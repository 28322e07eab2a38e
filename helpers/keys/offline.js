/** For `catch`: gives `fallback` when the server cannot be reached, and lets every other failure through. */
export const whenOffline = (fallback) => (error) => {
    if (error.status === 0 || error.status >= 502) return fallback;
    throw error;
};
