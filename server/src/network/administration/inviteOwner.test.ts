import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { readMailedCode } from '../../../../test/support/mail';

const server = setUpTestServer();

async function setUpInvitation(shopFields = {}) {
  const admin = await server.createAdmin();
  const shop = await server.createShop({
    balance_minor: 30_000,
    ...shopFields,
  });
  const email = `owner-${randomUUID()}@example.com`;
  const inviteOwner = (fields = {}) =>
    admin.api.businessAdministration.inviteOwner({
      params: { id: shop.businessId },
      body: {
        client_request_id: randomUUID(),
        contact_name: 'Nidia Paz',
        phone: '+57 300 123 4567',
        email,
        pin: admin.pin,
        ...fields,
      },
    });
  async function activateOwner() {
    const { token } = await server.api.activation.activateAccount({
      body: {
        email,
        code: await readMailedCode(server, email),
        password: shop.password,
        pin: shop.pin,
        accept_privacy: true,
      },
    });
    return server.createClient(token).account.getAccount();
  }
  return { admin, shop, inviteOwner, activateOwner };
}

it('gives the new owner the business with its balance', async () => {
  const { shop, inviteOwner, activateOwner } = await setUpInvitation();

  await inviteOwner();

  expect(await activateOwner()).toMatchObject({
    role: 'seller',
    business: {
      id: shop.businessId,
      contact_name: 'Nidia Paz',
      phone: '3001234567',
      balance_minor: 30_000,
    },
  });
});

it('keeps a suspension after the new owner activates', async () => {
  const { admin, shop, inviteOwner, activateOwner } = await setUpInvitation();
  await admin.api.businesses.updateBusiness({
    params: { id: shop.businessId },
    body: { status: 'suspended' },
  });

  await inviteOwner();

  expect((await activateOwner()).business.status).toBe('suspended');
});

it("ends the previous owner's session and password", async () => {
  const { shop, inviteOwner } = await setUpInvitation();

  await inviteOwner();

  await expect(shop.api.wallet.getWallet()).rejects.toMatchObject({
    code: 'unauthorized',
  });
  await expect(
    server.api.auth.signIn({
      body: { email: shop.email, password: shop.password },
    }),
  ).rejects.toMatchObject({ code: 'invalid_credentials' });
});

it('keeps the previous owner when the e-mail is taken', async () => {
  const { admin, shop, inviteOwner } = await setUpInvitation();

  await expect(inviteOwner({ email: admin.email })).rejects.toMatchObject({
    code: 'email_taken',
  });

  expect(await shop.getBalance()).toBe(30_000);
});

it('refuses a wrong PIN', async () => {
  const { inviteOwner } = await setUpInvitation();

  await expect(inviteOwner({ pin: '0000' })).rejects.toMatchObject({
    code: 'wrong_pin',
  });
});

it('refuses a removed business', async () => {
  const { inviteOwner } = await setUpInvitation({ status: 'removed' });

  await expect(inviteOwner()).rejects.toMatchObject({
    code: 'business_not_active',
  });
});

it('invites and audits once for parallel copies of one request', async () => {
  const { admin, shop, inviteOwner } = await setUpInvitation();
  const client_request_id = randomUUID();

  await Promise.all(
    Array.from({ length: 5 }, () => inviteOwner({ client_request_id })),
  );

  const { items } = await admin.api.auditLog.listAuditEntries({
    query: { business_id: shop.businessId },
  });
  expect(items).toMatchObject([
    { action: 'owner_invited', subject_name: 'Nidia Paz' },
  ]);
});
