import type { ErrorHandler } from 'hono';
import type { Logger } from 'pino';
import type { ErrorCode } from '@/services/contract/errors';
import { Refusal } from '../Refusal';
import { messagePage } from '../site/layout';

const HEADINGS: Partial<Record<ErrorCode, string>> = {
  notFound: 'Nothing here',
  serverError: 'Something went wrong',
};

/** Programs get the contract's JSON and people get a page. Only a Refusal's words are ever shown. */
export const answerError =
  (log: Logger): ErrorHandler =>
  (err, c) => {
    const meant = err instanceof Refusal;
    if (!meant) log.error({ err }, 'request failed');
    const { code, message, status, headers } = meant
      ? err
      : new Refusal('serverError', 'The server could not do that. Try again in a moment.');

    return c.req.path.startsWith('/api/')
      ? c.json({ code, message }, status, headers)
      : c.html(messagePage(HEADINGS[code] ?? 'That did not work', message), status, headers);
  };
