/** Browsers fetch parts of the app when they are first needed. */
export const NOT_LOADED = 'Part of the app did not load. Check your connection and try again.';
