import { createRandom } from '../../dev/random';
import { checkResponses, checkMoves } from './checks/responseChecks';
import { checkDatabase } from './checks/databaseChecks';
import { checkProviderLogs } from './checks/providerChecks';
import { createModeChooser, injectFaults, killServer } from './faults';
import { OPERATIONS } from './operations';
import { recordOutcomeCounts } from './outcomeCounts';
import { runRecovery } from './recovery';
import { Report } from './report';
import { startSimulation, type Simulation } from './simulation';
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
  let nextIndex = 0;

  async function runClient(): Promise<void> {
    while (
      nextIndex < operationCount &&
      !signal?.aborted &&
      !report.hasViolations()
    ) {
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

export async function runSimulation(
  options: SimulationOptions,
): Promise<Report> {
  const report = new Report();
  const random = createRandom(options.seed);
  const cleanups: (() => Promise<void>)[] = [];
  try {
    const simulation = await startSimulation(report, random, cleanups);
    await runWorkload(simulation, options);
    await runRecovery(simulation, random);
    await checkDatabase(simulation);
    await checkResponses(simulation);
    await checkMoves(simulation);
    await checkProviderLogs(simulation);
    await recordOutcomeCounts(simulation);
    return report;
  } finally {
    for (const cleanUp of cleanups.reverse()) {
      await cleanUp();
    }
  }
}
