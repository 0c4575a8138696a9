import type { Server } from 'node:net';
import { onTestFinished } from 'vitest';
import { listenOnLoopback } from '../../dev/loopback';

/** Listens on an ephemeral loopback port until the current test finishes, and returns the port. */
export function listenDuringTest(server: Server): Promise<number> {
  onTestFinished(() => {
    server.close();
  });
  return listenOnLoopback(server);
}
