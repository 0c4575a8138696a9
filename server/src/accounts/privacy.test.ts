import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { getResponseBody } from '../../../test/support/attempts';
import {
  buildSaleRequest,
  PIN_PRODUCT,
  VALID_PHONE,
} from '../../../test/support/fixtures';
import { readMailedCode } from '../../../test/support/mail';
import { setUpTestServer } from '../../../test/support/setUpTestServer';

const server = setUpTestServer();

async function sellPinCode({ api }) {
  const sale = await api.sales.createSale(
    buildSaleRequest(await server.createProduct(PIN_PRODUCT)),
  );
  const { pins } = await api.sales.revealPinCodes({ params: { id: sale.id } });
  return pins[0].code;
}

describe("the copy of a user's data", () => {
  const exportText = async ({ api }) =>
    (await api.account.exportPersonalData()).toString();

  test('holds their details, business, devices and transactions', async () => {
    const shop = await server.createShop({ balance_minor: 50_000 });
    await shop.api.sales.createSale(
      buildSaleRequest(await server.createProduct()),
    );
    expect(JSON.parse(await exportText(shop))).toMatchObject({
      user: { email: shop.email, display_name: 'Marta Ríos' },
      business: { id: shop.businessId },
      devices: [{ device_name: '' }],
      transactions: [
        { type: 'sale', target: VALID_PHONE },
        { type: 'deposit' },
      ],
    });
  });

  test('holds no credential and no PIN code', async () => {
    const shop = await server.createShop({ balance_minor: 50_000 });
    const pinCode = await sellPinCode(shop);
    const text = await exportText(shop);
    expect(text).not.toContain(pinCode);
    expect(text).not.toMatch(/hash|encrypted|argon2/);
  });

  test('is cut at the row limit that it states', async () => {
    const shop = await server.createShop();
    await sql`
      INSERT INTO notifications (user_id, type, payload, created_at)
      SELECT ${shop.userId}, 'business_suspended', '{}', ${server.clock.now()}
      FROM generate_series(1, 2001)`.execute(server.db);
    const { notifications, row_limits } = JSON.parse(await exportText(shop));
    expect(notifications).toHaveLength(row_limits.notifications);
  });

  test("an admin's holds no business", async () => {
    const data = JSON.parse(await exportText(await server.createAdmin()));
    expect(data).not.toHaveProperty('business');
  });
});

test('logs hold no password, PIN, code, token, e-mail or customer number', async () => {
  const shop = await server.createShop({ balance_minor: 100_000 });
  const { api, email, password, pin } = shop;
  const { token } = await server.api.auth.signIn({ body: { email, password } });
  await getResponseBody(
    server.api.auth.signIn({ body: { email: password, password } }),
  );
  await getResponseBody(server.createClient(`${token}x`).account.getAccount());
  await api.account.requestPinResetCode({ body: { password } });
  const code = await readMailedCode(server, email);
  await api.account.resetPin({ body: { password, code, new_pin: pin } });
  const pinCode = await sellPinCode(shop);
  server.provider.setMode('garbage');
  await api.sales.createSale(buildSaleRequest(await server.createProduct()));
  await api.transactions.listTransactions({ query: { q: VALID_PHONE } });

  // Ids and numeric fields are dropped, because they can hold a short code by chance.
  const logText = server.logLines.join('').replace(/"[\da-f-]{36}"|":\d+/g, '');
  expect(logText).toContain('/me/pin/reset');
  for (const secret of [
    password,
    pin,
    code,
    token,
    shop.token,
    email,
    pinCode,
    VALID_PHONE,
  ]) {
    expect(logText).not.toContain(secret);
  }
});
