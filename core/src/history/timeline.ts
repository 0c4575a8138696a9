import type {
  Sale,
  TimelineEvent,
  Transaction,
  TransactionEntry,
} from '../contract';

const RECEIPT_REPRINT_WINDOW_MS = 24 * 60 * 60 * 1000;

function createEvent(
  type: TimelineEvent['type'],
  occurredAt: string | null,
  amountMinor: number | null = null,
): TimelineEvent {
  return { type, occurred_at: occurredAt, amount_minor: amountMinor };
}

function getOutcomeType(sale: Sale): TimelineEvent['type'] {
  if (sale.status === 'pending') {
    return 'pending';
  }
  const wasDelivered =
    sale.status === 'succeeded' || sale.failure_reason === 'reversed';
  return wasDelivered ? 'delivered' : 'failed';
}

function listRefundEvents(
  sale: Sale,
  entries: TransactionEntry[],
): TimelineEvent[] {
  const refunds = entries.filter(entry => entry.kind === 'sale_refund');
  if (refunds.length === 0 && sale.refunded_minor > 0) {
    return [createEvent('refunded', sale.settled_at, sale.refunded_minor)];
  }
  return refunds.map(refund =>
    createEvent('refunded', refund.created_at, refund.amount_minor),
  );
}

/** Lists what happened, oldest first. Without `entries`, a refund is dated at the settlement. */
export function buildTimeline(
  transaction: Transaction,
  entries: TransactionEntry[] = [],
): TimelineEvent[] {
  if (transaction.type !== 'sale') {
    return [
      createEvent('posted', transaction.created_at, transaction.amount_minor),
    ];
  }
  return [
    createEvent('charged', transaction.created_at, -transaction.charged_minor),
    createEvent(getOutcomeType(transaction), transaction.settled_at),
    ...listRefundEvents(transaction, entries),
  ];
}

/** `now` is the server's time. The 24 hours run from the sale's success, not its creation. */
export function canReprintReceipt(sale: Sale, now: Date): boolean {
  return (
    sale.status === 'succeeded' &&
    sale.settled_at !== null &&
    now.getTime() - Date.parse(sale.settled_at) < RECEIPT_REPRINT_WINDOW_MS
  );
}
