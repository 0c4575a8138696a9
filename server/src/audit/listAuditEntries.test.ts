import { expect, it } from 'vitest';
import { setUpTestServer } from '../../../test/support/setUpTestServer';

const server = setUpTestServer();

/** An admin suspends a new shop and reactivates it. */
async function setUpEntries() {
  const admin = await server.createAdmin();
  const shop = await server.createShop();
  for (const status of ['suspended', 'active']) {
    await admin.api.businesses.updateBusiness({
      params: { id: shop.businessId },
      body: { status },
    });
  }
  return {
    admin,
    shop,
    listEntries: query => admin.api.auditLog.listAuditEntries({ query }),
  };
}

it('pages through the entries of one actor, newest first', async () => {
  await setUpEntries();
  const { admin, listEntries } = await setUpEntries();
  const query = { actor_user_id: admin.userId, limit: 1 };

  const firstPage = await listEntries(query);
  const secondPage = await listEntries({
    ...query,
    cursor: firstPage.next_cursor,
  });

  expect(firstPage.items).toMatchObject([{ action: 'business_reactivated' }]);
  expect(secondPage).toMatchObject({
    items: [{ action: 'business_suspended' }],
    next_cursor: null,
  });
});

it('combines the business and action filters', async () => {
  await setUpEntries();
  const { shop, listEntries } = await setUpEntries();

  const { items } = await listEntries({
    business_id: shop.businessId,
    action: 'business_suspended',
  });

  expect(items).toMatchObject([
    {
      actor_name: 'Lucía Herrera',
      actor_role: 'admin',
      business_name: 'Tienda La Esquina',
    },
  ]);
});

it('filters by the day in the network time zone', async () => {
  server.clock.set('2027-09-08T02:23:00Z');
  const { listEntries } = await setUpEntries();

  expect(
    (await listEntries({ from: '2027-09-07', to: '2027-09-07' })).items,
  ).toHaveLength(2);
  expect((await listEntries({ from: '2027-09-08' })).items).toEqual([]);
});

it('is append-only in the database', async () => {
  await expect(server.db.deleteFrom('audit_log').execute()).rejects.toThrow(
    'immutable',
  );
});
