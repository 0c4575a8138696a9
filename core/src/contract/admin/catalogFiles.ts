/** Importing and exporting the catalog as a spreadsheet. */
import { z } from 'zod';
import { defineRoutes } from '../route';
import { productFieldsSchema } from './products';
import { exportQuerySchema, fileReportSchema } from './uploads';

export const MAX_CATALOG_ROWS = 20_000;

const productChangeSchema = z.object({
  row: z.int(),
  fields: productFieldsSchema,
  /** The current values of the fields that change. Null for a new product. */
  previous: productFieldsSchema.partial().nullable(),
});
export type ProductChange = z.output<typeof productChangeSchema>;

const importCountsSchema = z.object({
  added_count: z.int(),
  changed_count: z.int(),
  unchanged_count: z.int(),
  /** Products on sale that the file does not list. They stay as they are. */
  unlisted_count: z.int(),
});
export type ImportCounts = z.output<typeof importCountsSchema>;

const importPlanSchema = z.object({
  counts: importCountsSchema,
  changes: z.array(productChangeSchema),
  /** A hash of `changes`. */
  fingerprint: z.string(),
});
export type ImportPlan = z.output<typeof importPlanSchema>;

const catalogPreviewSchema = fileReportSchema.extend({
  /** Null when the file has problems. */
  plan: importPlanSchema.nullable(),
});
export type CatalogPreview = z.output<typeof catalogPreviewSchema>;

export const catalogFileRoutes = defineRoutes({
  previewCatalogImport: {
    method: 'POST',
    path: '/admin/catalog/preview',
    summary: 'List what importing a CSV or .xlsx file would change',
    access: ['admin'],
    body: 'file',
    response: catalogPreviewSchema,
  },
  importCatalog: {
    method: 'POST',
    path: '/admin/catalog/import',
    summary:
      'Apply a file as a whole, if its changes are still those previewed',
    access: ['admin'],
    query: importPlanSchema.pick({ fingerprint: true }),
    body: 'file',
    response: importCountsSchema,
  },
  exportCatalog: {
    method: 'GET',
    path: '/admin/catalog/export',
    summary: 'Download every product as an .xlsx file that can be imported',
    access: ['admin'],
    query: exportQuerySchema,
    response: 'file',
  },
});
