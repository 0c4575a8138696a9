import {
  buildTransferRequest,
  createDistributorWithShop,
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

  /** A negative amount is a reclaim. */
  function transferBalance(amountMinor: number, note = '') {
    const [sender, receiver] =
      amountMinor > 0 ? [distributor, shop] : [shop, distributor];
    return distributor.api.transfers.createTransfer(
      buildTransferRequest(sender, receiver, Math.abs(amountMinor), { note }),
    );
  }

  return { distributor, shop, transferBalance };
}
