import { sql } from 'kysely';
import { createRandom } from '../../dev/random';
import { DAY_MS } from '../../server/src/clock';
import { checkAnswers } from './checks/answerChecks';
import { checkDatabase } from './checks/databaseChecks';
import { checkProviderLogs } from './checks/providerChecks';
import { createModeChooser, injectFaults, killServer } from './faults';
import { OPERATIONS } from './operations';
import { waitForRecovery } from './recovery';
import { Report } from './report';
import { START_TIME, startSimulation, type Simulation } from './simulation';
import { pickWeightedItem } from './weights';

const CLIENT_COUNT = 24;

interface SimulationOptions {
  /** Fixes each operation and fault. Their interleaving is left to the operating system. */
  seed: string;
  operationCount: number;
  killCount: number;
  /** Skips the remaining operations. The checks still run. */
  signal?: AbortSignal;
  onProgress?: (startedCount: number) => void;
}

async function runWorkload(
  simulation: Simulation,
  options: SimulationOptions,
): Promise<void> {
  const { seed, operationCount, killCount, signal, onProgress } = options;
  const { provider, report } = simulation;
  const killIndexes = new Set(
    Array.from({ length: killCount }, (_, index) =>
      Math.floor(((index + 0.5) * operationCount) / killCount),
    ),
  );
  const shouldStop = () =>
    signal?.aborted || Object.keys(report.violations).length > 0;
  let nextIndex = 0;

  async function runClient(): Promise<void> {
    while (nextIndex < operationCount && !shouldStop()) {
      const index = nextIndex++;
      onProgress?.(nextIndex);
      if (killIndexes.has(index)) {
        await killServer(simulation, createRandom(`${seed}:kill:${index}`));
      }
      await injectFaults(simulation, createRandom(`${seed}:faults:${index}`));
      const random = createRandom(`${seed}:operation:${index}`);
      const runOperation = pickWeightedItem(random, OPERATIONS);
      await runOperation(simulation, random);
      report.incrementCount('operations');
    }
  }

  provider.setModeChooser(
    createModeChooser(simulation, createRandom(`${seed}:provider`)),
  );
  await Promise.all(
    Array.from({ length: CLIENT_COUNT }, () =>
      runClient().catch(error =>
        report.addViolation('every operation completes', error),
      ),
    ),
  );
}

async function countOutcomes({ context, report }: Simulation): Promise<void> {
  const { rows } = await sql<{ outcome: string; sale_count: number }>`
    SELECT count(*) AS sale_count, CASE
      WHEN failure_reason = 'timeout' AND settled_at >= created_at + interval '24 hours'
        THEN 'refunded after 24 hours'
      WHEN delivered_quantity BETWEEN 1 AND quantity - 1 THEN 'partly delivered'
      ELSE concat_ws(', ', status, failure_reason)
    END AS outcome
    FROM sales GROUP BY outcome`.execute(context.db);
  rows.forEach(row =>
    report.incrementCount(`sales: ${row.outcome}`, row.sale_count),
  );

  const elapsedMs = context.clock.now().getTime() - Date.parse(START_TIME);
  report.incrementCount('simulated days', Math.floor(elapsedMs / DAY_MS));
}

export async function runSimulation(
  options: SimulationOptions,
): Promise<Report> {
  const report = new Report();
  const cleanups: (() => Promise<void>)[] = [];
  try {
    const simulation = await startSimulation(
      report,
      createRandom(options.seed),
      cleanups,
    );
    await runWorkload(simulation, options);
    await waitForRecovery(simulation);
    await checkDatabase(simulation);
    await checkAnswers(simulation);
    await checkProviderLogs(simulation);
    await countOutcomes(simulation);
    return report;
  } finally {
    for (const cleanUp of cleanups.reverse()) {
      await cleanUp();
    }
  }
}
