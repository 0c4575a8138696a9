import type { NotNull } from 'kysely';
import { NIL as NIL_UUID } from 'uuid';
import type { ServerContext } from '../context';
import { decryptPinCodes, encryptPinCodes } from './pinCodes';

const BATCH_SIZE = 500;

/** Moves all sold codes to the first key of PIN_CODE_KEYS, and returns how many sales moved. Safe to interrupt. */
export async function reencryptPinCodes({
  db,
  settings: { pinCodeKeys },
}: ServerContext): Promise<number> {
  const olderKeyIds = pinCodeKeys.slice(1).map(key => key.id);
  let saleCount = 0;
  let lastSaleId: string | undefined = NIL_UUID;

  while (olderKeyIds.length > 0 && lastSaleId) {
    const sales: { id: string; pins_encrypted: Buffer; pins_key_id: number }[] =
      await db
        .selectFrom('sales')
        .select(['id', 'pins_encrypted', 'pins_key_id'])
        .where('pins_key_id', 'in', olderKeyIds)
        .where('id', '>', lastSaleId)
        .orderBy('id')
        .limit(BATCH_SIZE)
        .$narrowType<{ pins_encrypted: NotNull; pins_key_id: NotNull }>()
        .execute();
    for (const sale of sales) {
      const pins = decryptPinCodes(pinCodeKeys, sale.id, sale);
      await db
        .updateTable('sales')
        .set(encryptPinCodes(pinCodeKeys, sale.id, pins))
        .where('id', '=', sale.id)
        .execute();
    }
    saleCount += sales.length;
    lastSaleId = sales.at(-1)?.id;
  }
  return saleCount;
}
