/** Replays 30 days of trading up to the present. */
import { addDays, getDayStart, getNetworkDay, type Product } from '@ramal/core';
import { HOUR_MS, MINUTE_MS } from '../../server/src/clock';
import { postDueCommissions } from '../../server/src/commission/postCommissions';
import type { SeededBusiness } from './seedAccounts';
import {
  pickProduct,
  recordDeposit,
  sellProduct,
  transferToShop,
} from './seedOperations';
import type { SeedServer } from './seedServer';

export const HISTORY_DAY_COUNT = 30;
const OPENING_TIME_MS = 7 * HOUR_MS;
const CLOSING_TIME_MS = 21 * HOUR_MS;
/** Above the highest face value in the catalog. */
const REFILL_THRESHOLD_MINOR = 200_000;
const REFILL_AMOUNTS = [200_000, 300_000, 500_000];
/** Above the largest refill. */
const DEPOSIT_THRESHOLD_MINOR = 4_000_000;
const DEPOSIT_AMOUNTS = [2_000_000, 3_500_000, 5_000_000];

/** Returns one day's sales in time order. */
function planSales(
  { random }: SeedServer,
  businesses: SeededBusiness[],
  dayStartMs: number,
) {
  return businesses
    .flatMap(business => {
      const saleCount = Math.round(
        business.sample.salesPerDay * (0.5 + random.nextFraction()),
      );
      return Array.from({ length: saleCount }, () => ({
        business,
        timeMs:
          dayStartMs + random.nextInteger(OPENING_TIME_MS, CLOSING_TIME_MS),
      }));
    })
    .sort((first, second) => first.timeMs - second.timeMs);
}

async function getBalance(business: SeededBusiness): Promise<number> {
  return (await business.api.wallet.getWallet()).balance_minor;
}

/** Funds the business and its distributor where they run low, so that no sale is refused. */
async function refillBalances(
  server: SeedServer,
  business: SeededBusiness,
): Promise<void> {
  const { random } = server;
  const distributor = business.parent ?? business;
  if ((await getBalance(distributor)) < DEPOSIT_THRESHOLD_MINOR) {
    await recordDeposit(server, distributor, random.pickItem(DEPOSIT_AMOUNTS));
  }
  if (
    business.parent &&
    (await getBalance(business)) < REFILL_THRESHOLD_MINOR
  ) {
    await transferToShop(
      distributor,
      business,
      random.pickItem(REFILL_AMOUNTS),
    );
  }
}

async function applyFinalState(
  { random, clock }: SeedServer,
  shop: SeededBusiness,
  products: Product[],
): Promise<void> {
  const { parent, sample } = shop;
  if (!parent || !sample.finalState) {
    return;
  }
  clock.advance(MINUTE_MS);
  const remainingMinor = random.nextInteger(10, 90) * 100;
  await transferToShop(parent, shop, remainingMinor - (await getBalance(shop)));

  if (sample.finalState === 'requesting') {
    await shop.api.balanceRequests.createBalanceRequest({
      body: {
        amount_minor: random.nextInteger(2, 10) * 10_000,
        note: `Ya consigné, comprobante ${random.nextDigits(4)}.`,
      },
    });
  } else if (sample.finalState === 'suspended') {
    await parent.api.businesses.updateBusiness({
      params: { id: shop.id },
      body: { status: 'suspended' },
    });
  } else if (sample.finalState === 'owing') {
    const costlierProducts = products.filter(
      product => product.face_value_minor === 30_000,
    );
    await sellProduct(random, shop, random.pickItem(costlierProducts));
  }
}

export async function seedHistory(
  server: SeedServer,
  businesses: SeededBusiness[],
  products: Product[],
): Promise<void> {
  const { clock, context, random } = server;
  const timeZone = context.network.time_zone;
  const endMs = Date.now() - 10 * MINUTE_MS;
  const lastDay = getNetworkDay(new Date(endMs), timeZone);

  for (let dayIndex = 0; dayIndex <= HISTORY_DAY_COUNT; dayIndex++) {
    const dayStart = getDayStart(
      addDays(lastDay, dayIndex - HISTORY_DAY_COUNT),
      timeZone,
    );
    clock.set(dayStart);
    await postDueCommissions(context);

    const sales = planSales(server, businesses, dayStart.getTime());
    for (const { business, timeMs } of sales.filter(
      sale => sale.timeMs < endMs,
    )) {
      clock.set(new Date(timeMs));
      await refillBalances(server, business);
      await sellProduct(random, business, pickProduct(random, products));
    }
  }

  clock.set(new Date(endMs));
  for (const business of businesses) {
    await applyFinalState(server, business, products);
  }
}
