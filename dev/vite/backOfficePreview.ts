import { resolve } from 'node:path';
import {
  createServerOptions,
  startDevServer,
  type WebServer,
  type WebServerOptions,
} from './webServer';

const BACK_OFFICE_DIRECTORY = resolve(import.meta.dirname, '../../back-office');

/** Serves the back office's sources at the root of `port`, with the API proxied under /api. */
export function startBackOfficePreview(
  options: WebServerOptions,
): Promise<WebServer> {
  return startDevServer({
    root: BACK_OFFICE_DIRECTORY,
    base: '/',
    logLevel: 'warn',
    cacheDir: resolve(import.meta.dirname, '../.local/vite/back-office'),
    define: { 'import.meta.env.VITE_API_PATH': JSON.stringify('/api') },
    server: createServerOptions(options),
  });
}
