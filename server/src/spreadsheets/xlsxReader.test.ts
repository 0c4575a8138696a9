import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { ZipFile } from 'yazl';
import { readTable } from '.';
import { MAX_UNCOMPRESSED_BYTES } from './importLimits';
import { openXlsxSheets } from './xlsxReader';

const COLUMNS = {
  value: {
    headers: [],
    parse: cell => ({ ok: true, value: cell }),
    required: true,
  },
};
const HEADER_ROW = '<row><c t="s"><v>0</v></c></row>';
const DATA_ROW = '<row><c><v>12345</v></c></row>';
const SHARED_STRINGS =
  '<sst><si><t>Value</t></si><si><r><t>Claro </t></r><r><t>&amp; Tigo</t></r><rPh><t>x</t></rPh></si></sst>';
const STYLES = `<styleSheet>
  <numFmts>
    <numFmt numFmtId="164" formatCode="0.0\\ %"/>
    <numFmt numFmtId="165" formatCode="0&quot;%&quot;"/>
    <numFmt numFmtId="166" formatCode="[$$-240A]\\ #,##0;[Red]\\-#,##0"/>
    <numFmt numFmtId="167" formatCode="000000"/>
  </numFmts>
  <cellStyleXfs><xf numFmtId="9"/></cellStyleXfs>
  <cellXfs>${[0, 9, 164, 165, 166, 167, 22].map(id => `<xf numFmtId="${id}"/>`).join('')}</cellXfs>
</styleSheet>`;

function renderWorksheet(dataRows, trailer = '') {
  return `<worksheet><sheetData>${HEADER_ROW}${dataRows}</sheetData>${trailer}</worksheet>`;
}

function createArchive(parts, compress = true) {
  const archive = new ZipFile();
  for (const [path, content] of Object.entries(parts)) {
    archive.addBuffer(Buffer.from(content), path, { compress });
  }
  archive.end();
  return buffer(archive.outputStream);
}

function createWorkbook(
  worksheets,
  { hiddenIndex = -1, date1904 = false, compress = true } = {},
) {
  const sheets = worksheets.map(
    (_, index) =>
      `<sheet name="Hoja${index}" state="${index === hiddenIndex ? 'hidden' : 'visible'}" r:id="id${index}"/>`,
  );
  const relationships = worksheets.map(
    (_, index) =>
      `<Relationship Id="id${index}" Type="/worksheet" Target="/xl/${index}.xml"/>`,
  );
  return createArchive(
    {
      'xl/workbook.xml': `<workbook><workbookPr date1904="${date1904}"/><sheets>${sheets.join('')}</sheets></workbook>`,
      'xl/_rels/workbook.xml.rels': `<Relationships>${relationships.join('')}
      <Relationship Id="strings" Type="/sharedStrings" Target="strings.xml"/>
      <Relationship Id="styles" Type="/styles" Target="styles.xml"/>
    </Relationships>`,
      'xl/strings.xml': SHARED_STRINGS,
      'xl/styles.xml': STYLES,
      ...Object.fromEntries(
        worksheets.map((xml, index) => [`xl/${index}.xml`, xml]),
      ),
    },
    compress,
  );
}

async function readWorksheets(worksheets, options = {}) {
  return readTable(await createWorkbook(worksheets, options), COLUMNS);
}

async function readProblemCodes(file) {
  const { problems } = await readTable(file, COLUMNS);
  return problems.map(({ code }) => code);
}

/** Overwrites the uncompressed size in the last central directory record. */
function setDeclaredSize(file, byteCount) {
  file.writeUInt32LE(byteCount, file.lastIndexOf('PK\x01\x02') + 24);
}

test.each([
  ['rich shared text', '<c t="s"><v>1</v></c>', 'text', 'Claro & Tigo'],
  ['a boolean', '<c t="b"><v>0</v></c>', 'text', 'FALSE'],
  [
    'a formula result',
    '<c><f>0.1+0.2</f><v>0.30000000000000004</v></c>',
    'number',
    '0.3',
  ],
  [
    'a built-in percent',
    '<c s="1"><v>7.0000000000000007E-2</v></c>',
    'percent',
    '7%',
  ],
  ['a custom percent', '<c s="2"><v>0.5</v></c>', 'percent', '50%'],
  ['a literal percent sign', '<c s="3"><v>5</v></c>', 'number', '5'],
  ['a currency format', '<c s="4"><v>10000</v></c>', 'number', '10000'],
  ['zero padding', '<c s="5"><v>123</v></c>', 'number', '000123'],
  [
    'a date',
    '<c s="6"><v>46394.611805555556</v></c>',
    'date',
    '2027-01-07T14:41:00',
  ],
  ['prefixed elements', '<x:c><x:v>1</x:v></x:c>', 'number', '1'],
])('reads %s', async (_description, cellXml, type, text) => {
  const { rows } = await readWorksheets([
    renderWorksheet(`<row r="9">${cellXml}</row>`),
  ]);
  expect(rows).toEqual([{ row: 9, values: { value: { type, text } } }]);
});

test('reads the 1904 date system', async () => {
  const { rows } = await readWorksheets(
    [renderWorksheet('<row><c s="6"><v>44932</v></c></row>')],
    { date1904: true },
  );
  expect(rows[0].values.value.text).toBe('2027-01-07T00:00:00');
});

test.each([
  ['#N/A', '<c t="e"><v>#N/A</v></c>'],
  ['=A1*2', '<c><f>A1*2</f></c>'],
])('reports %s as a cell error', async (value, cellXml) => {
  const { problems } = await readWorksheets([
    renderWorksheet(`<row>${cellXml}</row>`),
  ]);
  expect(problems).toEqual([
    { row: 2, column: 'value', code: 'cell_error', value },
  ]);
});

test('reports cells merged across data rows', async () => {
  const merges =
    '<mergeCells><mergeCell ref="A1:B1"/><mergeCell ref="A2:A3"/><mergeCell ref="C2:C3"/></mergeCells>';
  const { problems } = await readWorksheets([
    renderWorksheet(DATA_ROW, merges),
  ]);
  expect(problems).toEqual([
    { row: 2, column: 'value', code: 'cell_merged', value: null },
  ]);
});

test('skips a sheet that lacks the header', async () => {
  const { rows } = await readWorksheets([
    '<worksheet/>',
    renderWorksheet(DATA_ROW),
  ]);
  expect(rows).toHaveLength(1);
});

test('skips a hidden sheet', async () => {
  const { rows } = await readWorksheets(
    [renderWorksheet(''), renderWorksheet(DATA_ROW)],
    { hiddenIndex: 0 },
  );
  expect(rows).toHaveLength(1);
});

test('rejects two sheets that both have the header', async () => {
  const { problems } = await readWorksheets([
    renderWorksheet(DATA_ROW),
    renderWorksheet(DATA_ROW),
  ]);
  expect(problems).toMatchObject([
    { code: 'multiple_sheets', value: 'Hoja0, Hoja1' },
  ]);
});

test.each([
  ['malformed XML', '<row><c></row>', 'file_corrupt'],
  [
    'a missing shared string',
    '<row><c t="s"><v>9</v></c></row>',
    'file_corrupt',
  ],
  ['deep nesting', '<a>'.repeat(100) + '</a>'.repeat(100), 'file_corrupt'],
  ['an oversize text node', ' '.repeat(1_000_000), 'file_too_large'],
])('rejects %s', async (_description, rowsXml, code) => {
  expect(
    await readProblemCodes(await createWorkbook([renderWorksheet(rowsXml)])),
  ).toEqual([code]);
});

test('rejects an archive that declares more than MAX_UNCOMPRESSED_BYTES', async () => {
  const file = await createWorkbook([renderWorksheet(DATA_ROW)]);
  setDeclaredSize(file, MAX_UNCOMPRESSED_BYTES + 1);
  expect(await readProblemCodes(file)).toEqual(['file_too_large']);
});

test('rejects an entry that inflates past its declared size', async () => {
  const file = await createWorkbook([renderWorksheet(DATA_ROW.repeat(10_000))]);
  setDeclaredSize(file, 100);
  expect(await readProblemCodes(file)).toEqual(['file_corrupt']);
});

test('rejects a checksum mismatch', async () => {
  const file = await createWorkbook([renderWorksheet(DATA_ROW)], {
    compress: false,
  });
  file.write('9', file.indexOf('12345'));
  expect(await readProblemCodes(file)).toEqual(['file_corrupt']);
});

test('rejects a truncated archive', async () => {
  const file = await createWorkbook([renderWorksheet(DATA_ROW)]);
  expect(await readProblemCodes(file.subarray(0, -30))).toEqual([
    'file_corrupt',
  ]);
});

test('rejects an archive that is not a workbook', async () => {
  expect(
    await readProblemCodes(
      await createArchive({ 'content.xml': '<document/>' }),
    ),
  ).toEqual(['file_unsupported']);
});

test.each([true, false])(
  'reads rows in small chunks when compress is %s',
  async compress => {
    const file = await createWorkbook(
      [renderWorksheet(DATA_ROW.repeat(5000))],
      { compress },
    );
    const [sheet] = await openXlsxSheets(file);
    const chunks = await Readable.from(sheet.readChunks()).toArray();
    expect(chunks.length).toBeGreaterThan(8);
  },
);
