import { idSchema, type Device, type Page, type PageQuery } from '@ramal/core';
import { MAX as MAX_UUID } from 'uuid';
import type { ServerContext } from '../context';
import { createPage, decodeCursor } from '../database/pagination';
import type { SessionUser } from './sessions';

export async function listDevices(
  { db, clock }: ServerContext,
  user: SessionUser,
  { cursor, limit }: PageQuery,
): Promise<Page<Device>> {
  // Session ids sort by creation time.
  const sessions = await db
    .selectFrom('sessions')
    .select(['id', 'device_name', 'created_at', 'last_used_at'])
    .where('user_id', '=', user.id)
    .where('expires_at', '>', clock.now().toISOString())
    .where('id', '<', decodeCursor(cursor, idSchema) ?? MAX_UUID)
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  const devices = sessions.map(session => ({
    ...session,
    is_current: session.id === user.session_id,
  }));
  return createPage(devices, limit, device => device.id);
}
