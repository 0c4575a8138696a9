import {
  createDistributorWithShop,
  transferToShop,
} from '../support/networkFixtures';
import type { TestServer } from '../support/testServer';

/** A distributor with 100,000, one of its shops, and a function that transfers between them. */
export async function createFundedPair(
  server: TestServer,
  shopOptions: Parameters<TestServer['createShop']>[0] = {},
) {
  const { distributor, shop } = await createDistributorWithShop(server, {
    shop: shopOptions,
  });

  const transferBalance = (amountMinor: number, note?: string) =>
    transferToShop(distributor, shop, amountMinor, note);

  return { distributor, shop, transferBalance };
}
