import { Agent } from 'node:https';
import type { ProxyOptions } from 'vite';

export interface ApiProxyOptions {
  apiUrl: string;
  /** The only certificate authority to trust, in PEM. */
  ca: string;
}

/** Vite's `proxy` option: forwards HTTP and WebSocket under `/api` to the API over verified TLS. */
export function createApiProxy({
  apiUrl,
  ca,
}: ApiProxyOptions): Record<string, ProxyOptions> {
  return {
    '/api/': {
      target: apiUrl,
      agent: new Agent({ ca, keepAlive: true }),
      secure: true,
      changeOrigin: true,
      ws: true,
      rewrite: path => path.slice('/api'.length),
    },
  };
}
