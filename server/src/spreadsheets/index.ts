export {
  createChoiceParser,
  createIntegerParser,
  createListParser,
  createMoneyParser,
  createTextParser,
  parseBooleanCell,
  parsePercentCell,
  type CellParser,
  type CellResult,
} from './cellParsers';
export { createDayParser } from './dayParser';
export type { Cell } from './sheet';
export type { TableColumn } from './tableHeader';
export { limitProblems } from './tableProblems';
export { readTable, type TableRow } from './tableReader';
export { XLSX_CONTENT_TYPE } from '@ramal/core';
export { createXlsxStream, type ExportColumn } from './xlsxWriter';
