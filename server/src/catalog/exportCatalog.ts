import { getNetworkDay, XLSX_CONTENT_TYPE, type Locale } from '@ramal/core';
import {
  formatTextField,
  isNumericField,
  NUMERIC_FIELD_TYPES,
  PRODUCT_FIELD_LABELS,
  PRODUCT_FIELDS,
  toProductFields,
  type ProductField,
  type ProductFields,
} from '@ramal/core/admin';
import type { ServerContext } from '../context';
import type { FileDownload } from '../http/handlers';
import { createXlsxStream, type ExportColumn } from '../spreadsheets';
import { selectSortedProducts } from './listProducts';

const SHEET_NAMES = { en: 'Catalog', es: 'Catálogo' };

function createExportColumn(
  field: ProductField,
  locale: Locale,
): ExportColumn<ProductFields> {
  const header = PRODUCT_FIELD_LABELS[field][locale];
  return isNumericField(field)
    ? { header, type: NUMERIC_FIELD_TYPES[field], getValue: row => row[field] }
    : {
        header,
        type: 'text',
        getValue: row => formatTextField(row, field, locale),
      };
}

/** An empty catalog gives the header alone, which serves as a template. */
export async function exportCatalog(
  { db, network, clock }: ServerContext,
  locale: Locale,
): Promise<FileDownload> {
  const products = await selectSortedProducts(db).execute();
  return {
    fileName: `ramal-catalog-${getNetworkDay(clock.now(), network.time_zone)}.xlsx`,
    contentType: XLSX_CONTENT_TYPE,
    content: createXlsxStream({
      sheetName: SHEET_NAMES[locale],
      columns: PRODUCT_FIELDS.map(field => createExportColumn(field, locale)),
      batches: [products.map(toProductFields)],
      currency: network,
      timeZone: network.time_zone,
    }),
  };
}
