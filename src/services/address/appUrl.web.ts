/** One of the app's own files, wherever on its host the app has been put. */
export const appUrl = (path = '.'): string => new URL(path, document.baseURI).href;
