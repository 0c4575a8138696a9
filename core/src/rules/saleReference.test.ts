import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSaleReference, normalizeSaleReference } from './saleReference';

test('encodes the low five bits of each byte', () => {
  expect(createSaleReference(Uint8Array.of(7, 19, 4, 20, 9, 34, 23, 237))).toBe(
    '7K4M-92QD',
  );
});

test('requires eight bytes', () => {
  expect(() => createSaleReference(new Uint8Array(7))).toThrow(RangeError);
});

test.each([
  ['7k4m92qd', '7K4M-92QD'],
  [' #7K4M – 92QD ', '7K4M-92QD'],
  ['oOiI-lL00', '0011-1100'],
])('normalizes %j to %s', (text, expected) => {
  expect(normalizeSaleReference(text)).toBe(expected);
});

test.each(['', '7K4M-92Q', '7K4M-92QU', '3001234567'])('rejects %j', text => {
  expect(normalizeSaleReference(text)).toBeNull();
});

test('creates references that are already normalized', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 8, maxLength: 8 }), bytes => {
      const reference = createSaleReference(bytes);
      expect(normalizeSaleReference(reference)).toBe(reference);
    }),
    { seed: 1 },
  );
});
