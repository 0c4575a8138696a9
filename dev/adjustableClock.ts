import type { Clock } from '../server/src/clock';

export interface AdjustableClock extends Clock {
  advance(milliseconds: number): void;
  set(instant: Date | string): void;
}

/** A clock that stands still between adjustments, unless `isRunning` is set. */
export function createAdjustableClock(
  start: Date | string,
  { isRunning = false } = {},
): AdjustableClock {
  const getElapsedMs = () => (isRunning ? Math.floor(performance.now()) : 0);
  let offsetMs = new Date(start).getTime() - getElapsedMs();
  return {
    now: () => new Date(offsetMs + getElapsedMs()),
    advance(milliseconds) {
      offsetMs += milliseconds;
    },
    set(instant) {
      offsetMs = new Date(instant).getTime() - getElapsedMs();
    },
  };
}
