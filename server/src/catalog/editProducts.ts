import { ApiError } from '@ramal/core';
import {
  getChangedValues,
  PRODUCT_DEFAULTS,
  toProductFields,
  validateProductTerms,
  type AdminProduct,
  type CreateProductBody,
  type ProductFields,
} from '@ramal/core/admin';
import { v7 as createUuid } from 'uuid';
import { recordAuditEntry } from '../audit/auditLog';
import type { ServerContext } from '../context';
import { isUniqueViolation } from '../database/errors';
import { createNotFoundError } from '../network/scope';
import { runCatalogTransaction } from './catalogTransaction';
import { ADMIN_PRODUCT_COLUMNS, toProductColumns } from './productRows';

function assertValidTerms(fields: ProductFields): void {
  const [violation] = validateProductTerms(fields);
  if (violation) {
    const { field, code } = violation;
    throw new ApiError('invalid_product', `${field} violates rule ${code}`, {
      field,
    });
  }
}

function rethrowCodeConflict(error: unknown): never {
  if (isUniqueViolation(error, 'products_provider_code_key')) {
    throw new ApiError(
      'provider_code_taken',
      'provider_code belongs to another product',
      { field: 'provider_code' },
    );
  }
  throw error;
}

export async function createProduct(
  context: ServerContext,
  actorUserId: string,
  body: CreateProductBody,
): Promise<AdminProduct> {
  const fields = { ...PRODUCT_DEFAULTS, ...body };
  assertValidTerms(fields);
  return runCatalogTransaction(context, async transaction => {
    const product = await transaction.db
      .insertInto('products')
      .values({
        id: createUuid(),
        ...toProductColumns(transaction, fields, null),
      })
      .returning(ADMIN_PRODUCT_COLUMNS)
      .executeTakeFirstOrThrow();
    await recordAuditEntry(transaction, {
      actorUserId,
      action: 'product_created',
      subjectId: product.id,
      details: { provider_code: product.provider_code },
    });
    return product;
  }).catch(rethrowCodeConflict);
}

export function updateProduct(
  context: ServerContext,
  actorUserId: string,
  productId: string,
  changes: Partial<ProductFields>,
): Promise<AdminProduct> {
  return runCatalogTransaction(context, async transaction => {
    const product = await transaction.db
      .selectFrom('products')
      .select(ADMIN_PRODUCT_COLUMNS)
      .where('id', '=', productId)
      .executeTakeFirstOrThrow(() => createNotFoundError());
    const previousFields = toProductFields(product);
    const fields = { ...previousFields, ...changes };
    const changedFields = Object.keys(getChangedValues(fields, previousFields));
    if (changedFields.length === 0) {
      return product;
    }
    assertValidTerms(fields);

    await recordAuditEntry(transaction, {
      actorUserId,
      action: 'product_updated',
      subjectId: productId,
      details: { provider_code: fields.provider_code, fields: changedFields },
    });
    return transaction.db
      .updateTable('products')
      .set(toProductColumns(transaction, fields, product.retired_at))
      .where('id', '=', productId)
      .returning(ADMIN_PRODUCT_COLUMNS)
      .executeTakeFirstOrThrow();
  }).catch(rethrowCodeConflict);
}
