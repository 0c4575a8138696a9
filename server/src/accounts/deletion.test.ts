import { describe, expect, test } from 'vitest';
import { deliverMail } from '../../../test/support/mail';
import { createDistributorWithShop } from '../../../test/support/networkFixtures';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { DAY_MS } from '../clock';
import { cancelDeletion } from './deletion';
import { eraseDueAccounts } from './erasure';

const server = setUpTestServer();

const signIn = ({ email, password }) =>
  server.api.auth.signIn({ body: { email, password } });

function createNetwork(balance_minor = 0) {
  return createDistributorWithShop(server, {
    shop: { balance_minor, locale: 'en' },
  });
}

describe('a deletion request', () => {
  test.each(['createShop', 'createDistributor', 'createAdmin'])(
    'deactivates the user of %s at once',
    async createUser => {
      const user = await server[createUser]();
      await user.api.account.requestDeletion();
      await expect(user.api.account.getAccount()).rejects.toMatchObject({
        code: 'unauthorized',
      });
      await expect(signIn(user)).rejects.toMatchObject({
        code: 'invalid_credentials',
      });
    },
  );

  test('is due in 14 days', async () => {
    const { shop } = await createNetwork();
    const { erasure_due_at } = await shop.api.account.requestDeletion();
    expect(Date.parse(erasure_due_at)).toBe(
      server.clock.now().getTime() + 14 * DAY_MS,
    );
  });

  test('is confirmed by mail', async () => {
    const { shop } = await createNetwork();
    await shop.api.account.requestDeletion();
    await deliverMail(server);
    const mail = await server.smtp.waitForMail({ to: shop.email });
    expect(mail.subject).toBe('We received your deletion request');
  });

  test('notifies the distributor of the balance to settle', async () => {
    const { distributor, shop } = await createNetwork(42_000);
    await shop.api.account.requestDeletion();
    const { items } = await distributor.api.notifications.listNotifications({
      query: {},
    });
    expect(items).toMatchObject([
      {
        type: 'deletion_requested',
        payload: { business_id: shop.businessId, balance_minor: 42_000 },
      },
    ]);
  });

  test('cancels the open balance request', async () => {
    const { distributor, shop } = await createNetwork();
    await shop.api.balanceRequests.createBalanceRequest({
      body: { amount_minor: 20_000 },
    });
    await shop.api.account.requestDeletion();
    const { items } = await distributor.api.balanceRequests.listBalanceRequests(
      { query: {} },
    );
    expect(items).toMatchObject([{ status: 'cancelled' }]);
  });
});

describe('cancelling a deletion', () => {
  async function cancelAsAdmin({ userId }) {
    const admin = await server.createAdmin();
    await cancelDeletion(server.context, { userId, actorUserId: admin.userId });
  }

  async function runErasureWhenDue() {
    server.clock.advance(14 * DAY_MS);
    await eraseDueAccounts(server.context);
  }

  test('restores the account and prevents the erasure', async () => {
    const { shop } = await createNetwork();
    await shop.api.account.requestDeletion();
    await cancelAsAdmin(shop);
    await runErasureWhenDue();
    await expect(signIn(shop)).resolves.toHaveProperty('token');
  });

  test('does not restore the ended sessions', async () => {
    const { shop } = await createNetwork();
    await shop.api.account.requestDeletion();
    await cancelAsAdmin(shop);
    await expect(shop.api.account.getAccount()).rejects.toMatchObject({
      code: 'unauthorized',
    });
  });

  test('is refused after the erasure', async () => {
    const { shop } = await createNetwork();
    await shop.api.account.requestDeletion();
    await runErasureWhenDue();
    await expect(cancelAsAdmin(shop)).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('is refused after the business is removed', async () => {
    const { distributor, shop } = await createNetwork();
    await shop.api.account.requestDeletion();
    await distributor.api.businesses.removeBusiness({
      params: { id: shop.businessId },
    });
    await expect(cancelAsAdmin(shop)).rejects.toMatchObject({
      code: 'business_not_active',
    });
  });
});
