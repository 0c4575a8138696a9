import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,back-office,dev,test}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'test/app/**'],
    testTimeout: 30_000,
    hookTimeout: 60_000,
    // Each worker opens its own pools; three stay under PostgreSQL's default max_connections of 100.
    maxWorkers: 3,
  },
});
