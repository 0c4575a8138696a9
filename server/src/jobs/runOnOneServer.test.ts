import { expect, it, vi } from 'vitest';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { MINUTE_MS } from '../clock';
import { runOnOneServer } from './runOnOneServer';

const server = setUpTestServer();

it('runs once when two servers start together', async () => {
  const schedule = { name: 'parallel', intervalMs: MINUTE_MS };
  const callback = vi.fn();
  const instances = [server, await server.startInstance()];

  await Promise.all(
    instances.map(({ context }) => runOnOneServer(context, schedule, callback)),
  );

  expect(callback).toHaveBeenCalledOnce();
});

it('starts no second run while the first outlasts its interval', async () => {
  const schedule = { name: 'slow', intervalMs: MINUTE_MS };
  const secondCallback = vi.fn();

  await runOnOneServer(server.context, schedule, async () => {
    server.clock.advance(2 * MINUTE_MS);
    await runOnOneServer(server.context, schedule, secondCallback);
  });

  expect(secondCallback).not.toHaveBeenCalled();
});

it('runs again one interval after a failure', async () => {
  const schedule = { name: 'failing', intervalMs: MINUTE_MS };
  const callback = vi.fn().mockRejectedValueOnce(new Error('Timeout'));
  await expect(
    runOnOneServer(server.context, schedule, callback),
  ).rejects.toThrow('Timeout');

  server.clock.advance(MINUTE_MS);
  await runOnOneServer(server.context, schedule, callback);

  expect(callback).toHaveBeenCalledTimes(2);
});
