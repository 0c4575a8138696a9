import { Socket } from 'node:net';
import { expect, it, onTestFinished, vi } from 'vitest';
import { getDatabaseUrl } from '../../../dev/database';
import { createLogger } from '../logger';
import { createPoolConfig } from '../settings';
import { connectDatabase } from './connection';

it('enables TCP keep-alive on pooled connections', async () => {
  const socket = new Socket();
  const setKeepAlive = vi.spyOn(socket, 'setKeepAlive');
  const { pool } = connectDatabase(
    {
      ...createPoolConfig(getDatabaseUrl('postgres'), 1),
      stream: () => socket,
    },
    createLogger('silent'),
  );
  onTestFinished(() => pool.end());

  await pool.query('SELECT 1');

  expect(setKeepAlive).toHaveBeenCalledWith(true, 10_000);
});
