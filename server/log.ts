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

/** Node and libraries write to the console, and in plain text. This makes log lines of all that, for good. */
export function logStrayOutput(log: Logger): void {
  for (const level of ['info', 'warn', 'error'] as const) {
    console[level] = (...parts: unknown[]) => {
      const words = parts.filter((part) => typeof part === 'string').join(' ');
      log[level]({ err: parts.find((part) => part instanceof Error) }, words || 'a library failed');
    };
  }
  process.removeAllListeners('warning').on('warning', ({ message }) => log.warn(message));
  process.on('uncaughtException', (err) => {
    log.fatal({ err }, 'the server crashed');
    process.exit(1);
  });
}
