import { expect, test } from 'vitest';
import { buildSaleRequest } from '../../../test/support/fixtures';
import { setUpTestServer } from '../../../test/support/setUpTestServer';

const server = setUpTestServer();

/** Sells a new product once, which caches it, and then edits it. */
async function editCachedProduct(changes) {
  const shop = await server.createShop({ balance_minor: 50_000 });
  const product = await server.createProduct();
  const sellProduct = fields =>
    shop.api.sales.createSale(buildSaleRequest(product, fields));
  await sellProduct();
  await server.updateProduct(product.id, changes);
  return { shop, sellProduct };
}

test('the first sale after a price change is charged the new price', async () => {
  const { sellProduct } = await editCachedProduct({ discount_bps: 1_000 });

  expect(await sellProduct()).toMatchObject({ charged_minor: 9_000 });
});

test('a sale that expects the new price is not refused by the cached one', async () => {
  const { sellProduct } = await editCachedProduct({ discount_bps: 1_000 });

  expect(await sellProduct({ expected_charged_minor: 9_000 })).toMatchObject({
    status: 'succeeded',
  });
});

test.each([
  ['price_changed', { discount_bps: 1_000 }],
  ['unavailable', { availability_override: false }],
])(
  'a sale that only the cached product accepts is refused as %s',
  async (code, changes) => {
    const { shop, sellProduct } = await editCachedProduct(changes);

    await expect(
      sellProduct({ expected_charged_minor: 9_500 }),
    ).rejects.toMatchObject({ code });
    expect(await shop.getBalance()).toBe(40_500);
  },
);
