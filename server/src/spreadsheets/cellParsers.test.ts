import { describe, expect, test } from 'vitest';
import {
  createChoiceParser,
  createDayParser,
  createIntegerParser,
  createListParser,
  createMoneyParser,
  createTextParser,
  parseBooleanCell,
  parsePercentCell,
} from '.';

describe.each([
  {
    name: 'text',
    parse: createTextParser(20),
    accepted: [
      ['text', '00123', '00123'],
      ['number', '3001234567', '3001234567'],
      ['text', 'Mo\u0301vil', 'Móvil'],
      ['text', '12345678901234567', '12345678901234567'],
    ],
    rejected: [
      ['text', '5,73001E+11', 'number_truncated'],
      ['number', '12345678901234500', 'number_truncated'],
      ['date', '2027-03-01T00:00:00', 'text_invalid'],
      ['text', 'a\u0000', 'text_invalid'],
      ['text', 'x'.repeat(21), 'text_too_long'],
    ],
  },
  {
    name: 'COP',
    parse: createMoneyParser({ currency: 'COP', currency_decimals: 0 }),
    accepted: [
      ['text', '$ 10.125', 10_125],
      ['number', '10125', 10_125],
    ],
    rejected: [
      ['number', '10.125', 'amount_fraction'],
      ['number', '-5', 'amount_invalid'],
      ['percent', '5%', 'amount_invalid'],
      ['text', '1.25E+06', 'number_truncated'],
    ],
  },
  {
    name: 'MXN',
    parse: createMoneyParser({ currency: 'MXN', currency_decimals: 2 }),
    accepted: [
      ['text', '1.234,5', 123_450],
      ['number', '19.99', 1999],
    ],
    rejected: [['number', '19.999', 'amount_fraction']],
  },
  {
    name: 'percent',
    parse: parsePercentCell,
    accepted: [
      ['text', '5,5', 550],
      ['number', '0.5', 50],
      ['number', '0', 0],
      ['percent', '0.05%', 5],
    ],
    rejected: [
      ['number', '0.05', 'percent_ambiguous'],
      ['percent', '500%', 'percent_too_large'],
    ],
  },
  {
    name: 'integer',
    parse: createIntegerParser(1, 32),
    accepted: [
      ['number', '32', 32],
      ['text', '12,00', 12],
    ],
    rejected: [
      ['number', '1.5', 'integer_invalid'],
      ['text', '1.000', 'integer_invalid'],
      ['number', '33', 'integer_out_of_range'],
    ],
  },
  {
    name: 'boolean',
    parse: parseBooleanCell,
    accepted: [
      ['text', 'Sí', true],
      ['text', 'TRUE', true],
      ['text', 'FALSO', false],
      ['number', '0', false],
    ],
    rejected: [['text', 'tal vez', 'boolean_invalid']],
  },
  {
    name: 'choice',
    parse: createChoiceParser({ phone: ['Teléfono'], account: ['Cuenta'] }),
    accepted: [
      ['text', 'TELEFONO', 'phone'],
      ['text', 'Account', 'account'],
    ],
    rejected: [['text', 'constructor', 'choice_invalid']],
  },
  {
    name: 'list',
    parse: createListParser(/^\d{3}$/),
    accepted: [
      ['text', '300, 301;310\n300', ['300', '301', '310']],
      ['number', '300', ['300']],
    ],
    rejected: [
      ['number', '300.31', 'list_invalid'],
      ['text', ',', 'list_invalid'],
    ],
  },
  {
    name: 'day',
    parse: createDayParser('America/Bogota'),
    accepted: [
      ['date', '2026-09-08T02:23:00', '2026-09-08'],
      ['text', '2026-09-08T02:23:00.000Z', '2026-09-07'],
      ['text', '2026-09-08 02:23:00-05', '2026-09-08'],
      ['text', '2027/1/7', '2027-01-07'],
      ['text', '15/01/2027 2:41 p. m.', '2027-01-15'],
      ['text', '1/15/2027', '2027-01-15'],
      ['text', '7 de enero de 2027', '2027-01-07'],
      ['text', '07-Ago-2027', '2027-08-07'],
      ['text', 'Jan 7, 2027, 2:41 PM', '2027-01-07'],
    ],
    rejected: [
      ['text', '07/01/2027', 'date_ambiguous'],
      ['text', '2027-02-29', 'date_invalid'],
      ['text', '2027-02-30T10:00:00Z', 'date_invalid'],
      ['text', '7-Jan-27', 'date_invalid'],
      ['number', '46394', 'date_invalid'],
    ],
  },
  {
    name: 'day-first',
    parse: createDayParser('America/Bogota', 'day_first'),
    accepted: [['text', '07/01/2027', '2027-01-07']],
    rejected: [['text', '1/15/2027', 'date_invalid']],
  },
])('the $name parser', ({ parse, accepted, rejected }) => {
  test.each(accepted)('reads the %s cell %j as %j', (type, text, value) => {
    expect(parse({ type, text })).toEqual({ ok: true, value });
  });

  test.each(rejected)('rejects the %s cell %j with %s', (type, text, code) => {
    expect(parse({ type, text })).toEqual({ ok: false, code });
  });
});
