import { createStore, type Store } from '../utils/store';

/** The Date header has a resolution of one second and ages in transit. */
const TOLERANCE_MS = 3_000;

/** The server's time. The device's own clock can be wrong by any amount. */
export interface ServerClock {
  /** Server time minus device time. */
  offsetMs: Store<number>;
  getServerTime(): Date;
  /** Converts a `Date.now()` value, such as a query's `dataUpdatedAt`. */
  toServerTime(deviceTimeMs: number): Date;
  applyDateHeader(dateHeader: string): void;
}

export function createServerClock(): ServerClock {
  const offsetMs = createStore(0);

  function toServerTime(deviceTimeMs: number): Date {
    return new Date(deviceTimeMs + offsetMs.getValue());
  }

  return {
    offsetMs,
    getServerTime: () => toServerTime(Date.now()),
    toServerTime,
    applyDateHeader(dateHeader) {
      const measuredOffsetMs = Date.parse(dateHeader) - Date.now();
      if (Math.abs(measuredOffsetMs - offsetMs.getValue()) > TOLERANCE_MS) {
        offsetMs.setValue(measuredOffsetMs);
      }
    },
  };
}
