import type { z } from 'zod';
import type { ProviderSettings } from '../settings';
import {
  accountResponseSchema,
  orderResponseSchema,
  productsResponseSchema,
  type OrderResponse,
} from './protocol';
import type { Provider, StatusOutcome } from './provider';
import { createProviderClient } from './providerClient';

function convertToOutcome(
  body: OrderResponse,
  expectedReference: string,
): StatusOutcome {
  if (body.reference !== expectedReference) {
    return { status: 'unknown', cause: 'response is for another reference' };
  }
  switch (body.status) {
    case 'delivered':
      return {
        status: 'delivered',
        providerRef: body.provider_ref,
        deliveredQuantity: body.delivered_quantity,
        pins: body.pins ?? [],
      };
    case 'failed':
      return { status: 'failed', reason: body.reason };
    case 'duplicate_reference':
      return { status: 'unknown', cause: 'reference already used' };
    default:
      return { status: body.status };
  }
}

/** The adapter for the protocol in docs/provider-protocol.md. */
export function createHttpsProvider(settings: ProviderSettings): Provider {
  const client = createProviderClient(settings);

  async function getResource<Body>(
    path: string,
    schema: z.ZodType<Body>,
  ): Promise<Body> {
    const result = await client.requestJson(path, schema);
    if (result.status !== 'responded') {
      throw new Error(`Provider request GET ${path} failed: ${result.cause}`);
    }
    return result.body;
  }

  return {
    async placeOrder(order) {
      const result = await client.requestJson('/orders', orderResponseSchema, {
        reference: order.reference,
        product_code: order.providerCode,
        target: order.target,
        amount_minor: order.amountMinor,
        quantity: order.quantity,
        currency: order.currency,
        expires_at: order.expiresAt,
      });
      if (result.status !== 'responded') {
        return result;
      }
      const outcome = convertToOutcome(result.body, order.reference);
      if (outcome.status === 'not_found' || outcome.status === 'reversed') {
        return {
          status: 'unknown',
          cause: `status ${outcome.status} is invalid for a new order`,
        };
      }
      if (
        outcome.status === 'delivered' &&
        outcome.deliveredQuantity > order.quantity
      ) {
        return {
          status: 'unknown',
          cause: 'delivered_quantity exceeds quantity',
        };
      }
      return outcome;
    },

    async getOrderStatus(reference) {
      const result = await client.requestJson(
        `/orders/${encodeURIComponent(reference)}`,
        orderResponseSchema,
      );
      // A status request that was not sent says nothing about the order.
      return result.status === 'responded'
        ? convertToOutcome(result.body, reference)
        : { status: 'unknown', cause: result.cause };
    },

    async listAvailability() {
      const { products } = await getResource(
        '/products',
        productsResponseSchema,
      );
      return products.map(product => ({
        providerCode: product.product_code,
        available: product.available,
      }));
    },

    async getAccountBalance() {
      const account = await getResource('/account', accountResponseSchema);
      return account.balance_minor;
    },

    close: client.close,
  };
}
