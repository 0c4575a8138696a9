import { describe, expect, test } from 'vitest';
import { normalizeTaxId } from './taxId';

describe('normalizeTaxId', () => {
  test.each([
    ['900.123.456-7', '900123456-7'],
    ['900 123 456 – 7', '900123456-7'],
    ['900-123-456—7', '900123456-7'],
    ['NIT: 900.123.456‑7', '900123456-7'],
    ['900.123.456', '900123456'],
    ["C.C. 1'020.304.050", '1020304050'],
    ['gode-561231-gr8', 'GODE561231GR8'],
    ['NIT010203AB1', 'NIT010203AB1'],
    ['12.345.678-k', '12345678-K'],
  ])('turns %j into %s', (text, expected) => {
    expect(normalizeTaxId(text)).toBe(expected);
  });

  test.each([
    '',
    '1234',
    'no tiene',
    '900123456-',
    '=900123456',
    '1'.repeat(21),
  ])('rejects %j', text => {
    expect(normalizeTaxId(text)).toBeNull();
  });
});
