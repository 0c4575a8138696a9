/** A sale's first commit: validation, pricing and the debit. */
import { randomBytes } from 'node:crypto';
import {
  ApiError,
  createSaleReference,
  SALE_REFERENCE_LENGTH,
  type CreateSaleBody,
} from '@ramal/core';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { v7 as createUuid } from 'uuid';
import { assertNotLocked } from '../accounts/lockout';
import type { BusinessUser } from '../accounts/sessions';
import { PIN_POLICY } from '../accounts/transactionPin';
import type { ServerContext } from '../context';
import { isUniqueViolation } from '../database/errors';
import { prepareStatement } from '../database/preparedStatement';
import { quoteSale } from './quoteSale';
import { toSale, type SaleRow, type UnsettledSale } from './saleRows';
import { FIRST_CHECK_DELAY_MS } from './schedule';

const MAX_ATTEMPTS = 5;

const REFUSAL_MESSAGES = {
  suspended: 'The business is not active',
  insufficient_balance: 'The charge exceeds the balance plus the credit limit',
  request_conflict: 'client_request_id is already used',
};

type Refusal = keyof typeof REFUSAL_MESSAGES | 'product_changed';

export type DebitedSale = UnsettledSale & { provider_code: string };

// The sale is one JSON value, because the driver's cost per query grows with the column count.
const debitStatement = prepareStatement<{
  refusal: Refusal | null;
  row: SaleRow;
}>(
  'create_sale',
  `SELECT refusal, to_json(sale) AS row
   FROM create_sale($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)`,
);

/** Returns null, with nothing written, when the attempt has to be repeated. */
async function attemptDebit(
  context: ServerContext,
  user: BusinessUser,
  body: CreateSaleBody,
): Promise<DebitedSale | null> {
  const { product, ...quote } = await quoteSale(context, body);
  const now = context.clock.now();
  try {
    const { refusal, row } = await debitStatement.getRow(context.pool, [
      createUuid(),
      body.client_request_id,
      user.business_id,
      user.id,
      createSaleReference(randomBytes(SALE_REFERENCE_LENGTH)),
      body.product_id,
      product.version,
      quote.target,
      quote.quantity,
      quote.amountMinor,
      quote.chargedMinor,
      now,
      addMilliseconds(now, FIRST_CHECK_DELAY_MS),
    ]);
    if (refusal === 'product_changed') {
      context.productCache.delete(body.product_id);
      return null;
    }
    if (refusal) {
      throw new ApiError(refusal, REFUSAL_MESSAGES[refusal]);
    }
    return {
      ...toSale(row),
      created_at: new Date(row.created_at).toISOString(),
      provider_code: product.provider_code,
      commission_bps: product.commission_bps,
    };
  } catch (error) {
    if (isUniqueViolation(error, 'sales_reference_key')) {
      return null;
    }
    throw error;
  }
}

/** Returns the new, pending sale. Throws an ApiError for a refusal and for a used request id. */
export async function debitSale(
  context: ServerContext,
  user: BusinessUser,
  body: CreateSaleBody,
): Promise<DebitedSale> {
  assertNotLocked(PIN_POLICY, user.pin_locked_until, context.clock.now());

  for (let attempt = 1; attempt <= MAX_ATTEMPTS; attempt++) {
    const sale = await context.walletQueue.acquire(user.business_id, () =>
      attemptDebit(context, user, body),
    );
    if (sale) {
      context.changes.publish(`business:${user.business_id}`);
      return sale;
    }
  }
  throw new ApiError(
    'unavailable',
    `The product changed during each of ${MAX_ATTEMPTS} attempts`,
  );
}
