import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

export const LOOPBACK_ADDRESS = '127.0.0.1';

// Load tests open thousands of connections at once.
const CONNECTION_BACKLOG = 4096;

export interface LoopbackServer {
  url: string;
  port: number;
  /** Stops listening and closes the open connections. */
  close(): Promise<void>;
}

/** Returns the bound port. Port 0 selects an ephemeral one. */
export async function listenOnLoopback(
  server: Server,
  port = 0,
): Promise<number> {
  server.listen({ host: LOOPBACK_ADDRESS, port, backlog: CONNECTION_BACKLOG });
  await once(server, 'listening');
  return (server.address() as AddressInfo).port;
}
