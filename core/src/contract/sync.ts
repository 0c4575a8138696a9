/** The protocol of GET /sync and the sync socket. See docs/sync.md. */
import { z } from 'zod';
import { accountSchema } from './account';
import { balanceRequestSchema } from './balanceRequests';
import { businessSchema } from './business';
import { productSchema } from './catalog';
import { daySchema } from './fields';
import { notificationSchema, unreadCountSchema } from './notifications';
import { defineRoutes, ROLES } from './route';
import { transactionSchema } from './transactions';
import { walletSchema } from './wallet';

export const SYNC_SOCKET_PATH = '/sync/socket';
export const SYNC_HEARTBEAT_INTERVAL_MS = 25_000;

export const SYNC_CLOSE_CODES = {
  internal_error: 1011,
  overloaded: 1013,
  invalid_request: 4400,
  unauthorized: 4401,
  replaced: 4409,
} as const;

const positionSchema = z.coerce.number<number>().int().min(0);

const syncCursorSchema = z.object({
  /** The last event of the user's business. Always 0 for an admin. */
  sequence: positionSchema,
  catalog_version: positionSchema,
  /** The network day of the wallet's `today` totals. */
  day: daySchema,
});

/** Each part advances independently. A request gets a snapshot for a part that it omits. */
const partialCursorSchema = syncCursorSchema.partial();
export type SyncCursor = z.output<typeof partialCursorSchema>;

/** `record` is the record at the time of delivery, which may be newer than the event. */
const syncEventSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.enum(['ledger_entry', 'transaction_status']),
    record: transactionSchema,
  }),
  z.object({
    type: z.enum(['product_availability', 'product_retired']),
    record: productSchema,
  }),
  z.object({ type: z.literal('business'), record: businessSchema }),
  z.object({
    type: z.literal('balance_request'),
    record: balanceRequestSchema,
  }),
  z.object({ type: z.literal('notification'), record: notificationSchema }),
]);
export type SyncEvent = z.output<typeof syncEventSchema>;

export const syncBatchSchema = z.object({
  /** The parts of the cursor that the batch covers. */
  cursor: partialCursorSchema,
  events: z.array(syncEventSchema),
  wallet: walletSchema.optional(),
  account: accountSchema.optional(),
  unread: unreadCountSchema.optional(),
  /** Streams that restart from the current state. The client reloads their lists. */
  snapshots: z.array(z.enum(['business', 'catalog', 'children'])).optional(),
  /** The request's cursor was ahead of the database, so the client's versions are invalid. */
  is_rollback: z.literal(true).optional(),
});
export type SyncBatch = z.output<typeof syncBatchSchema>;

/** The only message that a client sends on the socket. */
export const syncSubscriptionSchema = z.object({
  token: z.string(),
  cursor: partialCursorSchema.default({}),
  /** Whether a distributor receives its children's changes. */
  include_children: z.boolean().default(true),
});
export type SyncSubscription = z.output<typeof syncSubscriptionSchema>;

export const syncRoutes = defineRoutes({
  getChanges: {
    method: 'GET',
    path: '/sync',
    summary: 'Get what changed after a cursor',
    access: ROLES,
    query: partialCursorSchema,
    response: syncBatchSchema,
  },
});
