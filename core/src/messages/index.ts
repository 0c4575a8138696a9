import type { ErrorCode } from '../contract';
import type { Locale } from '../rules';
import * as en from './en';
import * as es from './es';

const MESSAGES = { en, es };

/** The text that the app and the back office show for an API error. */
export function getErrorMessage(code: ErrorCode, locale: Locale): string {
  return MESSAGES[locale].errorMessages[code];
}
