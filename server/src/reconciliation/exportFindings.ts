import { XLSX_CONTENT_TYPE, type Locale } from '@ramal/core';
import {
  FINDING_FIELD_LABELS,
  FINDING_KIND_LABELS,
  type Finding,
} from '@ramal/core/admin';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import type { FileDownload } from '../http/handlers';
import { createXlsxStream, type ExportColumn } from '../spreadsheets';
import { getReconciliation, listFindings } from './reconciliationQueries';

const BATCH_SIZE = 2_000;
const SHEET_NAMES = { en: 'Differences', es: 'Diferencias' };

async function* readFindingBatches(
  db: Database,
  reconciliationId: string,
): AsyncGenerator<Finding[]> {
  let cursor: string | undefined;
  do {
    const page = await listFindings(db, reconciliationId, {
      cursor,
      limit: BATCH_SIZE,
    });
    yield page.items;
    cursor = page.next_cursor ?? undefined;
  } while (cursor);
}

/** Names no business, since the file is meant for the provider. */
function createColumns(locale: Locale): ExportColumn<Finding>[] {
  const labels = FINDING_FIELD_LABELS;
  return [
    {
      header: labels.reference[locale],
      type: 'text',
      getValue: row => row.reference,
    },
    {
      header: labels.kind[locale],
      type: 'text',
      getValue: row => FINDING_KIND_LABELS[row.kind][locale],
    },
    {
      header: labels.statement_row[locale],
      type: 'integer',
      getValue: row => row.statement_row,
    },
    {
      header: labels.sale_value_minor[locale],
      type: 'money',
      getValue: row => row.sale_value_minor,
    },
    {
      header: labels.provider_value_minor[locale],
      type: 'money',
      getValue: row => row.provider_value_minor,
    },
  ];
}

export async function exportFindings(
  { db, network }: ServerContext,
  reconciliationId: string,
  locale: Locale,
): Promise<FileDownload> {
  const { to_day } = await getReconciliation(db, reconciliationId);
  return {
    fileName: `ramal-differences-${to_day}.xlsx`,
    contentType: XLSX_CONTENT_TYPE,
    content: createXlsxStream({
      sheetName: SHEET_NAMES[locale],
      columns: createColumns(locale),
      batches: readFindingBatches(db, reconciliationId),
      currency: network,
      timeZone: network.time_zone,
    }),
  };
}
