/** The app's own runtime and sync engine on Node, with in-memory adapters handed in. */
import { randomUUID } from 'node:crypto';
import { Agent } from 'node:https';
import axios from 'axios';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import type { LocalNotification } from '../../src/platform';
import { createSocketPushChannel } from '../../src/platform/socketPushChannel';
import { getRuntime, registerBackgroundTasks } from '../../src/services';
import { ACCOUNT_QUERY_KEY } from '../../src/services/queries/account';
import { getRequestListKey } from '../../src/services/queries/balanceRequests';
import { CATALOG_QUERY_KEY } from '../../src/services/queries/catalog';
import {
  listCachedNotifications,
  UNREAD_COUNT_QUERY_KEY,
} from '../../src/services/queries/notifications';
import { getSyncCursor } from '../../src/services/queries/syncCursor';
import { getTransactionListQuery } from '../../src/services/queries/transactions';
import { WALLET_QUERY_KEY } from '../../src/services/queries/wallet';

function createMemoryStorage(items = new Map<string, string>()) {
  return {
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => items.set(key, value),
    removeItem: async (key: string) => items.delete(key),
    clear: async () => items.clear(),
  };
}

/** What the screens would show from the session's cache. */
export function readCachedState({ queryClient, services }) {
  const transactionsKey = getTransactionListQuery(services).queryKey;
  return {
    cursor: getSyncCursor(queryClient),
    status: queryClient.getQueryData(ACCOUNT_QUERY_KEY)?.business.status,
    wallet: queryClient.getQueryData(WALLET_QUERY_KEY),
    products: queryClient.getQueryData(CATALOG_QUERY_KEY)?.products,
    transactions: queryClient.getQueryData(transactionsKey)?.pages[0].items,
    sentRequests: queryClient.getQueryData(getRequestListKey('sent'))?.pages[0]
      .items,
    notifications: listCachedNotifications(queryClient),
    unreadCount: queryClient.getQueryData(UNREAD_COUNT_QUERY_KEY)?.count,
  };
}

/** A signed-in phone. Each request and each socket goes to the server that `chooseUrl` returns. */
export function createNodePhone(
  token: string,
  ca: string,
  chooseUrl: () => string,
) {
  const httpsAgent = new Agent({ ca, keepAlive: true });
  const credentials = JSON.stringify({ id: randomUUID(), token });
  const secureStore = createMemoryStorage(new Map([['session', credentials]]));
  const phone = {
    storage: createMemoryStorage(),
    notifications: [] as LocalNotification[],
    sockets: [] as WebSocket[],
    /** Requests to these paths fail as they do without a signal. */
    failingPaths: [] as string[],
    startProcess,
  };
  let stopProcess = async () => {};

  function openSocket(url: string) {
    const socket = new WebSocket(chooseUrl() + new URL(url).pathname, { ca });
    // Unlike a phone's WebSocket, `ws` throws an error event that has no listener.
    socket.on('error', () => {});
    phone.sockets.push(socket);
    return socket;
  }

  async function sendRequest(config) {
    if (phone.failingPaths.includes(config.url)) {
      throw new Error('Network Error');
    }
    return axios.getAdapter('http')({
      ...config,
      baseURL: chooseUrl(),
      httpsAgent,
      proxy: false,
    });
  }

  /** Ends the previous process without a save, and starts one that shares only its storage. */
  async function startProcess() {
    await stopProcess();
    const apiUrl = 'https://api.ramal.test';
    const backgroundRefresh = {
      isStopped: false,
      runTask: async () => {},
      registerTask: task => (backgroundRefresh.runTask = task),
      stop: async () => (backgroundRefresh.isStopped = true),
    };
    const platform = {
      apiUrl,
      deviceLocale: 'en-US',
      storage: phone.storage,
      secureStore,
      httpAdapter: sendRequest,
      connectivity: { subscribe: () => () => {} },
      pushChannel: createSocketPushChannel({
        apiUrl,
        openSocket,
        getPermission: async () => 'granted',
      }),
      notifier: {
        showNotification: async item => phone.notifications.push(item),
        async cancelNotification(id) {
          phone.notifications = phone.notifications.filter(
            item => item.id !== id,
          );
        },
        cancelAllNotifications: async () => phone.notifications.splice(0),
      },
      backgroundRefresh,
      foregroundService: null,
    };
    registerBackgroundTasks(platform);
    const runtime = getRuntime(platform);
    const session = await runtime.sessionManager.loadSession();
    stopProcess = async () => session?.close();
    return { runtime, session, backgroundRefresh };
  }

  onTestFinished(async () => {
    await stopProcess();
    httpsAgent.destroy();
  });
  return phone;
}
