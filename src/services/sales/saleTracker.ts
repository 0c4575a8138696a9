/** Sends this phone's sales and follows each one to its outcome, across restarts. */

import { saleSchema, type Sale } from '@ramal/core';
import type { Unsubscribe } from '../../platform';
import { logError } from '../../utils/logError';
import { memoizeByKey } from '../../utils/memoizeByKey';
import { createStore, type ReadonlyStore } from '../../utils/store';
import { createInDoubtRequestStore } from '../inDoubtRequests';
import { cacheTransaction } from '../queries/transactions';
import { cacheSaleBalance, WALLET_QUERY_KEY } from '../queries/wallet';
import type { Session } from '../session/session';
import { getPinCodeStore } from './pinCodeStore';
import {
  hasPinCodes,
  isRecordedSale,
  isSettled,
  type SaleAttempt,
  type SaleOrder,
} from './saleOrder';

const STORAGE_KEY = 'trackedSales';

/** Older sales are dropped once their outcome has been seen. */
const RECENT_SALE_COUNT = 30;
const MAX_SALE_COUNT = 200;

export interface TrackedSale {
  attempt: SaleAttempt;
  /** Whether the seller has seen the final outcome. */
  isOutcomeSeen: boolean;
}

export interface SaleTracker {
  /** Most recently changed first. */
  sales: ReadonlyStore<readonly TrackedSale[]>;
  /** Counts the orders sent since the app started, without refused ones. */
  submissionCount: ReadonlyStore<number>;
  /** The latest order that stopped being in doubt while it was not watched. */
  lastResolvedSale: ReadonlyStore<SaleAttempt | null>;
  /** Resolves with the orders that an earlier process left in doubt. */
  restoration: Promise<readonly SaleOrder[]>;
  /** Resolves once `order` has a response or is in doubt. Rejects only if nothing was charged. */
  submitSale(order: SaleOrder): Promise<void>;
  /** Applies a newer copy of a tracked sale. Other sales are ignored. */
  applySale(sale: Sale): Promise<void>;
  findSale(clientRequestId: string): TrackedSale | undefined;
  /** Marks the sale as on screen. A submitted sale is watched until its result screen unsubscribes. */
  watchSale(clientRequestId: string): Unsubscribe;
  markOutcomeSeen(clientRequestId: string): void;
}

function isNewerAttempt(candidate: SaleAttempt, current: SaleAttempt): boolean {
  if (isRecordedSale(current)) {
    return isRecordedSale(candidate) && candidate.version > current.version;
  }
  return current.status === 'in_doubt' && candidate.status !== 'in_doubt';
}

function createSaleTracker(
  session: Session,
  isOnline: ReadonlyStore<boolean>,
): SaleTracker {
  const { services, queryClient, storage } = session;
  const sales = createStore<readonly TrackedSale[]>([]);
  const submissionCount = createStore(0);
  const lastResolvedSale = createStore<SaleAttempt | null>(null);
  const watchedRequestIds = new Set<string>();
  const salesRestoration = storage
    .getItem<TrackedSale[]>(STORAGE_KEY)
    .then(stored => sales.setValue(stored ?? []), logError);

  function findSale(clientRequestId: string): TrackedSale | undefined {
    return sales
      .getValue()
      .find(({ attempt }) => attempt.client_request_id === clientRequestId);
  }

  function listOtherSales(clientRequestId: string): TrackedSale[] {
    return sales
      .getValue()
      .filter(({ attempt }) => attempt.client_request_id !== clientRequestId);
  }

  /** Orders in doubt are left out, because the request store persists them. */
  function saveSales(): Promise<void> {
    const storedSales = sales
      .getValue()
      .filter(({ attempt }) => attempt.status !== 'in_doubt');
    return storage.setItem(STORAGE_KEY, storedSales).catch(logError);
  }

  /** Returns false if the tracked copy is at least as new as `attempt`. */
  function trackAttempt(attempt: SaleAttempt): boolean {
    const current = findSale(attempt.client_request_id);
    if (current && !isNewerAttempt(attempt, current.attempt)) {
      return false;
    }
    const retained = listOtherSales(attempt.client_request_id).filter(
      (sale, index) =>
        index < (sale.isOutcomeSeen ? RECENT_SALE_COUNT : MAX_SALE_COUNT),
    );
    sales.setValue([{ attempt, isOutcomeSeen: false }, ...retained]);
    return true;
  }

  /** Never rejects: a failed call is repeated on reconnection, or when the seller opens a code. */
  async function prefetchLatestCodes(): Promise<void> {
    const sale = sales
      .getValue()
      .map(({ attempt }) => attempt)
      .filter(isRecordedSale)
      .find(hasPinCodes);
    if (sale && isOnline.getValue()) {
      await Promise.allSettled([getPinCodeStore(session).storeCodes(sale.id)]);
    }
  }

  async function recordSale(sale: Sale): Promise<Sale> {
    if (trackAttempt(sale)) {
      cacheSaleBalance(queryClient, sale);
      cacheTransaction(queryClient, sale);
      if (sale.refunded_minor > 0) {
        // Other entries may lie between the debit and the refund.
        void queryClient.invalidateQueries({ queryKey: WALLET_QUERY_KEY });
      }
      void prefetchLatestCodes();
      await saveSales();
    }
    return sale;
  }

  const requestStore = createInDoubtRequestStore<SaleOrder, Sale>({
    session,
    isOnline,
    storageKey: 'inDoubtSales',
    async resolveRequest({ client_request_id }) {
      const { sale } = await services.sales.resolveSale({
        body: { client_request_id },
      });
      return saleSchema.nullable().parse(sale);
    },
    async onResolved(order, sale) {
      await salesRestoration;
      if (sale) {
        await recordSale(sale);
      } else if (trackAttempt({ ...order, status: 'voided' })) {
        await saveSales();
      }
      if (!watchedRequestIds.has(order.client_request_id)) {
        lastResolvedSale.setValue(sale ?? { ...order, status: 'voided' });
      }
    },
  });

  async function sendOrder(order: SaleOrder): Promise<Sale> {
    const { client_request_id, product_id, target, amount_minor, quantity } =
      order;
    const response = await services.sales.createSale({
      body: {
        client_request_id,
        product_id,
        target,
        amount_minor,
        quantity,
        expected_charged_minor: order.charged_minor,
      },
    });
    // Parsed, so that a malformed response leaves the order in doubt.
    return recordSale(saleSchema.parse(response));
  }

  async function restoreSales(): Promise<readonly SaleOrder[]> {
    const [orders] = await Promise.all([
      requestStore.restoration,
      salesRestoration,
    ]);
    orders.forEach(order => trackAttempt({ ...order, status: 'in_doubt' }));
    void prefetchLatestCodes();
    return orders;
  }

  const restoration = restoreSales();
  session.signal.addEventListener(
    'abort',
    isOnline.subscribe(prefetchLatestCodes),
  );

  return {
    sales,
    submissionCount,
    lastResolvedSale,
    restoration,
    findSale,
    async submitSale(order) {
      await restoration;
      watchedRequestIds.add(order.client_request_id);
      trackAttempt({ ...order, status: 'in_doubt' });
      try {
        await requestStore.sendRequest(order, () => sendOrder(order));
        submissionCount.setValue(submissionCount.getValue() + 1);
      } catch (error) {
        sales.setValue(listOtherSales(order.client_request_id));
        throw error;
      }
    },
    async applySale(sale) {
      await restoration;
      if (findSale(sale.client_request_id)) {
        await recordSale(sale);
        // Awaited here, so that a background task does not end before the codes are stored.
        await prefetchLatestCodes();
      }
    },
    watchSale(clientRequestId) {
      watchedRequestIds.add(clientRequestId);
      return () => watchedRequestIds.delete(clientRequestId);
    },
    markOutcomeSeen(clientRequestId) {
      const current = findSale(clientRequestId);
      if (current && isSettled(current.attempt) && !current.isOutcomeSeen) {
        sales.setValue(
          sales
            .getValue()
            .map(sale =>
              sale === current ? { ...sale, isOutcomeSeen: true } : sale,
            ),
        );
        void saveSales();
      }
    },
  };
}

export const getSaleTracker = memoizeByKey(createSaleTracker);
