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
export { createDayParser, type DateOrder } from './dayParser';
export { MAX_IMPORT_FILE_BYTES, MAX_IMPORT_ROWS } from './importLimits';
export type { Cell } from './sheet';
export type { TableColumn, TableColumns } from './tableHeader';
export { limitProblems, type TableProblem } from './tableProblems';
export {
  readTable,
  type Table,
  type TableRow,
  type TableValues,
} from './tableReader';
export { XLSX_CONTENT_TYPE } from '@ramal/core';
export {
  createXlsxStream,
  MAX_XLSX_DATA_ROWS,
  type ExportColumn,
} from './xlsxWriter';
