import { beforeEach, expect, it } from 'vitest';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { DAY_MS, MINUTE_MS } from '../clock';
import { eraseDueAccounts } from './erasure';

const server = setUpTestServer();
let admin;

async function eraseAllRequested() {
  server.clock.advance(15 * DAY_MS);
  await eraseDueAccounts(server.context);
  admin = await server.createAdmin();
}

async function createRequest() {
  server.clock.advance(MINUTE_MS);
  const shop = await server.createShop({ balance_minor: 12_000 });
  await shop.api.account.requestDeletion();
  return shop;
}

function listRequests(query = {}) {
  return admin.api.deletionRequests.listDeletionRequests({ query });
}

beforeEach(eraseAllRequested);

it('lists a request with its due date and the balance to settle', async () => {
  const shop = await createRequest();
  const due_at = new Date(
    server.clock.now().getTime() + 14 * DAY_MS,
  ).toISOString();

  expect((await listRequests()).items).toMatchObject([
    {
      id: shop.userId,
      email: shop.email,
      balance_minor: 12_000,
      due_at,
      is_cancellable: true,
    },
  ]);
  expect((await admin.api.overview.getOverview()).alerts).toContainEqual({
    type: 'deletion_requests',
    count: 1,
    next_due_at: due_at,
  });
});

it('pages from the request that is due first', async () => {
  const first = await createRequest();
  const second = await createRequest();

  const firstPage = await listRequests({ limit: 1 });
  const secondPage = await listRequests({
    limit: 1,
    cursor: firstPage.next_cursor,
  });

  expect(firstPage.items).toMatchObject([{ id: first.userId }]);
  expect(secondPage).toMatchObject({
    items: [{ id: second.userId }],
    next_cursor: null,
  });
});

it('lets the person sign in again after a cancellation', async () => {
  const { userId, email, password } = await createRequest();

  await admin.api.deletionRequests.cancelDeletionRequest({
    params: { id: userId },
  });

  expect((await listRequests()).items).toEqual([]);
  expect(
    await server.api.auth.signIn({ body: { email, password } }),
  ).toHaveProperty('token');
});

it('lists an erased request without personal data', async () => {
  const shop = await createRequest();

  await eraseAllRequested();

  const { items } = await listRequests({ status: 'erased' });
  expect(items[0]).toMatchObject({
    id: shop.userId,
    display_name: '',
    email: '',
    is_cancellable: false,
  });
});

it('shows no erased name in the audit log', async () => {
  const shop = await createRequest();

  await eraseAllRequested();

  const { items } = await admin.api.auditLog.listAuditEntries({
    query: { business_id: shop.businessId },
  });
  expect(items).toMatchObject([
    { action: 'account_erased' },
    { action: 'deletion_requested' },
  ]);
  expect(JSON.stringify(items)).not.toMatch(/Marta|Esquina/);
});
