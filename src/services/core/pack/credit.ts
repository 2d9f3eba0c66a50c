/** Goes with every shared recording. Users cannot change it. */
export const creditLine = (artist: string, appName: string): string =>
  `A remix of music by ${artist}, made with ${appName}.`;
