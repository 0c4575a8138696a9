/**
 * The server's entry point in the fault simulation. Its clock starts at SIMULATION_TIME
 * and moves to each ISO timestamp that the parent process sends.
 */
import { z } from 'zod';
import { createDependencies } from '../../server/src/dependencies';
import { JOBS } from '../../server/src/jobs/jobs';
import { startServer } from '../../server/src/server';
import { loadSettings } from '../../server/src/settings';
import { createAdjustableClock } from '../adjustableClock';

// Job intervals are real time, which passes far more slowly than simulated time.
const JOB_SPEEDUP = 60;
const MIN_JOB_INTERVAL_MS = 250;

const timeSchema = z.iso.datetime();
const clock = createAdjustableClock(
  timeSchema.parse(process.env.SIMULATION_TIME),
);
process.on('message', time => clock.set(timeSchema.parse(time)));
process.on('disconnect', () => process.exit(1));
// Ctrl-C reaches the whole process group, and the simulation still needs its servers for the checks.
process.on('SIGINT', () => undefined);

await startServer(
  { ...createDependencies(loadSettings(process.env)), clock },
  JOBS.map(job => ({
    ...job,
    intervalMs: Math.max(MIN_JOB_INTERVAL_MS, job.intervalMs / JOB_SPEEDUP),
  })),
);
