export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Times are stored as ISO 8601 text in UTC, which sorts rightly in both databases. */
export const isoAfter = (time: Date | string, ms: number): string =>
  new Date(new Date(time).getTime() + ms).toISOString();
