import type { AddressInfo } from 'node:net';
import {
  createServer,
  preview,
  type InlineConfig,
  type PreviewServer,
  type ServerOptions,
  type ViteDevServer,
} from 'vite';
import { LOOPBACK_ADDRESS } from '../loopback';
import { createApiProxy, type ApiProxyOptions } from './apiProxy';

export interface WebServerOptions extends ApiProxyOptions {
  /** 0 selects an ephemeral port. */
  port: number;
}

export interface WebServer {
  url: string;
  close(): Promise<void>;
}

/** Vite's `server` option, from which its `preview` option inherits. */
export function createServerOptions({
  port,
  ...proxyOptions
}: WebServerOptions): ServerOptions {
  return {
    host: LOOPBACK_ADDRESS,
    port,
    strictPort: true,
    proxy: createApiProxy(proxyOptions),
  };
}

function toWebServer(server: ViteDevServer | PreviewServer): WebServer {
  const { port } = server.httpServer?.address() as AddressInfo;
  return { url: `http://localhost:${port}`, close: () => server.close() };
}

/** Serves the sources and reloads the page when they change. */
export async function startDevServer(config: InlineConfig): Promise<WebServer> {
  const server = await createServer(config);
  return toWebServer(await server.listen());
}

/** Serves the output of an earlier `build` with the same root. */
export async function serveBuild(config: InlineConfig): Promise<WebServer> {
  return toWebServer(
    await preview({ ...config, preview: { port: config.server?.port } }),
  );
}
