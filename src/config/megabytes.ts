/** As "1.5 MB", or "2 MB" where that is exact enough. */
export const megabytes = (bytes: number): string => `${Number((bytes / 1_000_000).toFixed(1))} MB`;
