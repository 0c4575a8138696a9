/** What the routes that take or return a spreadsheet have in common. */
import { z } from 'zod';
import { LOCALES, TABLE_PROBLEM_CODES } from '../../rules';
import { PRODUCT_RULE_CODES } from '../../rules/productTerms';

export const MAX_UPLOAD_MEBIBYTES = 32;
export const MAX_UPLOAD_BYTES = MAX_UPLOAD_MEBIBYTES * 1024 * 1024;

const fileProblemSchema = z.object({
  /** As a spreadsheet numbers it. Null when the problem is not confined to one. */
  row: z.int().nullable(),
  column: z.string().nullable(),
  code: z.enum([
    ...TABLE_PROBLEM_CODES,
    ...PRODUCT_RULE_CODES,
    'code_duplicate',
    'code_similar',
    'date_outside_period',
  ]),
  /** The rejected content, or the limit that was exceeded. */
  value: z.string().nullable(),
});
export type FileProblem = z.output<typeof fileProblemSchema>;

export const fileReportSchema = z.object({
  /** A file with any problem is rejected as a whole. */
  problems: z.array(fileProblemSchema),
  /** Titles of the columns that were not read. */
  ignored_headers: z.array(z.string()),
});
export type FileReport = z.output<typeof fileReportSchema>;

export const exportQuerySchema = z.object({
  locale: z.enum(LOCALES).default('es'),
});
