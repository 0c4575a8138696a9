import { hasErrorCode } from '@ramal/core';
import type { QueryClient } from '@tanstack/react-query';
import type { Platform } from '../../platform';
import { logError } from '../../utils/logError';
import { createAppServices, type AppServices } from '../appServices';
import type { HttpClient } from '../http/httpClient';
import { PERSISTED_QUERY_KEYS } from '../queries/persistedQueryKeys';
import type { ServerClock } from '../serverClock';
import { createQueryClient } from './queryClient';
import { createQueryPersister } from './queryPersister';
import { createSessionStorage, type SessionStorage } from './sessionStorage';

const CLOCK_OFFSET_KEY = 'clockOffsetMs';

export interface Credentials {
  /** Generated on the device. Prefixes the session's storage keys. */
  id: string;
  token: string;
}

/** One sign-in. Sessions share no state, and all of it is inert once closed. */
export interface Session extends Credentials, SessionStorage {
  services: AppServices;
  queryClient: QueryClient;
  /** Aborts when the session closes. */
  signal: AbortSignal;
  /** Writes the persisted queries now. A background task awaits it before it ends. */
  saveCache(): Promise<void>;
  close(): Promise<void>;
}

export interface SessionDependencies {
  platform: Platform;
  httpClient: HttpClient;
  clock: ServerClock;
}

/** Opens a session with its stored cache loaded. Sends no request. */
export async function openSession(
  { platform, httpClient, clock }: SessionDependencies,
  { id, token }: Credentials,
  onUnauthorized: () => void,
): Promise<Session> {
  const abortController = new AbortController();
  const { signal } = abortController;
  const { textStorage, closeStorage, ...sessionStorage } = createSessionStorage(
    platform,
    id,
  );
  const { storage } = sessionStorage;
  const queryClient = createQueryClient();
  const persister = createQueryPersister(
    queryClient,
    textStorage,
    PERSISTED_QUERY_KEYS,
  );

  const services = createAppServices(async request => {
    try {
      return await httpClient.sendRequest(request, { token, signal });
    } catch (error) {
      if (hasErrorCode(error, 'unauthorized')) {
        onUnauthorized();
      }
      throw error;
    }
  });

  function saveClockOffset(): void {
    storage
      .setItem(CLOCK_OFFSET_KEY, clock.offsetMs.getValue())
      .catch(logError);
  }

  const storedOffsetMs = await storage.getItem<number>(CLOCK_OFFSET_KEY);
  if (storedOffsetMs === null) {
    saveClockOffset();
  } else {
    clock.offsetMs.setValue(storedOffsetMs);
  }
  const unsubscribeFromClock = clock.offsetMs.subscribe(saveClockOffset);
  await persister.restoreCache();

  return {
    ...sessionStorage,
    id,
    token,
    services,
    queryClient,
    signal,
    saveCache: persister.saveCache,
    async close() {
      abortController.abort();
      unsubscribeFromClock();
      await closeStorage();
      queryClient.clear();
    },
  };
}
