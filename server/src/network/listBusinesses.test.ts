import { beforeAll, describe, expect, it } from 'vitest';
import { buildSaleRequest } from '../../../test/support/fixtures';
import {
  createDistributorWithShop,
  deleteBusiness,
  patchBusiness,
} from '../../../test/support/networkFixtures';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { DAY_MS, HOUR_MS } from '../clock';

const server = setUpTestServer();

describe("a distributor's businesses", () => {
  let distributor;

  async function listNames(query, caller = distributor) {
    const { items } = await caller.api.businesses.listBusinesses({ query });
    return items.map(business => business.name);
  }

  beforeAll(async () => {
    distributor = await server.createDistributor({
      credit_allowance_minor: 80_000,
    });
    const createChild = fields =>
      server.createShop({
        parent_business_id: distributor.businessId,
        ...fields,
      });
    const product = await server.createProduct({ commission_bps: 100 });

    await createChild({
      name: 'Papelería El Sol',
      city: 'Jamundí',
      tax_id: '800555111-2',
      balance_minor: 4_200,
    });
    const debtor = await createChild({
      name: 'Droguería San Luis',
      tax_id: '16777888',
      credit_limit_minor: 20_000,
    });
    await debtor.api.sales.createSale(buildSaleRequest(product));
    const suspendedShop = await createChild({
      name: 'cabinas del Norte',
      balance_minor: 1_000,
    });
    await patchBusiness(distributor, suspendedShop, { status: 'suspended' });
    await deleteBusiness(
      distributor,
      await createChild({ name: 'Bar Cerrado' }),
    );
    const subDistributor = await createChild({
      name: 'Éxito 100%',
      is_distributor: true,
      balance_minor: 600_000,
    });
    await server.createShop({
      name: 'Kiosco Nieto',
      parent_business_id: subDistributor.businessId,
      balance_minor: 50_000,
    });
  });

  it('are its direct children, sorted without case or accents', async () => {
    expect(await listNames({})).toEqual([
      'cabinas del Norte',
      'Droguería San Luis',
      'Éxito 100%',
      'Papelería El Sol',
    ]);
  });

  it.each([
    [{ q: 'PAPELERIA' }, ['Papelería El Sol']],
    [{ q: 'sol jamundi' }, ['Papelería El Sol']],
    [{ q: '800.555.111' }, ['Papelería El Sol']],
    [{ q: '16.777.888-3' }, ['Droguería San Luis']],
    [{ q: '%' }, ['Éxito 100%']],
    [{ balance: 'low' }, ['Droguería San Luis', 'Papelería El Sol']],
    [{ balance: 'owing' }, ['Droguería San Luis']],
    [{ status: 'suspended' }, ['cabinas del Norte']],
    [{ status: 'removed' }, ['Bar Cerrado']],
    [{ kind: 'distributor' }, ['Éxito 100%']],
    [{ kind: 'top_level' }, []],
  ])('filtered by %j are %j', async (query, expectedNames) => {
    expect(await listNames(query)).toEqual(expectedNames);
  });

  it('come with the totals of all pages', async () => {
    const { totals } = await distributor.api.businesses.listBusinesses({
      query: { limit: 1 },
    });

    expect(totals).toEqual({ business_count: 4, balance_minor: 595_700 });
  });

  it('continue after the cursor', async () => {
    const { next_cursor } = await distributor.api.businesses.listBusinesses({
      query: { limit: 3 },
    });

    expect(await listNames({ cursor: next_cursor })).toEqual([
      'Papelería El Sol',
    ]);
  });

  it('are listed for an admin with the rest of the tree', async () => {
    const names = await listNames({}, await server.createAdmin());

    expect(names).toEqual(
      expect.arrayContaining([
        'Recargas del Valle',
        'Éxito 100%',
        'Kiosco Nieto',
      ]),
    );
  });

  it('are summarized for Home', async () => {
    expect(await distributor.api.businesses.getNetworkSummary()).toMatchObject({
      business_count: 4,
      today: { sale_count: 1, face_value_minor: 10_000 },
      accrued_commission_minor: 100,
      debt_minor: 9_500,
      credit_used_minor: 20_000,
      credit_allowance_minor: 80_000,
      low_balance_count: 2,
      low_balance_businesses: [
        { balance_minor: -9_500 },
        { balance_minor: 4_200 },
      ],
    });
  });

  it("count toward an admin's totals at every depth", async () => {
    const admin = await server.createAdmin();

    expect(await admin.api.businesses.getNetworkSummary()).toMatchObject({
      business_count: 6,
      balance_minor: 645_700,
    });
  });
});

it("another distributor's cursor does not reveal its sort position", async () => {
  const { distributor } = await createDistributorWithShop(server);
  await server.createShop({
    parent_business_id: distributor.businessId,
    name: 'Abarrotes',
  });
  const { next_cursor } = await distributor.api.businesses.listBusinesses({
    query: { limit: 1 },
  });
  const { distributor: otherDistributor } =
    await createDistributorWithShop(server);

  const { items } = await otherDistributor.api.businesses.listBusinesses({
    query: { cursor: next_cursor },
  });

  expect(items).toEqual([]);
});

it("a top-level distributor's limit is not counted as used allowance", async () => {
  const { api } = await server.createAdmin();
  const { credit_used_minor } = await api.businesses.getNetworkSummary();

  await server.createDistributor({ credit_limit_minor: 50_000 });

  expect(await api.businesses.getNetworkSummary()).toMatchObject({
    credit_used_minor,
  });
});

describe('an edited business', () => {
  it('is found by its new name', async () => {
    const { distributor, shop } = await createDistributorWithShop(server);
    await patchBusiness(distributor, shop, { name: 'Miscelánea Central' });

    const { items } = await distributor.api.businesses.listBusinesses({
      query: { q: 'miscelanea' },
    });

    expect(items).toMatchObject([{ id: shop.businessId }]);
  });
});

describe("a business's daily sales", () => {
  it('cover 30 network days that end today', async () => {
    const { distributor, shop } = await createDistributorWithShop(server, {
      shop: { balance_minor: 50_000 },
    });
    // 02:00 UTC on 11 March, which is still 10 March in Bogotá.
    server.clock.advance(9 * HOUR_MS);
    await shop.api.sales.createSale(
      buildSaleRequest(await server.createProduct()),
    );
    server.clock.advance(DAY_MS);

    const { days } = await distributor.api.businesses.getBusinessDailySales({
      params: { id: shop.businessId },
    });

    expect(days).toHaveLength(30);
    expect(days.slice(-2)).toEqual([
      { day: '2027-03-10', sale_count: 1, face_value_minor: 10_000 },
      { day: '2027-03-11', sale_count: 0, face_value_minor: 0 },
    ]);
  });
});
