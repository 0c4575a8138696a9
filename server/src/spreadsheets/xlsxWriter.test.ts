import { once } from 'node:events';
import { buffer, text as readText } from 'node:stream/consumers';
import { MAX_AMOUNT_MINOR } from '@ramal/core';
import fc from 'fast-check';
import { readSheet } from 'read-excel-file/node';
import { expect, test } from 'vitest';
import {
  createDayParser,
  createMoneyParser,
  createXlsxStream,
  parsePercentCell,
  readTable,
} from '.';
import { openArchive } from './xlsxArchive';

const MXN = { currency: 'MXN', currency_decimals: 2 };
const SETTINGS = {
  sheetName: 'Ventas & más',
  currency: MXN,
  timeZone: 'America/Bogota',
};

function streamColumn(type, batches) {
  return createXlsxStream({
    ...SETTINGS,
    columns: [{ header: 'Value', type, getValue: value => value }],
    batches,
  });
}

/** Reads the export back with an independent implementation. */
async function roundTripColumn(type, values, readOptions = {}) {
  const file = await buffer(streamColumn(type, [values]));
  const rows = await readSheet(file, { trim: false, ...readOptions });
  return rows.slice(1).flat();
}

async function readExportedPart(path) {
  const { zipFile, entriesByPath } = await openArchive(
    await buffer(streamColumn('money', [])),
  );
  return readText(await zipFile.openReadStreamPromise(entriesByPath.get(path)));
}

test.each([
  '001234',
  '=1+1',
  '+57',
  '@SUM(A1)',
  '<a href="x">&amp;</a>',
  ' padded ',
  'a\u0000b\u001b\r\n\tc\uffff',
  '_x0041_',
  'Ñandú 📱',
])('keeps %j as text', async text => {
  expect(await roundTripColumn('text', [text])).toEqual([text]);
});

test('keeps arbitrary Unicode text', async () => {
  const texts = fc.sample(fc.string({ unit: 'binary', minLength: 1 }), {
    seed: 1,
    numRuns: 200,
  });
  expect(await roundTripColumn('text', texts)).toEqual(texts);
});

test('writes money as exact decimals', async () => {
  expect(
    await roundTripColumn('money', [7, -1999, 0, 999_999_999_999], {
      parseNumber: String,
    }),
  ).toEqual(['0.07', '-19.99', '0', '9999999999.99']);
});

test('formats money with the network decimals', async () => {
  expect(await readExportedPart('xl/styles.xml')).toContain(
    'formatCode="&quot;$&quot;#,##0.00"',
  );
});

test('writes an instant as wall-clock time in the network time zone', async () => {
  expect(await roundTripColumn('dateTime', ['2026-09-08T02:00:00Z'])).toEqual([
    new Date('2026-09-07T21:00:00Z'),
  ]);
});

test('writes null as an empty cell', async () => {
  expect(await roundTripColumn('integer', [null, 5])).toEqual([null, 5]);
});

test('freezes the header row', async () => {
  expect(await readExportedPart('xl/worksheets/sheet1.xml')).toMatch(
    /<pane ySplit="1" .*state="frozen"/,
  );
});

test('addresses columns past Z', async () => {
  const headers = Array.from({ length: 60 }, (_, index) => `Column ${index}`);
  const columns = headers.map(header => ({
    header,
    type: 'text',
    getValue: () => null,
  }));
  const file = await buffer(
    createXlsxStream({ ...SETTINGS, columns, batches: [] }),
  );
  expect(await readSheet(file)).toEqual([headers]);
});

test.each([
  [
    'money',
    createMoneyParser(MXN),
    fc.integer({ min: 0, max: MAX_AMOUNT_MINOR }),
  ],
  ['percent', parsePercentCell, fc.nat(10_000)],
  [
    'day',
    createDayParser(SETTINGS.timeZone),
    fc.constantFrom('2026-12-31', '2028-02-29'),
  ],
])(
  'an exported %s column imports unchanged',
  async (type, parse, arbitrary) => {
    const values = fc.sample(arbitrary, { seed: 1, numRuns: 3000 });
    const file = await buffer(
      streamColumn(type, [values.slice(0, 1000), [], values.slice(1000)]),
    );
    const { rows } = await readTable(file, { value: { headers: [], parse } });
    expect(rows.map(row => row.values.value)).toEqual(values);
  },
);

test('fails the stream when a batch fails', async () => {
  async function* generateBatches() {
    yield [1];
    throw new Error('connection lost');
  }
  await expect(
    buffer(streamColumn('integer', generateBatches())),
  ).rejects.toThrow('connection lost');
});

test('closes the batch iterator when the stream is destroyed', async () => {
  const events = new EventTarget();
  async function* generateBatches() {
    try {
      events.dispatchEvent(new Event('start'));
      while (true) {
        yield [1, 2, 3];
      }
    } finally {
      events.dispatchEvent(new Event('close'));
    }
  }
  const stream = streamColumn('integer', generateBatches());
  await once(events, 'start');
  stream.destroy();
  await expect(once(events, 'close')).resolves.toHaveLength(1);
});
