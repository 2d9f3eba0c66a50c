/** Long enough for a download or an upload that was just asked for to have begun. */
const URL_LIFE_MS = 60_000;

export const downloadAs = (name: string, href: string): void =>
  Object.assign(document.createElement('a'), { href, download: name }).click();

/** Lets go of a blob's URL, once whatever was given it has had time to begin. */
export const revokeLater = (url: string): void =>
  void setTimeout(() => URL.revokeObjectURL(url), URL_LIFE_MS);
