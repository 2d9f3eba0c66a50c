import { z } from 'zod';

export const ERROR_STATUS = {
  badRequest: 400,
  signInRequired: 401,
  forbidden: 403,
  notFound: 404,
  tooSlow: 408,
  contestNotOpen: 409,
  alreadyEntered: 409,
  termsChanged: 409,
  quotaExceeded: 409,
  changedMeanwhile: 409,
  takenDown: 410,
  tooLarge: 413,
  notAudio: 422,
  tooLong: 422,
  rateLimited: 429,
  serverError: 500,
  vendorUnreachable: 502,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorSchema = z.object({
  // Not an enum: an installed app must still read the codes of a newer server.
  code: z.string().describe(Object.keys(ERROR_STATUS).join(', ')),
  message: z.string().describe('What happened and what to do next, fit to show to the user.'),
});
