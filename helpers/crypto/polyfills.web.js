// Browsers have all that polyfills.js adds to phones.
export {};
