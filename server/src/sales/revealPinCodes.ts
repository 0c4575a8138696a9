import type { PinCode } from '@ramal/core';
import type { BusinessUser } from '../accounts/sessions';
import { recordAuditEntry } from '../audit/auditLog';
import type { ServerContext } from '../context';
import { createNotFoundError } from '../network/scope';
import { decryptPinCodes } from './pinCodes';

/** Only the selling business may call this; its distributor may not. */
export async function revealPinCodes(
  { db, clock, settings }: ServerContext,
  user: BusinessUser,
  saleId: string,
): Promise<PinCode[]> {
  const { pins_encrypted, pins_key_id } = await db
    .selectFrom('sales')
    .select(['pins_encrypted', 'pins_key_id'])
    .where('id', '=', saleId)
    .where('business_id', '=', user.business_id)
    .executeTakeFirstOrThrow(() => createNotFoundError());
  if (pins_encrypted === null || pins_key_id === null) {
    return [];
  }
  await recordAuditEntry(
    { db, now: clock.now() },
    {
      actorUserId: user.id,
      action: 'pin_codes_revealed',
      businessId: user.business_id,
      subjectId: saleId,
    },
  );
  return decryptPinCodes(settings.pinCodeKeys, saleId, {
    pins_encrypted,
    pins_key_id,
  });
}
