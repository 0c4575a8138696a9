import { defineConfig } from 'vite';

// `base` and `cspNonce` match the constants in server/src/http/backOffice.ts.
export default defineConfig({
  base: '/office/',
  html: { cspNonce: '__CSP_NONCE__' },
  build: {
    // The content security policy allows no data: URL for fonts.
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 1200,
    reportCompressedSize: false,
    rolldownOptions: {
      onLog(level, log, defaultHandler) {
        // The libraries' "use client" directives concern only server rendering.
        if (log.code !== 'MODULE_LEVEL_DIRECTIVE') {
          defaultHandler(level, log);
        }
      },
      output: {
        // Libraries change less often than the pages, so they stay cached across upgrades.
        codeSplitting: {
          groups: [
            { name: 'libraries', test: /node_modules/, tags: ['$initial'] },
          ],
        },
        // src/contentSecurity.ts must run before any chunk that defines a schema.
        strictExecutionOrder: true,
      },
    },
  },
});
