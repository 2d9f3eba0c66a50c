import type { ErrorHandler } from 'hono';
import type { Logger } from 'pino';
import type { ErrorCode } from '@/services/core/contract/errors';
import { RequestError } from '../RequestError';
import { messagePage } from '../site/layout';

const HEADINGS: Partial<Record<ErrorCode, string>> = {
  notFound: 'Nothing here',
  takenDown: 'Removed',
  serverError: 'Something went wrong',
};

/** Programs get the contract's JSON and people get a page. Only a RequestError's words are ever shown. */
export const answerError =
  (log: Logger): ErrorHandler =>
  (err, c) => {
    const meant = err instanceof RequestError;
    if (!meant) log.error({ err }, 'request failed');
    const { code, message, status, headers } = meant
      ? err
      : new RequestError('serverError', 'The server could not do that. Try again in a moment.');

    return c.req.path.startsWith('/api/')
      ? c.json({ code, message }, status, headers)
      : c.html(messagePage(HEADINGS[code] ?? 'That did not work', message), status, headers);
  };
