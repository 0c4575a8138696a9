import { beforeAll, expect, test } from 'vitest';
import type { Report } from './report';
import { runSimulation } from './runSimulation';

const OPTIONS = { seed: 'short', operationCount: 1_500, killCount: 4 };
const TIMEOUT_MS = 240_000;

let report: Report;

beforeAll(async () => {
  report = await runSimulation(OPTIONS);
}, TIMEOUT_MS);

test('violates no invariant', () => {
  expect(report.violations).toEqual({});
});

test('completes every operation and kill', () => {
  expect(report.counts).toMatchObject({
    operations: OPTIONS.operationCount,
    kills: OPTIONS.killCount,
  });
});

test.each([
  'database connections cut',
  'HTTP requests interrupted by a fault',
  'voided ids',
  'refusals: insufficient_balance',
  'sales: succeeded',
  'records: transfer',
  'records: approval',
  'records: deposit',
])('exercises %s', name => {
  expect(report.counts[name]).toBeGreaterThan(0);
});
