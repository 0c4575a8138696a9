import { describe, expect, test } from 'vitest';
import {
  formatAccountNumber,
  maskAccountNumber,
  normalizeAccountNumber,
  normalizeEmail,
  normalizeSearchText,
  normalizeTaxId,
} from './text';

test.each([
  ['  Papelería   EL Sol ', 'papeleria el sol'],
  ['Papeleri\u0301a', 'papeleria'],
  ['MUÑOZ\u00a0Güiza', 'munoz guiza'],
])('normalizeSearchText folds %j', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

test('normalizeEmail trims and lowers the case', () => {
  expect(normalizeEmail('\u200e Marta.Rios+1@Example.COM\n')).toBe(
    'marta.rios+1@example.com',
  );
});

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

describe('account numbers', () => {
  test('keep leading zeros', () => {
    expect(normalizeAccountNumber(' 0012 3456-4471 ')).toBe('001234564471');
  });

  test.each(['', '12a4', '1'.repeat(33)])('reject %j', text => {
    expect(normalizeAccountNumber(text)).toBeNull();
  });

  test('are grouped in fours', () => {
    expect(formatAccountNumber('001234564471')).toBe('0012 3456 4471');
  });

  test('are masked to the last four digits', () => {
    expect(maskAccountNumber('001234564471')).toBe('•••• 4471');
  });
});
