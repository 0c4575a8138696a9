import type { HttpRequest } from '@ramal/core';
import type { Unsubscribe } from '../../platform';
import type { HttpClient } from './httpClient';

const PROBE_INTERVAL_MS = 3_000;

const HEALTH_REQUEST: HttpRequest = {
  method: 'GET',
  path: '/health',
  query: undefined,
  body: undefined,
  isPublic: true,
  isUpload: false,
  isDownload: false,
};

/** Polls `/health`, one request at a time. `httpClient` reports each outcome as reachability. */
export function startHealthProbe(httpClient: HttpClient): Unsubscribe {
  let isInFlight = false;
  const interval = setInterval(async () => {
    if (!isInFlight) {
      isInFlight = true;
      await Promise.allSettled([httpClient.sendRequest(HEALTH_REQUEST)]);
      isInFlight = false;
    }
  }, PROBE_INTERVAL_MS);
  return () => clearInterval(interval);
}
