import { describe, expect, it } from 'vitest';
import { buildSaleRequest } from '../../../test/support/fixtures';
import {
  buildActivationRequest,
  buildBusinessRequest,
  buildTransferRequest,
  createDistributorWithShop,
  deleteBusiness,
  patchBusiness,
  receiveInvitation,
  requestBalance,
} from '../../../test/support/networkFixtures';
import { setUpTestServer } from '../../../test/support/setUpTestServer';

const server = setUpTestServer();

/** Charges 9,500. */
async function sellAirtime(shop, productFields = {}) {
  const product = await server.createProduct(productFields);
  return shop.api.sales.createSale(buildSaleRequest(product));
}

describe('removal is refused', () => {
  it('with a balance', async () => {
    const { distributor, shop } = await createDistributorWithShop(server, {
      shop: { balance_minor: 1_000 },
    });

    await expect(deleteBusiness(distributor, shop)).rejects.toMatchObject({
      code: 'has_balance',
    });
  });

  it('with debt', async () => {
    const { distributor, shop } = await createDistributorWithShop(server, {
      shop: { credit_limit_minor: 9_500 },
    });
    await sellAirtime(shop);

    await expect(deleteBusiness(distributor, shop)).rejects.toMatchObject({
      code: 'has_debt',
    });
  });

  it('with an unsettled sale', async () => {
    const { distributor, shop } = await createDistributorWithShop(server, {
      shop: { balance_minor: 9_500 },
    });
    server.provider.setMode('pending');
    await sellAirtime(shop);

    await expect(deleteBusiness(distributor, shop)).rejects.toMatchObject({
      code: 'has_unsettled_sales',
    });
  });

  it('with a live child', async () => {
    const { distributor, shop } = await createDistributorWithShop(server, {
      shop: { is_distributor: true },
    });
    await shop.api.businesses.createBusiness(buildBusinessRequest());

    await expect(deleteBusiness(distributor, shop)).rejects.toMatchObject({
      code: 'has_children',
    });
  });

  it('with unposted commission', async () => {
    const { distributor, shop } = await createDistributorWithShop(server, {
      distributor: { balance_minor: 0 },
      shop: { balance_minor: 9_500 },
    });
    await sellAirtime(shop, { commission_bps: 100 });
    await deleteBusiness(distributor, shop);

    await expect(
      deleteBusiness(await server.createAdmin(), distributor),
    ).rejects.toMatchObject({ code: 'has_unposted_commission' });
  });
});

describe('removal', () => {
  async function setUpRemovedShop() {
    const { distributor, shop } = await createDistributorWithShop(server, {
      shop: { balance_minor: 9_500 },
    });
    const sale = await sellAirtime(shop);
    await requestBalance(shop);
    await deleteBusiness(distributor, shop);
    return { distributor, shop, sale };
  }

  it('cancels the open request', async () => {
    const { distributor } = await setUpRemovedShop();

    const { items } = await distributor.api.balanceRequests.listBalanceRequests(
      { query: {} },
    );

    expect(items).toMatchObject([{ status: 'cancelled' }]);
  });

  it('signs the users out', async () => {
    const { shop } = await setUpRemovedShop();

    await expect(shop.getBalance()).rejects.toMatchObject({
      code: 'unauthorized',
    });
  });

  it('frees the e-mail', async () => {
    const { distributor, shop } = await setUpRemovedShop();

    const business = await distributor.api.businesses.createBusiness(
      buildBusinessRequest({ email: shop.email }),
    );

    expect(business.email).toBe(shop.email);
  });

  it('keeps the history', async () => {
    const { distributor, sale } = await setUpRemovedShop();

    expect(
      await distributor.api.transactions.getTransaction({
        params: { id: sale.id },
      }),
    ).toMatchObject({ charged_minor: 9_500 });
  });

  it('can be repeated', async () => {
    const { distributor, shop } = await setUpRemovedShop();

    expect(await deleteBusiness(distributor, shop)).toMatchObject({
      status: 'removed',
    });
  });

  it('cannot be undone', async () => {
    const { distributor, shop } = await setUpRemovedShop();

    await expect(
      patchBusiness(distributor, shop, { status: 'active' }),
    ).rejects.toMatchObject({ code: 'business_not_active' });
  });

  it('prevents further funding', async () => {
    const { distributor, shop } = await setUpRemovedShop();

    await expect(
      distributor.api.transfers.createTransfer(
        buildTransferRequest(distributor, shop, 1_000),
      ),
    ).rejects.toMatchObject({ code: 'business_not_active' });
  });

  it("invalidates a pending business's invitation", async () => {
    const distributor = await server.createDistributor();
    const { id, email } = await distributor.api.businesses.createBusiness(
      buildBusinessRequest(),
    );
    const { code } = await receiveInvitation(server, email);
    await deleteBusiness(distributor, { businessId: id });

    await expect(
      server.api.activation.activateAccount(
        buildActivationRequest(email, code),
      ),
    ).rejects.toMatchObject({ code: 'invalid_code' });
  });
});
