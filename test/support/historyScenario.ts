/** A shop whose History a test fills through the real API. */
import type {
  CreateSaleBody,
  Transaction,
  TransactionFilters,
} from '@ramal/core';
import type { ApiClient } from '../../dev/apiClient';
import type { ProviderMode } from '../../dev/provider/modes';
import { MINUTE_MS } from '../../server/src/clock';
import { checkDueSales } from '../../server/src/sales/statusChecks';
import { buildSaleRequest, PIN_PRODUCT, TV_PRODUCT } from './fixtures';
import { transferToShop } from './networkFixtures';
import type { TestServer } from './testServer';

interface SaleOptions extends Partial<CreateSaleBody> {
  product?: 'airtime' | 'tv' | 'pins';
  mode?: ProviderMode;
}

/** The shop starts with one transaction: a transfer of `balanceMinor`, unless that is 0. */
export async function createHistoryScenario(
  server: TestServer,
  balanceMinor = 500_000,
) {
  const distributor = await server.createDistributor({
    balance_minor: balanceMinor + 10_000_000,
  });
  const shop = await server.createShop({
    parent_business_id: distributor.businessId,
  });
  const products = {
    airtime: await server.createProduct(),
    tv: await server.createProduct(TV_PRODUCT),
    pins: await server.createProduct(PIN_PRODUCT),
  };

  function createSale({
    product = 'airtime',
    mode = 'succeed',
    ...fields
  }: SaleOptions = {}) {
    // Unlike setMode, a chooser leaves earlier pending orders pending.
    server.provider.setModeChooser(() => ({ mode }));
    return shop.api.sales.createSale(
      buildSaleRequest(products[product], fields),
    );
  }

  /** Settles a pending sale at the next status check, `delayMs` from now. */
  async function settleSale(
    sale: { reference: string },
    mode: ProviderMode,
    delayMs = MINUTE_MS,
  ) {
    server.provider.settleOrder(sale.reference, mode);
    server.clock.advance(delayMs);
    await checkDueSales(server.context);
  }

  const createTransfer = (amountMinor: number, note?: string) =>
    transferToShop(distributor, shop, amountMinor, note);

  if (balanceMinor > 0) {
    await createTransfer(balanceMinor);
  }
  return {
    distributor,
    shop,
    products,
    createSale,
    settleSale,
    createTransfer,
  };
}

/** Follows `next_cursor` to the last page. */
export async function listAllTransactions(
  { api }: { api: ApiClient },
  query: TransactionFilters & { limit?: number } = {},
): Promise<Transaction[]> {
  const transactions: Transaction[] = [];
  let cursor: string | undefined;
  do {
    const page = await api.transactions.listTransactions({
      query: { ...query, cursor },
    });
    transactions.push(...page.items);
    cursor = page.next_cursor ?? undefined;
  } while (cursor);
  return transactions;
}
