import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,back-office,dev,test}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'test/app/**'],
    // A worker imports the server once instead of once per file. No test mocks a module.
    isolate: false,
    testTimeout: 30_000,
    hookTimeout: 60_000,
    // Each worker opens its own pools; three stay under PostgreSQL's default max_connections of 100.
    maxWorkers: 3,
  },
});
