import { addYears } from 'date-fns/addYears';
import { z } from 'zod';
import type { OrderResponse } from '../../server/src/provider/protocol';
import type {
  DeliveredPin,
  ProviderFailureReason,
} from '../../server/src/provider/provider';
import { createRandomDigits } from '../../server/src/security/randomDigits';

export const receivedOrderSchema = z.object({
  reference: z.string().min(1),
  product_code: z.string().min(1),
  target: z.string().nullable(),
  amount_minor: z.int().positive(),
  quantity: z.int().min(1).max(5),
  currency: z.string().length(3),
  expires_at: z.iso.datetime(),
});

export type ReceivedOrder = z.infer<typeof receivedOrderSchema>;

export type Settlement =
  'delivered' | 'partly_delivered' | ProviderFailureReason;

export interface Delivery extends ReceivedOrder {
  provider_ref: string;
  delivered_quantity: number;
  delivered_at: Date;
  pins: DeliveredPin[];
}

/** A delivery made before the fake started. It has a status and a statement line, but no PINs. */
export type PastDelivery = Pick<
  Delivery,
  | 'reference'
  | 'provider_ref'
  | 'amount_minor'
  | 'delivered_quantity'
  | 'delivered_at'
>;

const INITIAL_BALANCE_MINOR = 850_000_000;

function generatePin(now: Date): DeliveredPin {
  return {
    code: Array.from({ length: 4 }, () => createRandomDigits(4)).join('-'),
    serial: createRandomDigits(10),
    expires_on: addYears(now, 1).toISOString().slice(0, 10),
    instructions: 'Ingresa a tu cuenta y elige "Canjear código".',
  };
}

/** The fake provider's records: each order's status, the delivery log and the account balance. */
export class OrderStore {
  readonly deliveries: Delivery[] = [];
  readonly pastDeliveries: PastDelivery[] = [];
  /** Falls with each delivery but never refuses one, so load tests cannot exhaust it. */
  balanceMinor = INITIAL_BALANCE_MINOR;
  private readonly statuses = new Map<string, OrderResponse>();

  constructor(private readonly now: () => Date) {}

  hasOrder(reference: string): boolean {
    return this.statuses.has(reference);
  }

  getStatus(reference: string): OrderResponse {
    return this.statuses.get(reference) ?? { reference, status: 'not_found' };
  }

  recordPendingOrder(reference: string): void {
    this.statuses.set(reference, { reference, status: 'pending' });
  }

  settleOrder(order: ReceivedOrder, settlement: Settlement): void {
    const { reference, quantity } = order;
    if (settlement !== 'delivered' && settlement !== 'partly_delivered') {
      this.statuses.set(reference, {
        reference,
        status: 'failed',
        reason: settlement,
      });
      return;
    }
    const { provider_ref, delivered_quantity, pins } = this.recordDelivery(
      order,
      settlement === 'delivered' ? quantity : Math.ceil(quantity / 2),
    );
    this.statuses.set(reference, {
      reference,
      status: 'delivered',
      provider_ref,
      delivered_quantity,
      pins,
    });
  }

  /** An order without a target is delivered as PINs. */
  recordDelivery(order: ReceivedOrder, quantity: number): Delivery {
    const now = this.now();
    const pinCount = order.target === null ? quantity : 0;
    const delivery = {
      ...order,
      provider_ref: `P${createRandomDigits(12)}`,
      delivered_quantity: quantity,
      delivered_at: now,
      pins: Array.from({ length: pinCount }, () => generatePin(now)),
    };
    this.deliveries.push(delivery);
    this.balanceMinor -= order.amount_minor * quantity;
    return delivery;
  }

  restoreDelivery(delivery: PastDelivery): void {
    const { reference, provider_ref, delivered_quantity } = delivery;
    this.statuses.set(reference, {
      reference,
      status: 'delivered',
      provider_ref,
      delivered_quantity,
      pins: [],
    });
    this.pastDeliveries.push(delivery);
  }

  /** Refunds the account and leaves the delivery in the log. */
  reverseOrder(reference: string): void {
    const delivery = this.deliveries.find(
      entry => entry.reference === reference,
    );
    if (!delivery || this.getStatus(reference).status !== 'delivered') {
      throw new Error(`Order ${reference} is not in the delivered status`);
    }
    this.statuses.set(reference, { reference, status: 'reversed' });
    this.balanceMinor += delivery.amount_minor * delivery.delivered_quantity;
  }

  reset(): void {
    this.statuses.clear();
    this.deliveries.length = 0;
    this.pastDeliveries.length = 0;
    this.balanceMinor = INITIAL_BALANCE_MINOR;
  }
}
