import { normalizeTypedText } from './text';

export const PHONE_LENGTH = 10;

/** Removes the network's calling code from `compactPhone`, if it has one. */
function stripCallingCode(compactPhone: string, callingCode: string): string {
  const codeDigits = callingCode.replace('+', '');
  if (compactPhone.startsWith(`+${codeDigits}`)) {
    return compactPhone.slice(codeDigits.length + 1);
  }
  // Without a plus sign, only a full national number after it identifies the code.
  const leadingDigits = compactPhone.slice(0, -PHONE_LENGTH);
  return leadingDigits === codeDigits || leadingDigits === `00${codeDigits}`
    ? compactPhone.slice(-PHONE_LENGTH)
    : compactPhone;
}

/**
 * Returns the national digits of partial or pasted input, to call before
 * masking. Excess digits are kept, so that validation rejects them.
 */
export function extractPhoneDigits(text: string, callingCode: string): string {
  const compactPhone = text.replace(/[^\d+]/g, '');
  return stripCallingCode(compactPhone, callingCode).replace(/\+/g, '');
}

/**
 * Returns the 10 national digits, or null for another length, another country
 * or letters. `callingCode` is `57` or `+57`.
 */
export function normalizePhone(
  text: string,
  callingCode: string,
): string | null {
  const compactPhone = normalizeTypedText(text).replace(/[ ().-]/g, '');
  const phone = stripCallingCode(compactPhone, callingCode);
  return phone.length === PHONE_LENGTH && /^\d+$/.test(phone) ? phone : null;
}

/** Groups digits as `310 555 0142`. Partial and excess digits are all shown. */
export function formatPhone(phone: string): string {
  return `${phone.slice(0, 3)} ${phone.slice(3, 6)} ${phone.slice(6)}`.trim();
}

/** An empty `prefixes` list accepts every number. */
export function matchesPrefixes(
  phone: string,
  prefixes: readonly string[],
): boolean {
  return (
    prefixes.length === 0 || prefixes.some(prefix => phone.startsWith(prefix))
  );
}
