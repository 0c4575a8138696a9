import { normalizeTypedText } from './text';

export const MAX_ACCOUNT_NUMBER_LENGTH = 32;

/** Returns the digits, with leading zeros, or null for any other content. */
export function normalizeAccountNumber(text: string): string | null {
  const digits = normalizeTypedText(text).replace(/[ .-]/g, '');
  return /^\d+$/.test(digits) && digits.length <= MAX_ACCOUNT_NUMBER_LENGTH
    ? digits
    : null;
}

/** Groups a normalized account number in fours: `0012 3456 4471`. */
export function formatAccountNumber(accountNumber: string): string {
  return accountNumber.replace(/(.{4})(?=.)/g, '$1 ');
}

/** Shows only the last four digits: `•••• 4471`. */
export function maskAccountNumber(accountNumber: string): string {
  return `•••• ${accountNumber.slice(-4)}`;
}
