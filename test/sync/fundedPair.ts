import { randomUUID } from 'node:crypto';
import type { TestServer } from '../support/testServer';

/** A distributor with 100,000, one of its shops, and a function that transfers between them. */
export async function createFundedPair(
  server: TestServer,
  shopOptions: Parameters<TestServer['createShop']>[0] = {},
) {
  const distributor = await server.createDistributor({
    balance_minor: 100_000,
  });
  const shop = await server.createShop({
    ...shopOptions,
    parent_business_id: distributor.businessId,
  });

  /** A negative amount is a reclaim. */
  function transferBalance(amountMinor: number, note = '') {
    const [from, to] =
      amountMinor > 0 ? [distributor, shop] : [shop, distributor];
    return distributor.api.transfers.createTransfer({
      body: {
        client_request_id: randomUUID(),
        from_business_id: from.businessId,
        to_business_id: to.businessId,
        amount_minor: Math.abs(amountMinor),
        note,
        pin: distributor.pin,
      },
    });
  }

  return { distributor, shop, transferBalance };
}
