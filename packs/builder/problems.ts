import { counted } from '@/config/counted';
import { byName, printable } from './wording';

/** More than this are one mistake made many times, or the wrong file. */
const MOST_LISTED = 100;

/** Something in the artist's manifest or files that they can put right. */
export class Problem extends Error {}

export const notNumbers = (what: string): Problem =>
  new Problem(`${what} is damaged: some samples are not numbers.`);

/** Gathers problems so that one run can report them all. */
export class Problems {
  private readonly found = new Set<string>();

  get any(): boolean {
    return this.found.size > 0;
  }

  add(message: string): void {
    this.found.add(printable(message));
  }

  /** Gives undefined if the work meets a problem. Any other failure ends the build. */
  async attempt<T>(work: () => T | Promise<T>): Promise<T | undefined> {
    try {
      return await work();
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
      this.add(error.message);
      return undefined;
    }
  }

  report(manifestFile: string): Error {
    const count = counted(this.found.size, 'problem');
    // Files are read side by side, so the order in which problems turn up means nothing.
    const lines = [...this.found].sort(byName);
    if (lines.length > MOST_LISTED)
      lines.splice(MOST_LISTED, Infinity, `and ${lines.length - MOST_LISTED} more.`);
    return new Error([`${manifestFile} has ${count}, so nothing was built:`, ...lines].join('\n  - '));
  }
}
