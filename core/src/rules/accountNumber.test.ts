import { describe, expect, test } from 'vitest';
import {
  formatAccountNumber,
  maskAccountNumber,
  normalizeAccountNumber,
} from './accountNumber';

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
