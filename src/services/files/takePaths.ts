// Where a take's files lie in the app's folder: its sound, and beside that its waveform and its performance.

export const TAKES_FOLDER = 'takes';

export const takeUri = (takeId: string): string => `${TAKES_FOLDER}/${takeId}.flac`;
export const peaksUri = (fileUri: string): string => `${fileUri}.peaks`;
export const performanceUri = (fileUri: string): string => `${fileUri}.performance`;

/** A recording's sound, and whatever is kept beside it under the same name. */
export const belongsTo = (fileUri: string, path: string): boolean =>
  path.startsWith(fileUri.replace(/flac$/, ''));
