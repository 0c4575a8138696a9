import { createServer, type Server } from 'node:https';
import type { NetworkSettings } from '@ramal/core';
import type { Certificates } from '../certificates';
import { DEV_PROVIDER_API_KEY } from '../environment';
import { Inbox } from '../inbox';
import { listenOnLoopback, type LoopbackServer } from '../loopback';
import type { ModeChooser, ModeSelection, ProviderMode } from './modes';
import { OrderProcessor } from './orderProcessor';
import {
  OrderStore,
  type Delivery,
  type PastDelivery,
  type ReceivedOrder,
} from './orderStore';
import { createRequestHandler } from './requestHandler';
import { formatStatement } from './statement';

interface FakeProviderOptions {
  certificates: Certificates;
  apiKey?: string;
  /** Ephemeral by default. */
  port?: number;
  /** Decides whether an order has expired, so it must agree with the server's clock. */
  now?: () => Date;
  /** Listed as available from the start, which gives each a switch in the dev console. */
  productCodes?: string[];
  chooseMode?: ModeChooser;
}

export interface FakeProvider extends LoopbackServer {
  apiKey: string;
  /** Every order received, whatever its outcome, oldest first. */
  orders: readonly ReceivedOrder[];
  /** Oldest first. A reused reference is logged again. */
  deliveries: readonly Delivery[];
  getMode(): Required<ModeSelection>;
  /** Also settles the pending and stalled orders, if `mode` delivers or refuses. */
  setMode(mode: ProviderMode, delayMs?: number): void;
  /** While set, the chooser selects each order's mode in place of `setMode`. */
  setModeChooser(chooseMode: ModeChooser | null): void;
  /** Resolves with the oldest received order that no earlier call returned. */
  waitForOrder(): Promise<ReceivedOrder>;
  /** Settles one pending or stalled order as `mode` would. */
  settleOrder(reference: string, mode: ProviderMode): void;
  reverseOrder(reference: string): void;
  /** Does not add to `deliveries`. */
  restoreDelivery(delivery: PastDelivery): void;
  /** The current network day's deliveries, as the CSV that the back office reconciles. */
  getStatement(network: NetworkSettings): string;
  /** While true, order status, product and account requests get HTTP 503. */
  setStatusOutage(hasOutage: boolean): void;
  listProducts(): { product_code: string; available: boolean }[];
  setAvailability(productCode: string, available: boolean): void;
  getBalance(): number;
  setBalance(balanceMinor: number): void;
  /** Deletes all orders and restores every switch to its default. */
  reset(): void;
}

const DEFAULT_SELECTION: Required<ModeSelection> = {
  mode: 'succeed',
  delayMs: 0,
};
const KEEP_ALIVE_TIMEOUT_MS = 60_000;

function closeServer(server: Server): Promise<void> {
  return new Promise(resolve => {
    server.close(() => resolve());
    server.closeAllConnections();
    // closeAllConnections skips connections that are still in their TLS handshake.
    server.on('secureConnection', socket => socket.destroy());
  });
}

/** An HTTPS server for docs/provider-protocol.md with switchable faults. */
export async function startFakeProvider(
  options: FakeProviderOptions,
): Promise<FakeProvider> {
  const {
    certificates,
    apiKey = DEV_PROVIDER_API_KEY,
    now = () => new Date(),
  } = options;
  const store = new OrderStore(now);
  const processor = new OrderProcessor(store, now);
  const { availability } = processor;
  const receivedOrders = new Inbox<ReceivedOrder>();
  let selection = DEFAULT_SELECTION;
  let chooseMode = options.chooseMode ?? null;
  let hasStatusOutage = false;
  options.productCodes?.forEach(code => availability.set(code, true));

  function listProducts() {
    return Array.from(availability, ([product_code, available]) => ({
      product_code,
      available,
    }));
  }

  function getBalance(): number {
    return selection.mode === 'account_empty' ? 0 : store.balanceMinor;
  }

  const server = createServer(
    {
      cert: certificates.cert,
      key: certificates.key,
      keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
    },
    createRequestHandler({
      apiKey,
      receiveOrder(order) {
        receivedOrders.addItem(order);
        return processor.processOrder(order, chooseMode?.(order) ?? selection);
      },
      getOrderStatus: reference => store.getStatus(reference),
      listProducts,
      getBalance,
      hasStatusOutage: () => hasStatusOutage,
    }),
  );
  const port = await listenOnLoopback(server, options.port);

  return {
    port,
    url: `https://localhost:${port}`,
    apiKey,
    orders: receivedOrders.items,
    deliveries: store.deliveries,
    getMode: () => selection,
    setMode(mode, delayMs = 0) {
      selection = { mode, delayMs };
      processor.settleHeldOrders(mode);
    },
    setModeChooser(chooser) {
      chooseMode = chooser;
    },
    waitForOrder: () => receivedOrders.waitForItem('order', () => true),
    settleOrder: (reference, mode) =>
      processor.settleHeldOrder(reference, mode),
    reverseOrder: reference => store.reverseOrder(reference),
    restoreDelivery: delivery => store.restoreDelivery(delivery),
    getStatement: network => formatStatement(store, network, now()),
    setStatusOutage(hasOutage) {
      hasStatusOutage = hasOutage;
    },
    listProducts,
    setAvailability(productCode, available) {
      availability.set(productCode, available);
    },
    getBalance,
    setBalance(balanceMinor) {
      store.balanceMinor = balanceMinor;
    },
    reset() {
      // Responds to the stalled requests, which would otherwise stay open.
      processor.settleHeldOrders('fail');
      store.reset();
      receivedOrders.clear();
      availability.forEach((_available, code) => availability.set(code, true));
      selection = DEFAULT_SELECTION;
      chooseMode = null;
      hasStatusOutage = false;
    },
    close: () => closeServer(server),
  };
}
