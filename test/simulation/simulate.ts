/** `npm run simulate -- [--seed TEXT] [--operations COUNT] [--kills COUNT]` */
import { randomUUID } from 'node:crypto';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { SECOND_MS } from '../../server/src/clock';
import { runSimulation } from './runSimulation';

const PROGRESS_INTERVAL = 5_000;

const argumentsSchema = z
  .object({
    seed: z.string().default(randomUUID().slice(0, 8)),
    operations: z.coerce.number().int().positive().default(100_000),
    kills: z.coerce.number().int().nonnegative().default(100),
  })
  .refine(
    ({ operations, kills }) => kills <= operations,
    '--kills must not exceed --operations',
  );

const { values } = parseArgs({
  options: {
    seed: { type: 'string' },
    operations: { type: 'string' },
    kills: { type: 'string' },
  },
});
const parsed = argumentsSchema.safeParse(values);
if (!parsed.success) {
  console.error(z.prettifyError(parsed.error));
  process.exit(2);
}
const { seed, operations, kills } = parsed.data;

const getElapsedSeconds = () => Math.round(performance.now() / SECOND_MS);
const interruption = new AbortController();
process.on('SIGINT', () => interruption.abort());
process.on('SIGTERM', () => interruption.abort());

console.log(`Seed ${seed}: ${operations} operations, ${kills} kills`);
const { counts, violations } = await runSimulation({
  seed,
  operationCount: operations,
  killCount: kills,
  signal: interruption.signal,
  onProgress(startedCount) {
    if (startedCount % PROGRESS_INTERVAL === 0) {
      console.log(`${startedCount} operations in ${getElapsedSeconds()} s`);
    }
  },
});

for (const name of Object.keys(counts).sort()) {
  console.log(`${String(counts[name]).padStart(9)}  ${name}`);
}
for (const [invariant, examples] of Object.entries(violations)) {
  console.log(`\nViolated: ${invariant}`);
  console.dir(examples, { depth: 4 });
  process.exitCode = 1;
}
console.log(
  `\nSeed ${seed} ${process.exitCode ? 'FAILED' : 'passed'} after ${counts.operations ?? 0} operations and ${getElapsedSeconds()} s`,
);
