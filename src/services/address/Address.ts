/** The address that the app was opened at, and the one at which friends can open it. */
export interface Address {
  /** Of the browser app, ending in a slash. A phone app with none to point to gives its own scheme. */
  appUrl(): string;
  initialUrl(): Promise<string | null>;
  /** Tells of a link that is opened while the app runs. Gives the function that stops listening. */
  onOpened(listener: (url: string) => void): () => void;
  /** So that a reload does not open the link again. */
  forgetLink(): void;
}

/** The text of the remix link in an address, if it is one. */
export const linkTextIn = (url: string | null): string | null => /#(\d+\..*)/.exec(url ?? '')?.[1] ?? null;
