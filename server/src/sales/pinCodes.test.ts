import { randomBytes } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { dumpDatabase } from '../../../test/support/dumpDatabase';
import { buildSaleRequest, PIN_PRODUCT } from '../../../test/support/fixtures';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { DAY_MS, SECOND_MS } from '../clock';
import { decryptPinCodes, encryptPinCodes } from './pinCodes';
import { checkDueSales } from './statusChecks';

const server = setUpTestServer();

async function sellPins(quantity) {
  const distributor = await server.createDistributor();
  const shop = await server.createShop({
    parent_business_id: distributor.businessId,
    balance_minor: 200_000,
  });
  const product = await server.createProduct(PIN_PRODUCT);
  const sale = await shop.api.sales.createSale(
    buildSaleRequest(product, { quantity }),
  );
  const revealCodes = async (caller = shop) => {
    const { pins } = await caller.api.sales.revealPinCodes({
      params: { id: sale.id },
    });
    return pins.map(pin => pin.code);
  };
  return { distributor, shop, sale, revealCodes };
}

describe('revealing', () => {
  it('returns one distinct code per unit, also days later', async () => {
    const { revealCodes } = await sellPins(2);
    server.clock.advance(3 * DAY_MS);

    expect(new Set(await revealCodes()).size).toBe(2);
  });

  it('returns codes that only a status check received', async () => {
    server.provider.setMode('lost_reply');
    const { revealCodes } = await sellPins(2);
    server.clock.advance(5 * SECOND_MS);
    await checkDueSales(server.context);

    expect(await revealCodes()).toHaveLength(2);
  });

  it("is refused to the shop's distributor", async () => {
    const { distributor, revealCodes } = await sellPins(1);

    await expect(revealCodes(distributor)).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it('is audited each time', async () => {
    const { shop, sale, revealCodes } = await sellPins(1);

    await revealCodes();
    await revealCodes();

    const entries = await server.db
      .selectFrom('audit_log')
      .select(['action', 'actor_user_id'])
      .where('subject_id', '=', sale.id)
      .execute();
    const expectedEntry = {
      action: 'pin_codes_revealed',
      actor_user_id: shop.userId,
    };
    expect(entries).toEqual([expectedEntry, expectedEntry]);
  });
});

it('keeps a sold code out of the sale, the database and the logs', async () => {
  const { sale, revealCodes } = await sellPins(1);

  const [code] = await revealCodes();

  expect(JSON.stringify(sale)).not.toContain(code);
  expect(await dumpDatabase(server.db)).not.toContain(code);
  expect(server.logLines.join()).not.toContain(code);
});

it('refunds 2 units when 3 of 5 are delivered', async () => {
  server.provider.setMode('partial');

  const { shop, sale } = await sellPins(5);

  expect(sale).toMatchObject({
    status: 'succeeded',
    delivered_quantity: 3,
    refunded_minor: 2 * 29_100,
  });
  expect(await shop.getBalance()).toBe(200_000 - 3 * 29_100);
});

describe('encryption', () => {
  const oldKey = { id: 1, key: randomBytes(32) };
  const newKey = { id: 2, key: randomBytes(32) };
  const pins = [{ code: 'K7Q2-9MX4' }];
  const encrypted = encryptPinCodes([oldKey], 'sale-1', pins);

  it('decrypts with an older key that is still configured', () => {
    expect(decryptPinCodes([newKey, oldKey], 'sale-1', encrypted)).toEqual(
      pins,
    );
  });

  it("fails under another sale's id", () => {
    expect(() => decryptPinCodes([oldKey], 'sale-2', encrypted)).toThrow(
      'unable to authenticate',
    );
  });
});
