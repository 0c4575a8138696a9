import pino from 'pino';
import { systemClock } from './clock';
import type { ServerDependencies } from './context';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/smtpMailer';
import { createHttpsProvider } from './provider/httpsProvider';
import type { Settings } from './settings';

/** Lines are written once 8 KiB have accumulated, every 100 ms, and at exit. */
const LOG_BUFFERING = { sync: false, minLength: 8192, periodicFlush: 100 };

/** Builds the real adapters for the addresses in `settings`. */
export function createDependencies(settings: Settings): ServerDependencies {
  return {
    settings,
    provider: createHttpsProvider(settings.provider),
    mailer: createSmtpMailer(settings.smtp),
    clock: systemClock,
    logger: createLogger(settings.logLevel, pino.destination(LOG_BUFFERING)),
  };
}
