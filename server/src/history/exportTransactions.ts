import {
  ApiError,
  getNetworkDay,
  type Locale,
  type Transaction,
  type TransactionFilters,
} from '@ramal/core';
import type { ServerContext } from '../context';
import type { FileDownload } from '../http/handlers';
import { createXlsxStream, XLSX_CONTENT_TYPE } from '../spreadsheets';
import { createExportColumns } from './exportColumns';
import { listTransactions } from './listTransactions';
import { countMatchingEntries } from './matchingEntries';

const MAX_EXPORT_ROWS = 500_000;
const BATCH_SIZE = 500;
const SHEET_NAMES: Record<Locale, string> = { en: 'History', es: 'Historial' };

/** Holds no connection between batches, so a slow download never occupies the pool. */
async function* readBatches(
  context: ServerContext,
  filters: TransactionFilters,
): AsyncGenerator<Transaction[]> {
  let cursor: string | undefined;
  do {
    const page = await listTransactions(context, {
      ...filters,
      limit: BATCH_SIZE,
      cursor,
    });
    yield page.items;
    cursor = page.next_cursor ?? undefined;
  } while (cursor);
}

/** Streams the matching transactions, newest first. Does not check scope. */
export async function exportTransactions(
  context: ServerContext,
  filters: TransactionFilters,
  locale: Locale,
  maxRowCount = MAX_EXPORT_ROWS,
): Promise<FileDownload> {
  const { clock, network } = context;
  const rowCount = await countMatchingEntries(
    context,
    filters,
    maxRowCount + 1,
  );
  if (rowCount > maxRowCount) {
    throw new ApiError(
      'export_too_large',
      `The filters match more than ${maxRowCount} transactions`,
    );
  }
  const sheetName = SHEET_NAMES[locale];
  const lastDay = filters.to ?? getNetworkDay(clock.now(), network.time_zone);
  return {
    fileName: `ramal-${sheetName.toLowerCase()}-${lastDay}.xlsx`,
    contentType: XLSX_CONTENT_TYPE,
    content: createXlsxStream({
      sheetName,
      columns: createExportColumns(locale, !filters.business_id),
      batches: readBatches(context, filters),
      currency: network,
      timeZone: network.time_zone,
    }),
  };
}
