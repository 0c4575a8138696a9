import { SYNC_CLOSE_CODES } from '@ramal/core';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import {
  openSyncSocket,
  subscribeToSync,
} from '../../../test/support/syncSocket';
import { DAY_MS } from '../clock';
import { LISTENER_APPLICATION_NAME } from './changeListener';
import {
  MAX_BUFFERED_BYTES,
  MAX_CONNECTIONS_PER_SESSION,
  MAX_MESSAGE_BYTES,
} from './limits';
import { sendMessage } from './subscriber';

const ABNORMAL_CLOSURE = 1006;
const MESSAGE_TOO_BIG = 1009;

const server = setUpTestServer();

async function connectShop() {
  const shop = await server.createShop();
  return { ...shop, ...(await subscribeToSync(server, shop)) };
}

describe('delivery', () => {
  it('delivers a change committed on another server', async () => {
    const other = await server.startInstance();
    onTestFinished(other.close);
    const shop = await server.createShop();
    const connection = await subscribeToSync({ ...server, ...other }, shop);
    await server.depositBalance(shop.businessId, 30_000);
    expect(await connection.waitForBatch(batch => batch.wallet)).toMatchObject({
      events: [{ type: 'ledger_entry', record: { amount_minor: 30_000 } }],
      wallet: { balance_minor: 30_000 },
    });
  });

  it('resumes from the cursor', async () => {
    const shop = await server.createShop({ balance_minor: 1_000 });
    const { cursor } = await shop.api.sync.getChanges({ query: {} });
    await server.depositBalance(shop.businessId, 2_000);
    const connection = await subscribeToSync(server, shop, { cursor });
    const { events } = await connection.waitForBatch(batch => batch.wallet);
    expect(events).toMatchObject([{ record: { amount_minor: 2_000 } }]);
  });

  it('broadcasts an outage with its notice and the unread count', async () => {
    const product = await server.createProduct({ operator_name: 'Tigo' });
    const shop = await connectShop();
    await server.updateProduct(product.id, { availability_override: false });
    await shop.waitForBatch(batch => batch.unread?.count === 1);
    expect(shop.listEvents()).toMatchObject([
      { type: 'product_availability', record: { available: false } },
      { type: 'notification', record: { type: 'operator_unavailable' } },
    ]);
  });

  it("sends a distributor its own children's changes only", async () => {
    const distributor = await server.createDistributor();
    const child = await server.createShop({
      parent_business_id: distributor.businessId,
    });
    const unrelatedShop = await server.createShop();
    const connection = await subscribeToSync(server, distributor);
    await server.depositBalance(unrelatedShop.businessId, 1_000);
    await server.depositBalance(child.businessId, 2_000);
    await connection.waitForBatch(({ events }) =>
      events.some(
        event =>
          event.type === 'business' && event.record.balance_minor === 2_000,
      ),
    );
    const recordIds = connection.listEvents().map(event => event.record.id);
    expect(new Set(recordIds)).toEqual(new Set([child.businessId]));
  });

  it('finds a change by polling when its NOTIFY is lost', async () => {
    const shop = await connectShop();
    await server.depositBalance(shop.businessId, 1_000);
    await shop.waitForBatch(batch => batch.wallet);
    const publish = vi.spyOn(server.context.changes, 'publish');
    publish.mockReturnValueOnce();
    onTestFinished(() => publish.mockRestore());
    await server.depositBalance(shop.businessId, 1_000);
    await server.syncHub.pollChanges();
    const { wallet } = await shop.waitForBatch(
      batch => batch.cursor.sequence === 2,
    );
    expect(wallet?.balance_minor).toBe(2_000);
  });

  it('listens again after its database connection is terminated', async () => {
    await connectShop();
    async function findListenerPid(excludedPid = 0) {
      const { rows } = await sql<{ pid: number }>`
        SELECT pid FROM pg_stat_activity
        WHERE datname = current_database() AND application_name = ${LISTENER_APPLICATION_NAME}
          AND query LIKE 'LISTEN%' AND pid <> ${excludedPid}`.execute(
        server.db,
      );
      return rows[0]?.pid;
    }
    const pid = await vi.waitUntil(findListenerPid, 10_000);
    await sql`SELECT pg_terminate_backend(${pid})`.execute(server.db);
    await expect
      .poll(() => findListenerPid(pid), { timeout: 10_000 })
      .toBeDefined();
  });

  it('sends the wallet at midnight', async () => {
    const shop = await connectShop();
    server.clock.set('2027-03-11T05:00:00.000Z');
    await server.syncHub.pollChanges();
    const { wallet } = await shop.waitForBatch(batch => batch.wallet);
    expect(wallet?.today.day).toBe('2027-03-11');
  });
});

describe('sessions', () => {
  it('rejects an unknown token without sending data', async () => {
    const { socket, closeCode, batches } = await openSyncSocket(server);
    socket.send(JSON.stringify({ token: 'unknown' }));
    expect(await closeCode).toBe(SYNC_CLOSE_CODES.unauthorized);
    expect(batches).toEqual([]);
  });

  it('closes on sign-out', async () => {
    const shop = await connectShop();
    await shop.api.auth.signOut();
    expect(await shop.closeCode).toBe(SYNC_CLOSE_CODES.unauthorized);
  });

  it('closes when the session expires', async () => {
    const shop = await connectShop();
    server.clock.advance(31 * DAY_MS);
    await server.syncHub.sendHeartbeats();
    expect(await shop.closeCode).toBe(SYNC_CLOSE_CODES.unauthorized);
  });

  it("closes a session's oldest connection over the limit", async () => {
    const shop = await connectShop();
    for (let index = 0; index < MAX_CONNECTIONS_PER_SESSION; index++) {
      await subscribeToSync(server, shop);
    }
    expect(await shop.closeCode).toBe(SYNC_CLOSE_CODES.replaced);
  });
});

describe('limits', () => {
  it('rejects a malformed subscription', async () => {
    const { socket, closeCode } = await openSyncSocket(server);
    socket.send('{');
    expect(await closeCode).toBe(SYNC_CLOSE_CODES.invalid_request);
  });

  it('rejects an oversized message', async () => {
    const { socket, closeCode } = await openSyncSocket(server);
    socket.send('x'.repeat(MAX_MESSAGE_BYTES + 1));
    expect(await closeCode).toBe(MESSAGE_TOO_BIG);
  });

  it('sends an empty batch as a heartbeat', async () => {
    const shop = await connectShop();
    shop.batches.length = 0;
    await server.syncHub.sendHeartbeats();
    expect(await shop.waitForBatch(Boolean)).toEqual({
      cursor: {},
      events: [],
    });
  });

  it('drops a client that does not respond to pings', async () => {
    const shop = await server.createShop();
    const connection = await subscribeToSync(
      server,
      shop,
      {},
      { autoPong: false },
    );
    connection.socket.once('ping', server.syncHub.sendHeartbeats);
    await server.syncHub.sendHeartbeats();
    expect(await connection.closeCode).toBe(ABNORMAL_CLOSURE);
  });

  it('drops a client that stops reading instead of buffering for it', async () => {
    const addSubscriber = vi.spyOn(server.syncHub, 'addSubscriber');
    onTestFinished(() => addSubscriber.mockRestore());
    const shop = await connectShop();
    const [subscriber] = await vi.waitUntil(() => addSubscriber.mock.lastCall);
    const message = Buffer.from('{}'.padEnd(MAX_BUFFERED_BYTES));
    shop.socket.pause();
    for (let index = 0; index < 1_000; index++) {
      sendMessage(subscriber, message);
    }
    expect(subscriber.socket.readyState).not.toBe(subscriber.socket.OPEN);
    expect(subscriber.socket.bufferedAmount).toBeLessThan(3 * message.length);
  });
});
