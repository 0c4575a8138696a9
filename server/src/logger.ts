import { pino, type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings';

/** Omits an error's other properties: PostgreSQL's `detail` quotes whole rows. */
function serializeError(error: Error & { code?: unknown }) {
  const { name, code, message, stack } = error;
  return { name, code, message, stack };
}

export function createLogger(
  level: Settings['logLevel'],
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
