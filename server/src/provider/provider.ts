export interface ProviderOrder {
  /** Identifies the sale at the provider. Each reference is ordered at most once. */
  reference: string;
  providerCode: string;
  /** Phone or account number; null for products that take neither. */
  target: string | null;
  /** Face value of one unit. */
  amountMinor: number;
  quantity: number;
  currency: string;
  /** The provider refuses an order that arrives at or after this time. */
  expiresAt: Date;
}

export interface DeliveredPin {
  code: string;
  serial?: string;
  /** YYYY-MM-DD */
  expires_on?: string;
  instructions?: string;
}

export const PROVIDER_FAILURE_REASONS = [
  'invalid_number',
  'operator_unavailable',
  'out_of_stock',
  'account_empty',
  'expired',
] as const;

export type ProviderFailureReason = (typeof PROVIDER_FAILURE_REASONS)[number];

export interface DeliveredOutcome {
  status: 'delivered';
  providerRef: string;
  deliveredQuantity: number;
  pins: DeliveredPin[];
}

/** The outcomes common to placing an order and checking its status. */
type CommonOutcome =
  | DeliveredOutcome
  | { status: 'failed'; reason: ProviderFailureReason }
  | { status: 'pending' }
  /** The order may have been delivered. `cause` is safe to log. */
  | { status: 'unknown'; cause: string };

export type OrderOutcome =
  | CommonOutcome
  /** No byte of the request was written, and none will be. */
  | { status: 'not_sent'; cause: string };

export type StatusOutcome =
  CommonOutcome | { status: 'not_found' } | { status: 'reversed' };

interface ProductAvailability {
  providerCode: string;
  available: boolean;
}

/** The aggregator that delivers top-ups, TV recharges and PINs. */
export interface Provider {
  /** Never rejects and never resends. */
  placeOrder(order: ProviderOrder): Promise<OrderOutcome>;
  /** Never rejects. */
  getOrderStatus(reference: string): Promise<StatusOutcome>;
  listAvailability(): Promise<ProductAvailability[]>;
  /** The network's balance with the provider, in minor units. */
  getAccountBalance(): Promise<number>;
  /** Waits for requests in flight, then closes the connections. */
  close(): Promise<void>;
}
