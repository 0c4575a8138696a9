/** Validates and prices a sale against its product. */
import {
  ApiError,
  priceSale,
  SALE_FIELD_ERROR_CODES,
  validateSaleInput,
  type CreateSaleBody,
  type ProductPricing,
  type SaleInputProduct,
} from '@ramal/core';
import type { ServerContext } from '../context';
import { prepareStatement } from '../database/preparedStatement';

export interface ProductTerms extends SaleInputProduct, ProductPricing {
  provider_code: string;
  commission_bps: number;
  available: boolean;
  version: number;
}

interface Quote {
  product: ProductTerms;
  target: string | null;
  quantity: number;
  amountMinor: number;
  chargedMinor: number;
}

const productStatement = prepareStatement<ProductTerms>(
  'find_product_for_sale',
  `SELECT input_type, prefixes, face_value_minor, min_minor, max_minor, account_min_length,
     account_max_length, discount_bps, unit_cost_minor, provider_code, commission_bps,
     available, version
   FROM products WHERE id = $1`,
);

function createQuote(
  product: ProductTerms,
  body: CreateSaleBody,
  callingCode: string,
): Quote | ApiError {
  if (!product.available) {
    return new ApiError('unavailable', 'The product is unavailable');
  }
  const input = validateSaleInput(product, body, callingCode);
  if (!input.ok) {
    const { field, error } = input;
    return new ApiError(SALE_FIELD_ERROR_CODES[field], `${field}: ${error}`, {
      field,
    });
  }
  const { target, quantity, amountMinor } = input;
  const { chargedMinor } = priceSale(product, amountMinor, quantity);
  const expectedMinor = body.expected_charged_minor ?? chargedMinor;
  if (expectedMinor !== chargedMinor) {
    return new ApiError(
      'price_changed',
      `expected_charged_minor is ${expectedMinor}, but the charge is ${chargedMinor}`,
      { charged_minor: chargedMinor },
    );
  }
  return { product, target, quantity, amountMinor, chargedMinor };
}

/**
 * A cached product can accept a sale, because the debit checks its version.
 * Only the current product can refuse one.
 */
export async function quoteSale(
  { pool, network, productCache }: ServerContext,
  body: CreateSaleBody,
): Promise<Quote> {
  const cachedProduct = productCache.get(body.product_id);
  if (cachedProduct) {
    const cachedQuote = createQuote(cachedProduct, body, network.calling_code);
    if (!(cachedQuote instanceof ApiError)) {
      return cachedQuote;
    }
  }

  const product = await productStatement.findRow(pool, [body.product_id]);
  if (!product) {
    throw new ApiError('not_found', `No product has id ${body.product_id}`);
  }
  productCache.set(body.product_id, product);
  const quote = createQuote(product, body, network.calling_code);
  if (quote instanceof ApiError) {
    throw quote;
  }
  return quote;
}
