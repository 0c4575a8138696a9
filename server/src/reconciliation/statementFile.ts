/** Reads the statement format of docs/provider-protocol.md into one entry per order. */
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { normalizeSaleReference, type NetworkSettings } from '@ramal/core';
import {
  MAX_STATEMENT_ROWS,
  STATEMENT_COLUMN_LABELS,
  type FileProblem,
  type FileReport,
  type StatementPeriod,
} from '@ramal/core/admin';
import {
  createChoiceParser,
  createDayParser,
  createMoneyParser,
  createTextParser,
  limitProblems,
  readTable,
  type CellParser,
  type TableRow,
} from '../spreadsheets';

const MAX_REFERENCE_LENGTH = 100;
const ROWS_PER_TURN = 2_000;

const STATUS_WORDS = {
  delivered: [
    'succeeded',
    'success',
    'entregada',
    'entregado',
    'exitosa',
    'exitoso',
  ],
  failed: ['fallida', 'fallido', 'rechazada', 'rechazado'],
  reversed: ['reversada', 'reversado', 'anulada', 'anulado'],
  pending: ['pendiente', 'en proceso'],
};

export interface StatementOrder {
  reference: string;
  /** The row of the order's first line. */
  statement_row: number;
  delivered_minor: number;
  is_reversed: boolean;
  is_pending: boolean;
}

export interface Statement extends FileReport {
  orders: StatementOrder[];
  /** The days that have at least one line. */
  days: Set<string>;
}

function isInPeriod(day: string, period: StatementPeriod): boolean {
  return day >= period.from_day && day <= period.to_day;
}

/** Reads `07/01/2027` in whichever order puts it inside `period`. */
function createPeriodDayParser(
  timeZone: string,
  period: StatementPeriod,
): CellParser<string> {
  const parseDayFirst = createDayParser(timeZone, 'day_first');
  const parseMonthFirst = createDayParser(timeZone, 'month_first');
  return cell => {
    const dayFirst = parseDayFirst(cell);
    if (dayFirst.ok && isInPeriod(dayFirst.value, period)) {
      return dayFirst;
    }
    const monthFirst = parseMonthFirst(cell);
    const fitsPeriod = monthFirst.ok && isInPeriod(monthFirst.value, period);
    return fitsPeriod || !dayFirst.ok ? monthFirst : dayFirst;
  };
}

function listHeaders(
  column: keyof typeof STATEMENT_COLUMN_LABELS,
  ...aliases: string[]
): string[] {
  return [...Object.values(STATEMENT_COLUMN_LABELS[column]), ...aliases];
}

function createColumns(network: NetworkSettings, period: StatementPeriod) {
  return {
    reference: {
      headers: listHeaders('reference'),
      parse: createTextParser(MAX_REFERENCE_LENGTH),
      required: true,
    },
    date: {
      headers: listHeaders('date', 'Date and time', 'Fecha y hora'),
      parse: createPeriodDayParser(network.time_zone, period),
      required: true,
    },
    amount: {
      headers: listHeaders('amount', 'Face value', 'Monto', 'Importe'),
      parse: createMoneyParser(network),
      required: true,
    },
    status: {
      headers: listHeaders('status', 'Estatus'),
      parse: createChoiceParser(STATUS_WORDS),
    },
  } as const;
}

type StatementLine = TableRow<ReturnType<typeof createColumns>>;

function findLineProblem(
  { row, values }: StatementLine,
  period: StatementPeriod,
  hasStatusColumn: boolean,
): FileProblem | null {
  if (!isInPeriod(values.date, period)) {
    return {
      row,
      column: 'date',
      code: 'date_outside_period',
      value: values.date,
    };
  }
  return hasStatusColumn && values.status === null
    ? { row, column: 'status', code: 'cell_required', value: null }
    : null;
}

/** Delivered lines add up, so an order that is billed twice shows as a different amount. */
function addLineToOrders(
  ordersByReference: Map<string, StatementOrder>,
  { row, values }: StatementLine,
): void {
  const reference =
    normalizeSaleReference(values.reference) ?? values.reference;
  const status = values.status ?? 'delivered';
  const order = ordersByReference.get(reference) ?? {
    reference,
    statement_row: row,
    delivered_minor: 0,
    is_reversed: false,
    is_pending: true,
  };
  order.delivered_minor += status === 'delivered' ? values.amount : 0;
  order.is_reversed ||= status === 'reversed';
  order.is_pending &&= status === 'pending';
  ordersByReference.set(reference, order);
}

export async function readStatementFile(
  file: Buffer,
  network: NetworkSettings,
  period: StatementPeriod,
): Promise<Statement> {
  const table = await readTable(file, createColumns(network, period), {
    maxRows: MAX_STATEMENT_ROWS,
  });
  const hasStatusColumn = table.presentColumns.includes('status');
  const problems: FileProblem[] = table.problems;
  const ordersByReference = new Map<string, StatementOrder>();
  const days = new Set<string>();
  for (const [index, line] of table.rows.entries()) {
    if (index % ROWS_PER_TURN === 0) {
      await yieldToEventLoop();
    }
    const problem = findLineProblem(line, period, hasStatusColumn);
    if (problem) {
      problems.push(problem);
    }
    addLineToOrders(ordersByReference, line);
    days.add(line.values.date);
  }
  return {
    orders: [...ordersByReference.values()],
    days,
    problems: limitProblems(problems),
    ignored_headers: table.ignoredHeaders,
  };
}
