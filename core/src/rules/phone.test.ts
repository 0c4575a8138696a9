import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  extractPhoneDigits,
  formatPhone,
  matchesPrefixes,
  normalizePhone,
} from './phone';

const SPELLINGS = [
  '3001234567',
  '300 123 4567',
  '(300) 123-4567',
  '300.123.4567',
  '+57 300 123 4567',
  '(+57) 300 1234567',
  '573001234567',
  '0057 300 123 4567',
  '\u202a+57\u00a0300\u2011123\u20114567\u202c',
  '\u2066300 123 4567\u2069\n',
];

describe('normalizePhone', () => {
  test.each(SPELLINGS)('normalizes %j', text => {
    expect(normalizePhone(text, '57')).toBe('3001234567');
  });

  test.each([
    '',
    '300123456',
    '30012345678',
    '57300123456',
    '+57 300 123 45',
    '+52 300 123 4567',
    '+3001234567',
    '300123456O',
    '3001234567 ext',
  ])('rejects %j', text => {
    expect(normalizePhone(text, '57')).toBeNull();
  });

  test('accepts a callingCode with a plus sign', () => {
    expect(normalizePhone('+52 55 1234 5678', '+52')).toBe('5512345678');
  });

  test('keeps a national number that starts with the calling code', () => {
    expect(normalizePhone('5712345678', '57')).toBe('5712345678');
  });
});

describe('extractPhoneDigits', () => {
  test.each(SPELLINGS)('extracts the national digits of %j', text => {
    expect(extractPhoneDigits(text, '57')).toBe('3001234567');
  });

  test('drops a calling code typed one key at a time', () => {
    let digits = '';
    for (const key of '+573001234567') {
      digits = extractPhoneDigits(formatPhone(digits) + key, '57');
    }
    expect(digits).toBe('3001234567');
  });

  test('never truncates up to eleven formatted digits', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^\d{0,11}$/), digits => {
        expect(extractPhoneDigits(formatPhone(digits), '57')).toBe(digits);
      }),
      { seed: 1 },
    );
  });
});

test.each([
  ['310', '310'],
  ['3105', '310 5'],
  ['3105550142', '310 555 0142'],
  ['31055501429', '310 555 01429'],
])('formatPhone groups %s as %s', (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});

test.each([
  [['300', '310'], true],
  [['3'], true],
  [['300'], false],
  [[], true],
])('matchesPrefixes of a 310 number against %j is %s', (prefixes, expected) => {
  expect(matchesPrefixes('3105550142', prefixes)).toBe(expected);
});
