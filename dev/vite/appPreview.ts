import { resolve } from 'node:path';
import { createLogger, type InlineConfig, type Logger } from 'vite';
import {
  createServerOptions,
  startDevServer,
  type WebServer,
  type WebServerOptions,
} from './webServer';

const PROJECT_DIRECTORY = resolve(import.meta.dirname, '../..');

// React Native libraries publish their browser code as `.web.js` files.
const EXTENSIONS = [
  '.web.mjs',
  '.web.js',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];

/** Omits the proxy error that a closing page causes on its open socket. */
function createPreviewLogger(): Logger {
  const logger = createLogger('warn');
  return {
    ...logger,
    error(message, options) {
      if (!/ws proxy.*(ECONNRESET|EPIPE)/s.test(message)) {
        logger.error(message, options);
      }
    },
  };
}

/** Renders the phone app with react-native-web. `serverOptions` is omitted for a build. */
export function createAppPreviewConfig(
  serverOptions?: WebServerOptions,
): InlineConfig {
  const moduleTypes = { '.js': 'jsx' } as const;
  return {
    configFile: false,
    logLevel: 'warn',
    customLogger: createPreviewLogger(),
    root: resolve(PROJECT_DIRECTORY, 'dev/preview'),
    cacheDir: resolve(PROJECT_DIRECTORY, 'dev/.local/vite/app'),
    define: { global: 'globalThis', __DEV__: 'false' },
    resolve: {
      alias: { 'react-native': 'react-native-web' },
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: { resolve: { extensions: EXTENSIONS }, moduleTypes },
    },
    build: {
      chunkSizeWarningLimit: Infinity,
      minify: false,
      reportCompressedSize: false,
      // Libraries declare "use client", which only server rendering reads.
      rolldownOptions: { moduleTypes, checks: { moduleLevelDirective: false } },
    },
    server: serverOptions && createServerOptions(serverOptions),
  };
}

export function startAppPreview(options: WebServerOptions): Promise<WebServer> {
  return startDevServer(createAppPreviewConfig(options));
}
