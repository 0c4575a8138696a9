import { describe, expect, it } from 'vitest';
import { buildSaleRequest, TV_PRODUCT } from '../../../test/support/fixtures';
import { setUpTestServer } from '../../../test/support/setUpTestServer';

const server = setUpTestServer();

async function setUpRequest(balanceMinor = 50_000, productFields = {}) {
  const shop = await server.createShop({ balance_minor: balanceMinor });
  const product = await server.createProduct(productFields);
  const { body } = buildSaleRequest(product);
  return {
    shop,
    product,
    body,
    sendRequest: (fields = {}) =>
      shop.api.sales.createSale({ body: { ...body, ...fields } }),
    resolveRequest: () => shop.api.sales.resolveSale({ body }),
  };
}

describe('a repeated client_request_id', () => {
  it('returns the original sale after the balance is spent', async () => {
    const { sendRequest } = await setUpRequest(9_500);
    const original = await sendRequest();

    expect(await sendRequest()).toEqual(original);
  });

  it('returns the original sale after the product changes', async () => {
    const { product, sendRequest } = await setUpRequest(50_000, TV_PRODUCT);
    const original = await sendRequest({ amount_minor: undefined });
    await server.updateProduct(product.id, {
      face_value_minor: 35_000,
      provider_available: false,
    });

    expect(await sendRequest({ amount_minor: undefined })).toEqual(original);
  });

  it('ignores number formatting and the expected charge', async () => {
    const { sendRequest } = await setUpRequest();
    const original = await sendRequest();

    const replay = await sendRequest({
      target: '+57 310 555 0142',
      quantity: 1,
      expected_charged_minor: 1,
    });

    expect(replay).toEqual(original);
  });

  it.each([{ amount_minor: 5_000 }, { target: '3105550143' }])(
    'is a conflict when sent with %j',
    async fields => {
      const { sendRequest } = await setUpRequest();
      await sendRequest();

      await expect(sendRequest(fields)).rejects.toMatchObject({
        code: 'request_conflict',
      });
    },
  );

  it('is a new sale when another business sends it', async () => {
    const { body, sendRequest } = await setUpRequest();
    const otherShop = await server.createShop({ balance_minor: 50_000 });
    await sendRequest();

    const sale = await otherShop.api.sales.createSale({ body });

    expect(sale.business_id).toBe(otherShop.businessId);
  });

  it('is still usable after a refusal', async () => {
    const { shop, sendRequest } = await setUpRequest(5_000);
    await expect(sendRequest()).rejects.toMatchObject({
      code: 'insufficient_balance',
    });
    await server.depositBalance(shop.businessId, 5_000);

    expect(await sendRequest()).toMatchObject({ status: 'succeeded' });
  });
});

describe('parallel sales on two servers', () => {
  async function sendInParallel(shop, buildRequest) {
    const secondServer = await server.startInstance();
    const clients = [shop.api, secondServer.createClient(shop.token)];
    const results = await Promise.allSettled(
      Array.from({ length: 20 }, (_, index) =>
        clients[index % 2].sales.createSale(buildRequest()),
      ),
    );
    await secondServer.close();
    return results;
  }

  it('make one debit and one delivery from 20 copies', async () => {
    const { shop, body } = await setUpRequest();

    const results = await sendInParallel(shop, () => ({ body }));

    expect(new Set(results.map(result => result.value.id)).size).toBe(1);
    expect(await shop.getBalance()).toBe(40_500);
    expect(server.provider.deliveries).toHaveLength(1);
  });

  it('sell five of 20 from a balance of 50,000 and leave 2,500', async () => {
    const { shop, product } = await setUpRequest();

    const results = await sendInParallel(shop, () => buildSaleRequest(product));

    const refusals = results.filter(
      result => result.reason?.code === 'insufficient_balance',
    );
    expect(refusals).toHaveLength(15);
    expect(server.provider.deliveries).toHaveLength(5);
    expect(await shop.getBalance()).toBe(2_500);
  });
});

describe('resolving a client_request_id', () => {
  it('returns the sale that used it', async () => {
    const { sendRequest, resolveRequest } = await setUpRequest();
    const sale = await sendRequest();

    expect(await resolveRequest()).toEqual({ sale });
  });

  it('voids an unused id, so that a late request is refused', async () => {
    const { shop, sendRequest, resolveRequest } = await setUpRequest();

    expect(await resolveRequest()).toEqual({ sale: null });

    await expect(sendRequest()).rejects.toMatchObject({
      code: 'request_voided',
    });
    expect(await shop.getBalance()).toBe(50_000);
  });

  it('agrees with a sale that races it', async () => {
    const { shop, product } = await setUpRequest(1_000_000);

    for (let round = 0; round < 20; round++) {
      const request = buildSaleRequest(product);
      const [sale, resolution] = await Promise.allSettled([
        shop.api.sales.createSale(request),
        shop.api.sales.resolveSale(request),
      ]);

      expect(resolution.value.sale?.id).toBe(sale.value?.id);
    }
  });
});
