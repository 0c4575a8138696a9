// The fixed XML of an exported workbook: everything but its rows.
import { getCurrencySymbol, type CurrencySettings } from '@ramal/core';
import { escapeXlsxText } from './xlsxFormat';

const XML_DECLARATION =
  '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';
const SCHEMAS_URI = 'http://schemas.openxmlformats.org';
const MAIN_NAMESPACE = `${SCHEMAS_URI}/spreadsheetml/2006/main`;
const RELATIONSHIPS_NAMESPACE = `${SCHEMAS_URI}/officeDocument/2006/relationships`;
const CONTENT_TYPE_PREFIX =
  'application/vnd.openxmlformats-officedocument.spreadsheetml';

export const WORKSHEET_PATH = 'xl/worksheets/sheet1.xml';
export const WORKSHEET_END = '</sheetData></worksheet>';

/** Indexes into the `cellXfs` list of `renderStyles`. */
export const STYLE_INDEXES = {
  header: 1,
  text: 2,
  integer: 3,
  percent: 4,
  money: 5,
  day: 6,
  dateTime: 7,
};

function renderStyles(currency: CurrencySettings): string {
  const zeroDigits = (0).toFixed(currency.currency_decimals);
  const moneyFormat = `"${getCurrencySymbol(currency)}"#,##${zeroDigits}`;
  // Built-in formats: 1 is `0`, 10 is `0.00%` and 49 is text.
  return `${XML_DECLARATION}
<styleSheet xmlns="${MAIN_NAMESPACE}">
  <numFmts count="3">
    <numFmt numFmtId="164" formatCode="${escapeXlsxText(moneyFormat)}"/>
    <numFmt numFmtId="165" formatCode="yyyy-mm-dd"/>
    <numFmt numFmtId="166" formatCode="yyyy-mm-dd hh:mm:ss"/>
  </numFmts>
  <fonts count="2">
    <font><sz val="11"/><name val="Calibri"/></font>
    <font><b/><sz val="11"/><name val="Calibri"/></font>
  </fonts>
  <fills count="2">
    <fill><patternFill patternType="none"/></fill>
    <fill><patternFill patternType="gray125"/></fill>
  </fills>
  <borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
  <cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
  <cellXfs count="8">
    <xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
    <xf numFmtId="49" fontId="1" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyFont="1"/>
    <xf numFmtId="49" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
    <xf numFmtId="1" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
    <xf numFmtId="10" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
    <xf numFmtId="164" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
    <xf numFmtId="165" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
    <xf numFmtId="166" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
  </cellXfs>
  <cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;
}

/** Returns the XML of every part but the worksheet, by path in the archive. */
export function renderWorkbookParts(
  sheetName: string,
  currency: CurrencySettings,
): Record<string, string> {
  return {
    '[Content_Types].xml': `${XML_DECLARATION}
<Types xmlns="${SCHEMAS_URI}/package/2006/content-types">
  <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
  <Default Extension="xml" ContentType="application/xml"/>
  <Override PartName="/xl/workbook.xml" ContentType="${CONTENT_TYPE_PREFIX}.sheet.main+xml"/>
  <Override PartName="/xl/styles.xml" ContentType="${CONTENT_TYPE_PREFIX}.styles+xml"/>
  <Override PartName="/${WORKSHEET_PATH}" ContentType="${CONTENT_TYPE_PREFIX}.worksheet+xml"/>
</Types>`,
    '_rels/.rels': `${XML_DECLARATION}
<Relationships xmlns="${SCHEMAS_URI}/package/2006/relationships">
  <Relationship Id="rId1" Type="${RELATIONSHIPS_NAMESPACE}/officeDocument" Target="xl/workbook.xml"/>
</Relationships>`,
    'xl/workbook.xml': `${XML_DECLARATION}
<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIPS_NAMESPACE}">
  <bookViews><workbookView/></bookViews>
  <sheets><sheet name="${escapeXlsxText(sheetName)}" sheetId="1" r:id="rId1"/></sheets>
</workbook>`,
    'xl/_rels/workbook.xml.rels': `${XML_DECLARATION}
<Relationships xmlns="${SCHEMAS_URI}/package/2006/relationships">
  <Relationship Id="rId1" Type="${RELATIONSHIPS_NAMESPACE}/worksheet" Target="worksheets/sheet1.xml"/>
  <Relationship Id="rId2" Type="${RELATIONSHIPS_NAMESPACE}/styles" Target="styles.xml"/>
</Relationships>`,
    'xl/styles.xml': renderStyles(currency),
  };
}

/** Returns the worksheet's XML up to its first row, which is frozen. */
export function renderWorksheetStart(columnWidths: readonly number[]): string {
  const columnElements = columnWidths.map(
    (width, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  );
  return `${XML_DECLARATION}
<worksheet xmlns="${MAIN_NAMESPACE}">
  <sheetViews>
    <sheetView workbookViewId="0">
      <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
    </sheetView>
  </sheetViews>
  <cols>${columnElements.join('')}</cols>
  <sheetData>`;
}
