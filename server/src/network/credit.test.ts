import { describe, expect, it } from 'vitest';
import { buildSaleRequest } from '../../../test/support/fixtures';
import {
  buildBusinessRequest,
  buildTransferRequest,
  createDistributorWithShop,
  deleteBusiness,
  patchBusiness,
  WRONG_PIN,
} from '../../../test/support/networkFixtures';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { waitForLockWaiters } from '../../../test/support/waitForLockWaiters';

const server = setUpTestServer();

const EXCEEDED = { code: 'credit_allowance_exceeded' };

/** An allowance of 50,000, all of it granted to `shop`. */
async function setUpFullAllowance() {
  const { distributor, shop } = await createDistributorWithShop(server, {
    distributor: { credit_allowance_minor: 50_000 },
    shop: { credit_limit_minor: 50_000 },
  });
  const sibling = await server.createShop({
    parent_business_id: distributor.businessId,
  });
  const product = await server.createProduct({ discount_bps: 0 });
  return {
    distributor,
    shop,
    sibling,
    setLimit: (business, limitMinor) =>
      patchBusiness(distributor, business, {
        credit_limit_minor: limitMinor,
        pin: distributor.pin,
      }),
    spendCredit: amountMinor =>
      shop.api.sales.createSale(
        buildSaleRequest(product, { amount_minor: amountMinor }),
      ),
  };
}

describe('the transaction PIN', () => {
  it.each([
    [undefined, 'pin_required'],
    [WRONG_PIN, 'wrong_pin'],
  ])('%s cannot raise a limit', async (pin, code) => {
    const { distributor, shop } = await createDistributorWithShop(server, {
      distributor: { credit_allowance_minor: 50_000 },
    });

    await expect(
      patchBusiness(distributor, shop, { credit_limit_minor: 1, pin }),
    ).rejects.toMatchObject({ code });
  });

  it('is required to create a business with credit', async () => {
    const { api } = await server.createDistributor({
      credit_allowance_minor: 50_000,
    });

    await expect(
      api.businesses.createBusiness(
        buildBusinessRequest({ credit_limit_minor: 1 }),
      ),
    ).rejects.toMatchObject({ code: 'pin_required' });
  });

  it('covers a change that a concurrent request turns into a raise', async () => {
    const { shop, setLimit } = await setUpFullAllowance();

    const { request } = await server.db.transaction().execute(async db => {
      await db
        .selectFrom('wallets')
        .select('id')
        .where('business_id', '=', shop.businessId)
        .forNoKeyUpdate()
        .execute();
      await db
        .updateTable('businesses')
        .set({ credit_limit_minor: 0 })
        .where('id', '=', shop.businessId)
        .execute();
      const blockedRequest = setLimit(shop, 30_000);
      await waitForLockWaiters(server.db, 1);
      return { request: blockedRequest };
    });

    expect(await request).toMatchObject({ credit_limit_minor: 30_000 });
  });

  it('is not required to lower a limit', async () => {
    const { distributor, shop } = await setUpFullAllowance();

    expect(
      await patchBusiness(distributor, shop, { credit_limit_minor: 10_000 }),
    ).toMatchObject({ credit_limit_minor: 10_000 });
  });
});

describe('the credit allowance', () => {
  it("bounds the sum of the children's limits", async () => {
    const { sibling, setLimit } = await setUpFullAllowance();

    await expect(setLimit(sibling, 1)).rejects.toMatchObject(EXCEEDED);
  });

  it("bounds a new business's limit", async () => {
    const { distributor } = await setUpFullAllowance();
    const request = buildBusinessRequest({
      credit_limit_minor: 1,
      pin: distributor.pin,
    });

    await expect(
      distributor.api.businesses.createBusiness(request),
    ).rejects.toMatchObject(EXCEEDED);
  });

  it('bounds a limit that an admin grants', async () => {
    const { sibling } = await setUpFullAllowance();
    const admin = await server.createAdmin();

    await expect(
      patchBusiness(admin, sibling, { credit_limit_minor: 1, pin: admin.pin }),
    ).rejects.toMatchObject(EXCEEDED);
  });

  it('counts debt after its limit is zeroed', async () => {
    const { shop, sibling, setLimit, spendCredit } = await setUpFullAllowance();
    await spendCredit(30_000);
    await setLimit(shop, 0);

    await expect(setLimit(sibling, 20_001)).rejects.toMatchObject(EXCEEDED);
    expect(await setLimit(sibling, 20_000)).toMatchObject({
      credit_limit_minor: 20_000,
    });
  });

  it('is released when the debt is repaid', async () => {
    const { distributor, shop, sibling, setLimit, spendCredit } =
      await setUpFullAllowance();
    await spendCredit(30_000);
    await setLimit(shop, 0);
    await distributor.api.transfers.createTransfer(
      buildTransferRequest(distributor, shop, 30_000),
    );

    expect(await setLimit(sibling, 50_000)).toMatchObject({
      credit_limit_minor: 50_000,
    });
  });

  it('is released when a business is removed', async () => {
    const { distributor, shop, sibling, setLimit } = await setUpFullAllowance();
    await deleteBusiness(distributor, shop);

    expect(await setLimit(sibling, 50_000)).toMatchObject({
      credit_limit_minor: 50_000,
    });
  });

  it('lets a limit fall while the allowance is exceeded', async () => {
    const { distributor, shop, setLimit } = await setUpFullAllowance();
    await patchBusiness(await server.createAdmin(), distributor, {
      credit_allowance_minor: 0,
    });

    expect(await setLimit(shop, 40_000)).toMatchObject({
      credit_limit_minor: 40_000,
    });
  });

  it('rolls back the other fields of a refused request', async () => {
    const { distributor, sibling } = await setUpFullAllowance();
    const body = {
      name: 'Renamed',
      credit_limit_minor: 1,
      pin: distributor.pin,
    };

    await expect(
      patchBusiness(distributor, sibling, body),
    ).rejects.toMatchObject(EXCEEDED);
    expect((await sibling.api.account.getAccount()).business.name).toBe(
      'Tienda La Esquina',
    );
  });
});

describe('a sub-distributor', () => {
  it('is promoted by an admin, with its allowance and its users', async () => {
    const shop = await server.createShop();
    await patchBusiness(await server.createAdmin(), shop, {
      is_distributor: true,
      credit_allowance_minor: 9_000,
    });

    expect(await shop.api.account.getAccount()).toMatchObject({
      role: 'distributor',
      business: { is_distributor: true, credit_allowance_minor: 9_000 },
    });
  });

  it('is not promoted by its parent', async () => {
    const { distributor, shop } = await createDistributorWithShop(server);

    await expect(
      patchBusiness(distributor, shop, { is_distributor: true }),
    ).rejects.toMatchObject({ code: 'forbidden' });
  });

  it('gets no allowance from its parent', async () => {
    const { distributor, shop } = await createDistributorWithShop(server, {
      shop: { is_distributor: true },
    });

    await expect(
      patchBusiness(distributor, shop, { credit_allowance_minor: 1 }),
    ).rejects.toMatchObject({ code: 'forbidden' });
  });

  it('cannot pass its own credit limit on as credit', async () => {
    const subDistributor = await server.createShop({
      is_distributor: true,
      credit_limit_minor: 50_000,
    });
    const shop = await server.createShop({
      parent_business_id: subDistributor.businessId,
    });

    await expect(
      patchBusiness(subDistributor, shop, {
        credit_limit_minor: 1,
        pin: subDistributor.pin,
      }),
    ).rejects.toMatchObject(EXCEEDED);
  });

  it.each(['credit_limit_minor', 'credit_allowance_minor'])(
    'cannot edit its own %s',
    async field => {
      const subDistributor = await server.createShop({ is_distributor: true });

      await expect(
        patchBusiness(subDistributor, subDistributor, {
          [field]: 1,
          pin: subDistributor.pin,
        }),
      ).rejects.toMatchObject({ code: 'forbidden' });
    },
  );
});
