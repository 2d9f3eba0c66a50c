import type { z } from 'zod';
import { ERROR_STATUS, type ErrorCode } from '@/services/core/contract/errors';

/** A request that is turned down on purpose. Its message is shown to the user as it stands. */
export class RequestError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }

  get status() {
    return ERROR_STATUS[this.code];
  }
}

export const notFound = (thing: string) => new RequestError('notFound', `There is no such ${thing}.`);

export const signInRequired = () =>
  new RequestError('signInRequired', 'Sign in to continue.', { 'WWW-Authenticate': 'Bearer' });

export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const parsed = schema.safeParse(input);
  if (!parsed.success) throw new RequestError('badRequest', parsed.error.issues[0].message);
  return parsed.data;
}
