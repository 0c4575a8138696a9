import { randomBytes } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildSaleRequest, PIN_PRODUCT } from '../../../test/support/fixtures';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { reencryptPinCodes } from '../sales/reencryptPinCodes';

const createKey = () => randomBytes(32).toString('base64');
const OLD_KEY = `1:${createKey()}`;
const NEW_KEY = `2:${createKey()}`;

async function sellPin(server) {
  const shop = await server.createShop({ balance_minor: 50_000 });
  const product = await server.createProduct(PIN_PRODUCT);
  const { id } = await shop.api.sales.createSale(buildSaleRequest(product));
  return { shop, params: { id } };
}

describe('a server refuses to start', () => {
  const server = setUpTestServer({ overrides: { PIN_CODE_KEYS: OLD_KEY } });

  it('with other keys than the database was used with', async () => {
    const overrides = {
      SECRET_KEY: createKey(),
      PIN_CODE_KEYS: `1:${createKey()}`,
    };

    await expect(server.startInstance(overrides)).rejects.toThrow(
      /SECRET_KEY is not .*\n.*PIN_CODE_KEYS key 1 is not/,
    );
  });

  it('without a key that still encrypts codes', async () => {
    await sellPin(server);

    await expect(
      server.startInstance({ PIN_CODE_KEYS: NEW_KEY }),
    ).rejects.toThrow('key 1 is missing');
  });
});

describe('after re-encryption', () => {
  const server = setUpTestServer({ overrides: { PIN_CODE_KEYS: OLD_KEY } });

  it('the new key alone reveals the same codes', async () => {
    const { shop, params } = await sellPin(server);
    const expectedCodes = await shop.api.sales.revealPinCodes({ params });
    const rotatingServer = await server.startInstance({
      PIN_CODE_KEYS: `${NEW_KEY},${OLD_KEY}`,
    });

    await reencryptPinCodes(rotatingServer.context);

    const rotatedServer = await server.startInstance({
      PIN_CODE_KEYS: NEW_KEY,
    });
    const codes = await rotatedServer
      .createClient(shop.token)
      .sales.revealPinCodes({ params });
    expect(codes).toEqual(expectedCodes);
  });
});
