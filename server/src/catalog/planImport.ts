/** Compares a catalog file with the stored products. */
import { createHash } from 'node:crypto';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import {
  getChangedValues,
  PRODUCT_DEFAULTS,
  productFieldsSchema,
  toProductFields,
  validateProductTerms,
  type AdminProduct,
  type CatalogPreview,
  type FileProblem,
  type ImportPlan,
  type ProductChange,
  type ProductFields,
} from '@ramal/core/admin';
import { limitProblems } from '../spreadsheets';
import type { CatalogFile, CatalogRow } from './catalogFile';

const ROWS_PER_TURN = 250;

function getProviderCode({ fields }: CatalogRow): string {
  return fields.provider_code ?? '';
}

/** Folds what a spreadsheet or manual entry changes by accident: case, spacing and leading zeros. */
function foldProviderCode(code: string): string {
  return code.toUpperCase().replace(/\s|^0+/g, '');
}

/** A row is matched by its exact code, so a near match would add a duplicate product. */
function findCodeProblems(
  rows: CatalogRow[],
  products: AdminProduct[],
): FileProblem[] {
  const storedCodes = new Set(products.map(product => product.provider_code));
  const codesByFoldedCode = new Map(
    Array.from(storedCodes, code => [foldProviderCode(code), code]),
  );
  const listedCodes = new Set<string>();
  const problems: FileProblem[] = [];
  for (const row of rows) {
    const code = getProviderCode(row);
    const similarCode = codesByFoldedCode.get(foldProviderCode(code));
    const cell = { row: row.row, column: 'provider_code' };
    if (listedCodes.has(code)) {
      problems.push({ ...cell, code: 'code_duplicate', value: code });
    } else if (similarCode === undefined) {
      codesByFoldedCode.set(foldProviderCode(code), code);
    } else if (!storedCodes.has(code)) {
      problems.push({ ...cell, code: 'code_similar', value: similarCode });
    }
    listedCodes.add(code);
  }
  return problems;
}

/** Returns null when the row changes nothing. */
function describeChange(
  row: number,
  fields: ProductFields,
  current: ProductFields | undefined,
): ProductChange | null {
  if (!current) {
    return { row, fields, previous: null };
  }
  const previous = getChangedValues(current, fields);
  return Object.keys(previous).length > 0 ? { row, fields, previous } : null;
}

function planRow(
  { row, fields }: CatalogRow,
  product: AdminProduct | undefined,
): { problems: FileProblem[]; change: ProductChange | null } {
  const current = product && toProductFields(product);
  const result = productFieldsSchema.safeParse({
    ...(current ?? PRODUCT_DEFAULTS),
    ...fields,
  });
  if (!result.success) {
    const problems = result.error.issues.map(
      ({ path: [field] }) =>
        ({
          row,
          column: String(field),
          code: field === 'prefixes' ? 'list_invalid' : 'text_invalid',
          value: null,
        }) satisfies FileProblem,
    );
    return { problems, change: null };
  }
  return {
    problems: validateProductTerms(result.data).map(({ field, code }) => ({
      row,
      column: field,
      code,
      value: null,
    })),
    change: describeChange(row, result.data, current),
  };
}

function summarizeChanges(
  changes: ProductChange[],
  rows: CatalogRow[],
  products: AdminProduct[],
): ImportPlan {
  const listedCodes = new Set(rows.map(getProviderCode));
  const addedCount = changes.filter(change => !change.previous).length;
  const unlistedProducts = products.filter(
    product => !product.retired_at && !listedCodes.has(product.provider_code),
  );
  return {
    changes,
    fingerprint: createHash('sha256')
      .update(JSON.stringify(changes))
      .digest('base64url'),
    counts: {
      added_count: addedCount,
      changed_count: changes.length - addedCount,
      unchanged_count: rows.length - changes.length,
      unlisted_count: unlistedProducts.length,
    },
  };
}

/** A column that the file lacks keeps each product's stored value. */
export async function planImport(
  { rows, ignored_headers, problems: cellProblems }: CatalogFile,
  products: AdminProduct[],
): Promise<CatalogPreview> {
  const productsByCode = new Map(
    products.map(product => [product.provider_code, product]),
  );
  const problems = [...cellProblems, ...findCodeProblems(rows, products)];
  const changes: ProductChange[] = [];
  for (const [index, row] of rows.entries()) {
    if (index % ROWS_PER_TURN === 0) {
      await yieldToEventLoop();
    }
    const rowPlan = planRow(row, productsByCode.get(getProviderCode(row)));
    problems.push(...rowPlan.problems);
    if (rowPlan.change) {
      changes.push(rowPlan.change);
    }
  }
  return {
    ignored_headers,
    problems: limitProblems(problems),
    plan:
      problems.length > 0 ? null : summarizeChanges(changes, rows, products),
  };
}
