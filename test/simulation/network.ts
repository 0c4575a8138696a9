/** The businesses and products of a run. They are few, so that requests contend for wallets. */
import type { createFixtures } from '../support/fixtures';
import { PIN_PRODUCT, TV_PRODUCT } from '../support/fixtures';

const SHOPS_PER_DISTRIBUTOR = 4;

export interface Actor {
  userId: string;
  pin: string;
  token: string;
}

interface BusinessActor extends Actor {
  businessId: string;
}

export interface ChildActor extends BusinessActor {
  parent: BusinessActor;
}

export async function createNetwork(
  fixtures: ReturnType<typeof createFixtures>,
) {
  const funding = { balance_minor: 3_000_000, credit_allowance_minor: 250_000 };
  const firstDistributor = await fixtures.createDistributor(funding);
  const secondDistributor = await fixtures.createDistributor(funding);
  const subDistributor: ChildActor = {
    ...(await fixtures.createDistributor({
      ...funding,
      parent_business_id: firstDistributor.businessId,
    })),
    parent: firstDistributor,
  };
  const distributors: BusinessActor[] = [
    firstDistributor,
    secondDistributor,
    subDistributor,
  ];

  const shops: ChildActor[] = [];
  for (const parent of distributors) {
    for (let index = 0; index < SHOPS_PER_DISTRIBUTOR; index++) {
      const shop = await fixtures.createShop({
        parent_business_id: parent.businessId,
        balance_minor: 200_000,
        credit_limit_minor: index * 20_000,
      });
      shops.push({ ...shop, parent });
    }
  }

  const admin: Actor = await fixtures.createAdmin();
  return {
    admin,
    distributors,
    shops,
    children: [subDistributor, ...shops],
    businesses: [...distributors, ...shops],
    // Uneven rates, so that discounts and commissions have fractions to floor.
    products: [
      await fixtures.createProduct({ discount_bps: 537, commission_bps: 113 }),
      await fixtures.createProduct({ discount_bps: 0, commission_bps: 0 }),
      await fixtures.createProduct({
        ...TV_PRODUCT,
        discount_bps: null,
        unit_cost_minor: 28_751,
        commission_bps: 50,
      }),
      await fixtures.createProduct({
        ...PIN_PRODUCT,
        face_value_minor: 9_999,
        commission_bps: 77,
      }),
    ],
  };
}

export type Network = Awaited<ReturnType<typeof createNetwork>>;
