/** A sale's first commit: validation, pricing and the debit. */
import { randomBytes } from 'node:crypto';
import {
  ApiError,
  createSaleReference,
  priceSale,
  SALE_REFERENCE_LENGTH,
  validateSaleInput,
  type CreateSaleBody,
  type ErrorCode,
  type ProductPricing,
  type SaleInputField,
  type SaleInputProduct,
} from '@ramal/core';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { v7 as createUuid } from 'uuid';
import { assertNotLocked } from '../accounts/lockout';
import type { BusinessUser } from '../accounts/sessions';
import { PIN_POLICY } from '../accounts/transactionPin';
import type { ServerContext } from '../context';
import { isUniqueViolation } from '../database/errors';
import { prepareStatement } from '../database/preparedStatement';
import {
  SALE_COLUMNS,
  toSale,
  type SaleRow,
  type UnsettledSale,
} from './saleRows';
import { FIRST_CHECK_DELAY_MS } from './schedule';

const MAX_ATTEMPTS = 5;

const INPUT_ERROR_CODES: Record<SaleInputField, ErrorCode> = {
  target: 'invalid_number',
  amount_minor: 'invalid_amount',
  quantity: 'invalid_quantity',
};

const REFUSAL_MESSAGES = {
  suspended: 'The business is not active',
  insufficient_balance: 'The charge exceeds the balance plus the credit limit',
  request_conflict: 'client_request_id is already used',
};

type Refusal = keyof typeof REFUSAL_MESSAGES | 'product_changed';

export type DebitedSale = UnsettledSale & { provider_code: string };

interface ProductTerms extends SaleInputProduct, ProductPricing {
  provider_code: string;
  commission_bps: number;
  available: boolean;
  version: number;
}

const productStatement = prepareStatement<ProductTerms>(
  'find_product_for_sale',
  `SELECT input_type, prefixes, face_value_minor, min_minor, max_minor, account_min_length,
     account_max_length, discount_bps, unit_cost_minor, provider_code, commission_bps,
     available, version
   FROM products WHERE id = $1`,
);

const debitStatement = prepareStatement<SaleRow & { refusal: Refusal | null }>(
  'create_sale',
  `SELECT refusal, ${SALE_COLUMNS.map(column => `(sale).${column}`).join()}
   FROM create_sale($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)`,
);

async function quoteSale(
  { pool, network }: ServerContext,
  body: CreateSaleBody,
) {
  const product = await productStatement.findRow(pool, [body.product_id]);
  if (!product) {
    throw new ApiError('not_found', `No product has id ${body.product_id}`);
  }
  if (!product.available) {
    throw new ApiError('unavailable', 'The product is unavailable');
  }
  const input = validateSaleInput(product, body, network.calling_code);
  if (!input.ok) {
    const { field, error } = input;
    throw new ApiError(INPUT_ERROR_CODES[field], `${field}: ${error}`, {
      field,
    });
  }
  const { chargedMinor } = priceSale(
    product,
    input.amountMinor,
    input.quantity,
  );
  const expectedMinor = body.expected_charged_minor ?? chargedMinor;
  if (expectedMinor !== chargedMinor) {
    throw new ApiError(
      'price_changed',
      `expected_charged_minor is ${expectedMinor}, but the charge is ${chargedMinor}`,
      { charged_minor: chargedMinor },
    );
  }
  return { ...input, chargedMinor, product };
}

/** Returns null, with nothing written, when the attempt has to be repeated. */
async function attemptDebit(
  context: ServerContext,
  user: BusinessUser,
  body: CreateSaleBody,
): Promise<DebitedSale | null> {
  const { product, ...quote } = await quoteSale(context, body);
  const now = context.clock.now();
  try {
    const { refusal, ...row } = await debitStatement.getRow(context.pool, [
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
      return null;
    }
    if (refusal) {
      throw new ApiError(refusal, REFUSAL_MESSAGES[refusal]);
    }
    const { provider_code, commission_bps } = product;
    return { ...toSale(row), provider_code, commission_bps };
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
