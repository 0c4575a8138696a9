import { normalizeTypedText } from './text';

/** Characters in a reference, and random bytes needed to create one. */
export const SALE_REFERENCE_LENGTH = 8;

const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const REFERENCE_PATTERN = new RegExp(
  `^[${CROCKFORD_ALPHABET}]{${SALE_REFERENCE_LENGTH}}$`,
);

function insertDash(characters: string): string {
  return `${characters.slice(0, 4)}-${characters.slice(4)}`;
}

/**
 * Encodes 5 bits of each byte as `7K4M-92QD`. With 40 bits, collisions are
 * expected from about a million sales on, so the caller must enforce uniqueness.
 */
export function createSaleReference(randomBytes: Uint8Array): string {
  if (randomBytes.length !== SALE_REFERENCE_LENGTH) {
    throw new RangeError(
      `randomBytes must have ${SALE_REFERENCE_LENGTH} bytes, got ${randomBytes.length}`,
    );
  }
  const characters = Array.from(randomBytes, byte =>
    CROCKFORD_ALPHABET.charAt(byte % CROCKFORD_ALPHABET.length),
  );
  return insertDash(characters.join(''));
}

/** Accepts any case and spacing, O for 0, and I or L for 1. */
export function normalizeSaleReference(text: string): string | null {
  const characters = normalizeTypedText(text)
    .toUpperCase()
    .replace(/[ #.-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return REFERENCE_PATTERN.test(characters) ? insertDash(characters) : null;
}
