import { gunzipSync } from 'node:zlib';
import { request } from 'undici';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../test/support/setUpTestServer';

const server = setUpTestServer();

test('a client that accepts gzip gets the same catalog compressed', async () => {
  const shop = await server.createShop();
  await server.createProduct();

  const { headers, body } = await request(`${server.url}/catalog`, {
    dispatcher: server.dispatcher,
    headers: {
      authorization: `Bearer ${shop.token}`,
      'accept-encoding': 'gzip, deflate',
    },
  });

  expect(headers['content-encoding']).toBe('gzip');
  expect(JSON.parse(gunzipSync(await body.arrayBuffer()))).toEqual(
    await shop.api.catalog.getCatalog(),
  );
});

test('a change made through another server is in the next response', async () => {
  const shop = await server.createShop();
  const product = await server.createProduct();
  const { catalog } = (await server.startInstance()).createClient(shop.token);
  await catalog.getCatalog();

  await server.updateProduct(product.id, { discount_bps: 700 });

  const { products } = await catalog.getCatalog();
  expect(products.find(({ id }) => id === product.id).discount_bps).toBe(700);
});
