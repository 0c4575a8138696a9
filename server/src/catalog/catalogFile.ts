/** Reads an uploaded catalog into the product fields that each row sets. */
import { MAX_ACCOUNT_NUMBER_LENGTH, type CurrencySettings } from '@ramal/core';
import {
  AVAILABILITY_LABELS,
  AVAILABILITY_OVERRIDES,
  CATEGORY_LABELS,
  INPUT_TYPE_LABELS,
  MAX_CATALOG_ROWS,
  PREFIX_PATTERN,
  PRODUCT_DEFAULTS,
  PRODUCT_FIELD_LABELS,
  PRODUCT_TEXT_LIMITS,
  type FileReport,
  type ProductField,
  type ProductFields,
} from '@ramal/core/admin';
import {
  createChoiceParser,
  createIntegerParser,
  createListParser,
  createMoneyParser,
  createTextParser,
  parseBooleanCell,
  parsePercentCell,
  readTable,
  type Cell,
  type CellParser,
  type CellResult,
  type TableColumn,
} from '../spreadsheets';

export interface CatalogRow {
  row: number;
  /** Has a key for each column of the file. An empty cell gives the field's default. */
  fields: Partial<ProductFields>;
}

export interface CatalogFile extends FileReport {
  rows: CatalogRow[];
}

/** A spreadsheet reads a typed `300,301` as the number 300301. */
const MAX_NUMERIC_PREFIX_LENGTH = 4;

const parseCategory = createChoiceParser({
  airtime: [
    ...Object.values(CATEGORY_LABELS.airtime),
    'Recarga',
    'Tiempo aire',
  ],
  tv: [...Object.values(CATEGORY_LABELS.tv), 'Televisión'],
  pins: [...Object.values(CATEGORY_LABELS.pins), 'Pin', 'Pines'],
  other: [...Object.values(CATEGORY_LABELS.other), 'Otro'],
});

const parseInputType = createChoiceParser({
  phone: [...Object.values(INPUT_TYPE_LABELS.phone), 'Teléfono'],
  account: Object.values(INPUT_TYPE_LABELS.account),
  none: Object.values(INPUT_TYPE_LABELS.none),
});

const parseAvailabilityMode = createChoiceParser({
  automatic: [...Object.values(AVAILABILITY_LABELS.automatic), 'Automático'],
  on: Object.values(AVAILABILITY_LABELS.on),
  off: Object.values(AVAILABILITY_LABELS.off),
});

function parseAvailability(cell: Cell): CellResult<boolean | null> {
  const result = parseAvailabilityMode(cell);
  return result.ok
    ? { ok: true, value: AVAILABILITY_OVERRIDES[result.value] }
    : result;
}

const parsePrefixList = createListParser(PREFIX_PATTERN);

function parsePrefixes(cell: Cell): CellResult<string[]> {
  return cell.type === 'number' && cell.text.length > MAX_NUMERIC_PREFIX_LENGTH
    ? { ok: false, code: 'list_invalid' }
    : parsePrefixList(cell);
}

function createColumn<Field extends ProductField>(
  field: Field,
  parse: CellParser<ProductFields[Field]>,
  ...aliases: string[]
): TableColumn {
  const labels = Object.values<string>(PRODUCT_FIELD_LABELS[field]);
  return { headers: [...labels, ...aliases], parse };
}

function createTextColumn(
  field: keyof typeof PRODUCT_TEXT_LIMITS,
  ...aliases: string[]
): TableColumn {
  const parseText = createTextParser(PRODUCT_TEXT_LIMITS[field]);
  return createColumn(field, parseText, ...aliases);
}

function requireColumn(column: TableColumn): TableColumn {
  return { ...column, required: true };
}

function createColumns(
  currency: CurrencySettings,
): Record<ProductField, TableColumn> {
  const parseMoney = createMoneyParser(currency);
  const parseLength = createIntegerParser(1, MAX_ACCOUNT_NUMBER_LENGTH);
  return {
    provider_code: requireColumn(
      createTextColumn(
        'provider_code',
        'Code',
        'Código',
        'Product code',
        'SKU',
      ),
    ),
    category_id: requireColumn(createColumn('category_id', parseCategory)),
    operator_name: requireColumn(createTextColumn('operator_name')),
    name: requireColumn(createTextColumn('name', 'Product', 'Producto')),
    description: createTextColumn('description'),
    input_type: requireColumn(createColumn('input_type', parseInputType)),
    face_value_minor: createColumn('face_value_minor', parseMoney, 'Value'),
    min_minor: createColumn('min_minor', parseMoney, 'Min', 'Mínimo'),
    max_minor: createColumn('max_minor', parseMoney, 'Max', 'Máximo'),
    discount_bps: createColumn('discount_bps', parsePercentCell),
    unit_cost_minor: createColumn(
      'unit_cost_minor',
      parseMoney,
      'Cost',
      'Costo',
    ),
    commission_bps: createColumn('commission_bps', parsePercentCell),
    prefixes: createColumn('prefixes', parsePrefixes),
    account_min_length: createColumn('account_min_length', parseLength),
    account_max_length: createColumn('account_max_length', parseLength),
    available: createColumn('available', parseAvailability),
    retired: createColumn('retired', parseBooleanCell),
  };
}

export async function readCatalogFile(
  file: Buffer,
  currency: CurrencySettings,
): Promise<CatalogFile> {
  const table = await readTable(file, createColumns(currency), {
    maxRows: MAX_CATALOG_ROWS,
  });
  const defaults: Partial<ProductFields> = PRODUCT_DEFAULTS;
  const rows = table.rows.map(({ row, values }) => ({
    row,
    fields: Object.fromEntries(
      table.presentColumns.map(key => [key, values[key] ?? defaults[key]]),
    ),
  }));
  return {
    rows,
    problems: table.problems,
    ignored_headers: table.ignoredHeaders,
  };
}
