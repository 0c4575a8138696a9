/**
 * Sends a request that moves money at most once. The request is stored before
 * it is sent. If its outcome is then unknown, in this process or after a
 * restart, its id is resolved: the server returns the result or voids the id.
 */

import { isRefusal } from '@ramal/core';
import { logError } from '../utils/logError';
import { createStore, type ReadonlyStore } from '../utils/store';
import type { Session } from './session/session';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 15_000;

/** Stored unencrypted, so it must not contain the transaction PIN. */
interface StoredRequest {
  client_request_id: string;
}

interface InDoubtRequestOptions<Request, Result> {
  session: Pick<Session, 'storage' | 'signal'>;
  isOnline: ReadonlyStore<boolean>;
  storageKey: string;
  /** Returns the result, or null once the id is voided. Retried until it does. */
  resolveRequest(request: Request): Promise<Result | null>;
  /** The request stays stored until this completes, so it can run again after a restart. */
  onResolved(request: Request, result: Result | null): void | Promise<void>;
}

export interface InDoubtRequestStore<Request, Result> {
  /** The requests in doubt, oldest first. Excludes those still in flight. */
  requests: ReadonlyStore<readonly Request[]>;
  /** Resolves with the requests that an earlier process left in doubt. */
  restoration: Promise<readonly Request[]>;
  /**
   * Resolves with the result of `send`, or with null if the request is in
   * doubt. Rejects only if no money moved: a refusal, or a storage failure.
   */
  sendRequest(
    request: Request,
    send: () => Promise<Result>,
  ): Promise<Result | null>;
}

/**
 * The phone's HTTP stack can resend a POST by itself, and the rate limit applies before the
 * replay check, so `rate_limited` does not prove that an earlier copy moved no money.
 */
function isFinalRefusal(error: unknown): boolean {
  return isRefusal(error) && error.code !== 'rate_limited';
}

/** Create one store per session and `storageKey`. It starts resolving at once. */
export function createInDoubtRequestStore<
  Request extends StoredRequest,
  Result,
>({
  session: { storage, signal },
  isOnline,
  storageKey,
  resolveRequest,
  onResolved,
}: InDoubtRequestOptions<Request, Result>): InDoubtRequestStore<
  Request,
  Result
> {
  const storedRequests = new Map<string, Request>();
  const requests = createStore<readonly Request[]>([]);

  function saveRequests(): Promise<void> {
    return storage.setItem(storageKey, [...storedRequests.values()]);
  }

  /** A failed write is harmless: the id is resolved again after a restart. */
  async function removeRequest(request: Request): Promise<void> {
    storedRequests.delete(request.client_request_id);
    requests.setValue(requests.getValue().filter(other => other !== request));
    await saveRequests().catch(logError);
  }

  /** Resolves after `delayMs`, or earlier on reconnection or sign-out. */
  function waitForRetry(delayMs: number): Promise<void> {
    return new Promise(resolve => {
      const timer = setTimeout(stopWaiting, delayMs);
      const unsubscribe = isOnline.subscribe(() => {
        if (isOnline.getValue()) {
          stopWaiting();
        }
      });
      signal.addEventListener('abort', stopWaiting);

      function stopWaiting(): void {
        clearTimeout(timer);
        unsubscribe();
        signal.removeEventListener('abort', stopWaiting);
        resolve();
      }
    });
  }

  async function resolveWithRetries(request: Request): Promise<void> {
    let delayMs = FIRST_RETRY_DELAY_MS;
    while (!signal.aborted) {
      try {
        await onResolved(request, await resolveRequest(request));
        return await removeRequest(request);
      } catch {
        if (!signal.aborted) {
          await waitForRetry(delayMs);
          delayMs = Math.min(delayMs * 2, MAX_RETRY_DELAY_MS);
        }
      }
    }
  }

  function markInDoubt(request: Request): void {
    requests.setValue([...requests.getValue(), request]);
    resolveWithRetries(request).catch(logError);
  }

  async function restoreRequests(): Promise<readonly Request[]> {
    const restored = (await storage.getItem<Request[]>(storageKey)) ?? [];
    for (const request of restored) {
      storedRequests.set(request.client_request_id, request);
      markInDoubt(request);
    }
    return restored;
  }

  const restoration = restoreRequests();

  async function storeRequest(request: Request): Promise<void> {
    await restoration;
    storedRequests.set(request.client_request_id, request);
    try {
      await saveRequests();
    } catch (error) {
      storedRequests.delete(request.client_request_id);
      throw error;
    }
  }

  return {
    requests,
    restoration,
    async sendRequest(request, send) {
      await storeRequest(request);
      try {
        const result = await send();
        await removeRequest(request);
        return result;
      } catch (error) {
        if (isFinalRefusal(error)) {
          await removeRequest(request);
          throw error;
        }
        markInDoubt(request);
        return null;
      }
    },
  };
}
