import type { z } from 'zod';

/** One thing that is wrong with a document. Paths count from 0, as documents do. */
export interface Problem {
  path: PropertyKey[];
  /** Words for a rule of our own, or the schema's finding for the caller to put into words. */
  cause: string | z.core.$ZodIssue;
}

/** A schema's findings, for the field at `path`. */
export const problemsOf = (error: z.ZodError | undefined, path: PropertyKey[] = []): Problem[] =>
  error?.issues.map((issue) => ({ path: [...path, ...issue.path], cause: issue })) ?? [];

/** The message of a finding whose rule has no words of ours. */
export const NO_WORDS = 'invalid';

/** Options for a schema, so that each finding keeps its faulty value. */
export const REPORTING = { reportInput: true, error: () => NO_WORDS };
