import { destination, pino, type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings';

/** Libraries hang queries, headers and parameters on their errors, so only these fields are logged. */
const describeError = (error: unknown) =>
  error instanceof Error ? { type: error.name, message: error.message, stack: error.stack } : undefined;

/** JSON lines on stderr. On one's own machine only trouble is logged, so that the address stays in view. */
export function createLog(settings: Settings, stream: DestinationStream = destination(2)): Logger {
  const level = settings.LOG_LEVEL ?? (settings.PUBLIC_URL ? 'info' : 'warn');
  return pino({ level, serializers: { err: describeError } }, stream);
}
