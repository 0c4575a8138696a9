/** The path of a sale: debit, provider call, settlement. */
import { normalizeTarget, type CreateSaleBody, type Sale } from '@ramal/core';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { BusinessUser } from '../accounts/sessions';
import type { ServerContext } from '../context';
import { replayOrRethrow } from '../ledger/clientRequests';
import type { OrderOutcome } from '../provider/provider';
import { applyOutcome } from './applyOutcome';
import { debitSale, type DebitedSale } from './debitSale';
import { getSale } from './saleRows';
import { ORDER_LIFETIME_MS } from './schedule';

/** Uses the sale's own record of the product, which may have been edited since. */
function isSameSale(
  original: Sale,
  body: CreateSaleBody,
  callingCode: string,
): boolean {
  const { input_type, amount_minor } = original;
  const target = normalizeTarget(input_type, body.target ?? '', callingCode);
  return (
    body.product_id === original.product_id &&
    target === original.target &&
    (body.amount_minor ?? amount_minor) === amount_minor &&
    (body.quantity ?? 1) === original.quantity
  );
}

async function sendOrder(
  { provider, network, clock }: ServerContext,
  sale: DebitedSale,
): Promise<OrderOutcome> {
  const expiresAt = addMilliseconds(sale.created_at, ORDER_LIFETIME_MS);
  if (clock.now() >= expiresAt) {
    return { status: 'failed', reason: 'expired' };
  }
  return provider.placeOrder({
    reference: sale.reference,
    providerCode: sale.provider_code,
    target: sale.target,
    amountMinor: sale.amount_minor,
    quantity: sale.quantity,
    currency: network.currency,
    expiresAt,
  });
}

/** Never rejects: the debit stands, and a status check finishes whatever fails here. */
async function fulfillSale(
  context: ServerContext,
  sale: DebitedSale,
  responseDeadlineMs: number,
): Promise<Sale> {
  try {
    const requestedAt = context.clock.now();
    const outcome = await sendOrder(context, sale);
    return await applyOutcome(context, sale, {
      outcome,
      requestedAt,
      shouldNotify: performance.now() >= responseDeadlineMs,
    });
  } catch (error) {
    context.logger.error({ err: error, saleId: sale.id }, 'Settlement failed');
    return sale;
  }
}

export async function createSale(
  context: ServerContext,
  user: BusinessUser,
  body: CreateSaleBody,
): Promise<Sale> {
  const { db, network, settings } = context;
  const responseDeadlineMs = performance.now() + settings.saleResponseTimeoutMs;

  let sale: DebitedSale;
  try {
    sale = await debitSale(context, user, body);
  } catch (error) {
    // A refused debit has no side effects and a replay is always refused,
    // so looking for the original only now saves new sales a query.
    return replayOrRethrow(
      db,
      { user, clientRequestId: body.client_request_id, operation: 'sale' },
      {
        loadResult: saleId => getSale(db, saleId),
        matchesRequest: original =>
          isSameSale(original, body, network.calling_code),
      },
      error,
    );
  }

  const fulfillment = fulfillSale(context, sale, responseDeadlineMs);
  let timer: NodeJS.Timeout | undefined;
  const pendingSale = new Promise<Sale>(resolve => {
    const delayMs = Math.max(1, responseDeadlineMs - performance.now());
    timer = setTimeout(resolve, delayMs, sale);
  });
  return Promise.race([
    context.backgroundTasks.track(fulfillment),
    pendingSale,
  ]).finally(() => clearTimeout(timer));
}
