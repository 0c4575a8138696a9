import { expect, test } from 'vitest';
import {
  createMoneyParser,
  createTextParser,
  parsePercentCell,
  readTable,
} from '.';
import { MAX_IMPORT_PROBLEMS } from './importLimits';

const COP = { currency: 'COP', currency_decimals: 0 };
const COLUMNS = {
  name: { headers: ['Nombre'], parse: createTextParser(100), required: true },
  face_value: {
    headers: ['Valor'],
    parse: createMoneyParser(COP),
    required: true,
  },
  commission: { headers: ['Comisión'], parse: parsePercentCell },
};
const HEADER = 'name,face_value,commission\n';

function readCsv(content, limits = {}) {
  return readTable(Buffer.from(content), COLUMNS, limits);
}

test.each([
  ['a clean file', `${HEADER}Móvil,10000,5.5`],
  [
    'a BOM, semicolons and decimal commas',
    '\ufeff"Nombre";Valor;Comisión\r\nMóvil;10.000,00;5,5 %\r\n',
  ],
  [
    'tabs and CR line endings',
    'NAME\tFace Value\tCOMISION\rMóvil\t$10,000\t5.5%\r',
  ],
  [
    'a title with commas',
    'Catálogo, enero, 2027\n\nNombre;Valor;Comisión\nMóvil;10000;5,5',
  ],
  ['a separator hint', 'sep=;\nNombre;Valor;Comisión\nMóvil;10000;5,5'],
  [
    'reordered and annotated headers',
    'Comisión (%),Valor (COP), Nombre *\n5.5,"10,000", Móvil ',
  ],
])('reads %s', async (_description, content) => {
  expect(await readCsv(content)).toMatchObject({
    rows: [{ values: { name: 'Móvil', face_value: 10_000, commission: 550 } }],
    problems: [],
  });
});

test('numbers rows as a spreadsheet does', async () => {
  const { rows } = await readCsv(
    `Title\n\n${HEADER}"Two\nlines",1,\n,,\n\nLast,2,`,
  );
  expect(rows.map(({ row }) => row)).toEqual([4, 7]);
});

test('reports which columns were found and ignored', async () => {
  expect(await readCsv('name,face_value,comission\nA,1,5')).toEqual({
    rows: [{ row: 2, values: { name: 'A', face_value: 1, commission: null } }],
    problems: [],
    presentColumns: ['name', 'face_value'],
    ignoredHeaders: ['comission'],
  });
});

test('reports every invalid cell by row and column', async () => {
  const { problems } = await readCsv(`${HEADER}A,1,\n,10.00.0,5`);
  expect(problems).toEqual([
    { row: 3, column: 'name', code: 'cell_required', value: null },
    { row: 3, column: 'face_value', code: 'amount_invalid', value: '10.00.0' },
  ]);
});

test.each([
  ['an empty file', '', { code: 'file_empty' }],
  ['a header with no rows', HEADER, { code: 'file_empty' }],
  [
    'Latin-1',
    Buffer.from(`${HEADER}Móvil,1,`, 'latin1'),
    { code: 'file_not_utf8' },
  ],
  [
    'UTF-16',
    Buffer.from(`\ufeff${HEADER}A,1,`, 'utf16le'),
    { code: 'file_not_utf8' },
  ],
  [
    'an .xls file',
    Buffer.from('d0cf11e0a1b11ae1', 'hex'),
    { code: 'file_unsupported' },
  ],
  ['unknown headers', 'a,b\n1,2', { code: 'header_not_found' }],
  [
    'a missing column',
    'Title\nNombre;Comisión\nA;5',
    { code: 'column_missing', row: 2, column: 'face_value' },
  ],
  [
    'a repeated column',
    'name,face_value,Valor\nA,1,2',
    { code: 'column_duplicate', column: 'face_value', value: 'Valor' },
  ],
  [
    'an unquoted comma',
    `${HEADER}A,10,000,`,
    { code: 'row_extra_cells', row: 2 },
  ],
  [
    'an unclosed quote',
    `${HEADER}"A,1,\nB,2,`,
    { code: 'row_quotes_invalid', row: 2 },
  ],
  [
    'an oversize row',
    HEADER + 'x'.repeat(200_000),
    { code: 'row_too_long', row: 2 },
  ],
])('rejects %s', async (_description, content, problem) => {
  expect(await readCsv(content)).toMatchObject({
    rows: [],
    problems: [problem],
  });
});

test.each([
  [{ maxBytes: 10 }, 'file_too_large', '10'],
  [{ maxRows: 1 }, 'too_many_rows', '1'],
])('enforces %j', async (limits, code, value) => {
  const { problems } = await readCsv(`${HEADER}A,1,\nB,2,`, limits);
  expect(problems).toEqual([{ row: null, column: null, code, value }]);
});

test('stops at MAX_IMPORT_PROBLEMS', async () => {
  const { problems } = await readCsv(HEADER + 'A,x,\n'.repeat(1000));
  expect(problems.slice(MAX_IMPORT_PROBLEMS)).toMatchObject([
    { code: 'too_many_problems' },
  ]);
});

test('reads a large file whose only quoted field is unclosed under other delimiters', async () => {
  const { rows } = await readCsv(
    `${HEADER}"A, B",1,\n${'Recarga,1,\n'.repeat(15_000)}`,
  );
  expect(rows).toHaveLength(15_001);
});

test('reads a record split across chunks at any byte', async () => {
  const record = '"ñ""📱,\r\né",1\r\n';
  for (let offset = 0; offset < Buffer.byteLength(record); offset++) {
    const { rows } = await readCsv(
      ' '.repeat(offset) + HEADER + record.repeat(1000),
    );
    const intactRows = rows.filter(
      ({ row, values }, index) =>
        values.name === 'ñ"📱,\né' && row === index + 2,
    );
    expect(intactRows).toHaveLength(1000);
  }
});

test('yields to the event loop between chunks', async () => {
  let hasYielded = false;
  function parseCell() {
    setImmediate(() => {
      hasYielded = true;
    });
    return { ok: true, value: hasYielded };
  }
  const file = Buffer.from(`name\n${'Recarga de prueba\n'.repeat(5000)}`);
  const { rows } = await readTable(file, {
    name: { headers: [], parse: parseCell },
  });
  expect(rows.at(-1).values.name).toBe(true);
});
