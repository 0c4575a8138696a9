/**
 * Sends the app's traffic through the page's own origin. Vite proxies it to the
 * API over verified TLS, so the browser need not trust the development CA.
 */

import axios, { AxiosError, type AxiosAdapter } from 'axios';
import type { Connectivity } from '../../src/platform';
import { createStore } from '../../src/utils/store';
import { device } from './deviceState';

const PROXY_URL = `${location.origin}/api`;

const xhrAdapter = axios.getAdapter('xhr');
const hasSignal = createStore(true);

function updateSignal(): void {
  hasSignal.setValue(navigator.onLine && !device.isAirplaneMode.getValue());
}

updateSignal();
device.isAirplaneMode.subscribe(updateSignal);
window.addEventListener('online', updateSignal);
window.addEventListener('offline', updateSignal);

function assertSignal(): void {
  if (!hasSignal.getValue()) {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  }
}

export const httpAdapter: AxiosAdapter = async config => {
  assertSignal();
  const response = await xhrAdapter({ ...config, baseURL: PROXY_URL });
  assertSignal();
  return response;
};

export function openSocket(url: string): WebSocket {
  const { pathname, search } = new URL(url);
  const socket = new WebSocket(
    PROXY_URL.replace('http', 'ws') + pathname + search,
  );

  function closeWithoutSignal(): void {
    if (!hasSignal.getValue()) {
      socket.close();
    }
  }

  socket.addEventListener('close', hasSignal.subscribe(closeWithoutSignal));
  closeWithoutSignal();
  return socket;
}

export const connectivity: Connectivity = {
  subscribe(listener) {
    listener(hasSignal.getValue());
    return hasSignal.subscribe(() => listener(hasSignal.getValue()));
  },
};
