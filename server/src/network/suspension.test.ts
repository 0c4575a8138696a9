import { describe, expect, it } from 'vitest';
import { buildSaleRequest } from '../../../test/support/fixtures';
import {
  buildApprovalRequest,
  buildBusinessRequest,
  buildTransferRequest,
  createDistributorWithShop,
  listNotificationContents,
  patchBusiness,
  requestBalance,
} from '../../../test/support/networkFixtures';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { MINUTE_MS } from '../clock';
import { checkDueSales } from '../sales/statusChecks';

const server = setUpTestServer();

const SUSPENDED = { code: 'suspended' };

async function setUpBranch() {
  const branch = await createDistributorWithShop(server, {
    shop: { balance_minor: 50_000 },
  });
  const product = await server.createProduct();
  return {
    ...branch,
    admin: await server.createAdmin(),
    sellAirtime: () =>
      branch.shop.api.sales.createSale(buildSaleRequest(product)),
  };
}

describe('a suspended shop', () => {
  async function setUpSuspendedShop() {
    const branch = await setUpBranch();
    await patchBusiness(branch.distributor, branch.shop, {
      status: 'suspended',
    });
    return branch;
  }

  it('is notified', async () => {
    const { shop } = await setUpSuspendedShop();

    expect(await listNotificationContents(server, shop.userId)).toEqual([
      { type: 'business_suspended', payload: {} },
    ]);
  });

  it('cannot sell', async () => {
    const { sellAirtime } = await setUpSuspendedShop();

    await expect(sellAirtime()).rejects.toMatchObject(SUSPENDED);
  });

  it('cannot request balance', async () => {
    const { shop } = await setUpSuspendedShop();

    await expect(requestBalance(shop)).rejects.toMatchObject(SUSPENDED);
  });

  it('can have its balance reclaimed', async () => {
    const { distributor, shop } = await setUpSuspendedShop();
    await distributor.api.transfers.createTransfer(
      buildTransferRequest(shop, distributor, 50_000),
    );

    expect(await shop.getBalance()).toBe(0);
  });

  it('is refunded for a sale that fails', async () => {
    const { distributor, shop, sellAirtime } = await setUpBranch();
    server.provider.setMode('pending');
    await sellAirtime();
    await patchBusiness(distributor, shop, { status: 'suspended' });

    server.provider.setMode('fail');
    server.clock.advance(MINUTE_MS);
    await checkDueSales(server.context);

    expect(await shop.getBalance()).toBe(50_000);
  });

  it('sells again once reactivated', async () => {
    const { distributor, shop, sellAirtime } = await setUpSuspendedShop();
    await patchBusiness(distributor, shop, { status: 'active' });

    expect(await sellAirtime()).toMatchObject({ status: 'succeeded' });
  });
});

describe('a suspended distributor', () => {
  async function setUpSuspendedDistributor() {
    const branch = await setUpBranch();
    await patchBusiness(branch.admin, branch.distributor, {
      status: 'suspended',
    });
    return branch;
  }

  it('has shops that keep selling', async () => {
    const { sellAirtime } = await setUpSuspendedDistributor();

    expect(await sellAirtime()).toMatchObject({ status: 'succeeded' });
  });

  it.each(
    Object.entries({
      transfer: (distributor, shop) =>
        distributor.api.transfers.createTransfer(
          buildTransferRequest(distributor, shop, 1),
        ),
      reclaim: (distributor, shop) =>
        distributor.api.transfers.createTransfer(
          buildTransferRequest(shop, distributor, 1),
        ),
      approve: async (distributor, shop) =>
        distributor.api.balanceRequests.approveBalanceRequest(
          buildApprovalRequest(await requestBalance(shop)),
        ),
      'create a business': distributor =>
        distributor.api.businesses.createBusiness(buildBusinessRequest()),
      'grant credit': (distributor, shop) =>
        patchBusiness(distributor, shop, {
          credit_limit_minor: 1,
          pin: distributor.pin,
        }),
    }),
  )('cannot %s', async (_name, sendRequest) => {
    const { distributor, shop } = await setUpSuspendedDistributor();

    await expect(sendRequest(distributor, shop)).rejects.toMatchObject(
      SUSPENDED,
    );
  });
});

describe("an admin's suspension", () => {
  it.each([
    [['admin']],
    [['distributor', 'admin']],
    [['admin', 'distributor']],
  ])(
    'is not lifted by the distributor after suspensions by %j',
    async callerNames => {
      const branch = await setUpBranch();
      for (const name of callerNames) {
        await patchBusiness(branch[name], branch.shop, { status: 'suspended' });
      }

      await expect(
        patchBusiness(branch.distributor, branch.shop, { status: 'active' }),
      ).rejects.toMatchObject({ code: 'suspended_by_admin' });
    },
  );

  it('is lifted by an admin', async () => {
    const { admin, shop } = await setUpBranch();
    await patchBusiness(admin, shop, { status: 'suspended' });

    expect(
      await patchBusiness(admin, shop, { status: 'active' }),
    ).toMatchObject({ status: 'active', suspended_by: null });
  });
});

it.each(['active', 'suspended'])(
  'a pending business cannot be set to %s',
  async status => {
    const { distributor, shop } = await createDistributorWithShop(server, {
      shop: { status: 'pending_activation' },
    });

    await expect(
      patchBusiness(distributor, shop, { status }),
    ).rejects.toMatchObject({ code: 'business_not_active' });
  },
);
