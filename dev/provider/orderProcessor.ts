import { setTimeout as sleep } from 'node:timers/promises';
import type { OrderResponse } from '../../server/src/provider/protocol';
import {
  MODE_BEHAVIORS,
  type ModeSelection,
  type ProviderMode,
  type ReplyKind,
} from './modes';
import type { OrderStore, ReceivedOrder, Settlement } from './orderStore';

export interface OrderReply {
  kind: ReplyKind;
  body: OrderResponse;
}

interface HeldOrder {
  order: ReceivedOrder;
  onSettled(): void;
}

function getSettlement(mode: ProviderMode): Settlement | null {
  const { effect } = MODE_BEHAVIORS[mode];
  return effect === 'held' || effect === 'discarded' ? null : effect;
}

/** Applies the protocol's rules, then the selected mode, to each incoming order. */
export class OrderProcessor {
  /** By product code. An unlisted product can be ordered. */
  readonly availability = new Map<string, boolean>();
  private readonly heldOrders = new Map<string, HeldOrder>();

  constructor(
    private readonly store: OrderStore,
    private readonly now: () => Date,
  ) {}

  async processOrder(
    order: ReceivedOrder,
    selection: ModeSelection,
  ): Promise<OrderReply> {
    const { reference } = order;
    if (this.store.hasOrder(reference)) {
      // Logged although refused, so that a double send shows in the delivery log.
      this.store.recordDelivery(order, order.quantity);
      return {
        kind: 'protocol',
        body: { reference, status: 'duplicate_reference' },
      };
    }

    let kind: ReplyKind = 'protocol';
    if (new Date(order.expires_at) <= this.now()) {
      this.store.settleOrder(order, 'expired');
    } else if (this.availability.get(order.product_code) === false) {
      this.store.settleOrder(order, 'operator_unavailable');
    } else {
      kind = await this.applyMode(order, selection);
    }
    return { kind, body: this.store.getStatus(reference) };
  }

  settleHeldOrder(reference: string, mode: ProviderMode): void {
    const heldOrder = this.heldOrders.get(reference);
    const settlement = getSettlement(mode);
    if (!heldOrder) {
      throw new Error(`Order ${reference} is neither pending nor stalled`);
    }
    if (!settlement) {
      throw new Error(`Mode ${mode} does not settle an order`);
    }
    this.heldOrders.delete(reference);
    this.store.settleOrder(heldOrder.order, settlement);
    heldOrder.onSettled();
  }

  /** Does nothing if `mode` neither delivers nor refuses. */
  settleHeldOrders(mode: ProviderMode): void {
    if (getSettlement(mode)) {
      for (const reference of this.heldOrders.keys()) {
        this.settleHeldOrder(reference, mode);
      }
    }
  }

  private async applyMode(
    order: ReceivedOrder,
    { mode, delayMs = 0 }: ModeSelection,
  ): Promise<ReplyKind> {
    const { effect, reply } = MODE_BEHAVIORS[mode];
    if (effect !== 'discarded') {
      this.store.recordPendingOrder(order.reference);
    }
    // Held before the delay, so that a mode change during the delay settles it.
    const heldOrderSettled = effect === 'held' ? this.holdOrder(order) : null;
    if (delayMs > 0) {
      await sleep(delayMs, undefined, { ref: false });
    }
    const settlement = getSettlement(mode);
    // A reset during the delay deletes the order.
    if (settlement && this.store.hasOrder(order.reference)) {
      this.store.settleOrder(order, settlement);
    }
    if (reply !== 'deferred') {
      return reply;
    }
    await heldOrderSettled;
    return 'protocol';
  }

  private holdOrder(order: ReceivedOrder): Promise<void> {
    return new Promise(onSettled => {
      this.heldOrders.set(order.reference, { order, onSettled });
    });
  }
}
