import pg from 'pg';
import { SECOND_MS } from '../clock';
import type { ServerContext } from '../context';
import { CHANGE_CHANNEL, type ChangeTopic } from './changePublisher';

export const LISTENER_APPLICATION_NAME = 'ramal-change-listener';
const RECONNECT_DELAY_MS = SECOND_MS;
const CONNECT_TIMEOUT_MS = 10 * SECOND_MS;
const KEEP_ALIVE_DELAY_MS = 30 * SECOND_MS;

interface ChangeListenerCallbacks {
  onChange(topic: ChangeTopic): void;
  /** Called after every connection. Changes published before it were not received. */
  onListening(): void;
}

export interface ChangeListener {
  close(): Promise<void>;
}

/** Receives every server's published changes on a dedicated connection, and reconnects until closed. */
export function startChangeListener(
  { settings, logger }: ServerContext,
  { onChange, onListening }: ChangeListenerCallbacks,
): ChangeListener {
  let currentClient: pg.Client | undefined;
  let reconnectTimer: NodeJS.Timeout | undefined;

  function handleFailure(client: pg.Client, error: unknown): void {
    if (client === currentClient) {
      logger.warn({ err: error }, 'Change listener disconnected');
      currentClient = undefined;
      void client.end();
      reconnectTimer = setTimeout(connectClient, RECONNECT_DELAY_MS);
    }
  }

  async function connectClient(): Promise<void> {
    const client = new pg.Client({
      ...settings.database,
      application_name: LISTENER_APPLICATION_NAME,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    });
    currentClient = client;
    client.on('error', error => handleFailure(client, error));
    client.on('notification', ({ payload }) =>
      onChange(payload as ChangeTopic),
    );
    try {
      await client.connect();
      await client.query(`LISTEN ${CHANGE_CHANNEL}`);
      onListening();
    } catch (error) {
      handleFailure(client, error);
    }
  }

  void connectClient();

  return {
    async close() {
      const client = currentClient;
      currentClient = undefined;
      clearTimeout(reconnectTimer);
      await client?.end();
    },
  };
}
