import { pino, type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings';

/** Omits an error's other properties: PostgreSQL's `detail` quotes whole rows. */
function serializeError(
  error: Error & { code?: unknown; responseCode?: number },
) {
  const { name, code, message, stack, responseCode } = error;
  // An SMTP server's refusal quotes the recipient's address, so only its status is kept.
  return responseCode
    ? { name, code, responseCode }
    : { name, code, message, stack };
}

export function createLogger(
  level: Settings['logLevel'],
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
