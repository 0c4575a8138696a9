import { expect, test } from 'vitest';
import { normalizeEmail, normalizeSearchText } from './text';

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
