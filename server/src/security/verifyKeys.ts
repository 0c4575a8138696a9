import type { Database } from '../database/connection';
import { SettingsError, type Settings } from '../settings';
import { createKeyedHash } from './keyedHash';

const SECRET_KEY_ID = 0;

async function isPinKeyInUse(db: Database, keyId: number): Promise<boolean> {
  const sale = await db
    .selectFrom('sales')
    .select('id')
    .where('pins_key_id', '=', keyId)
    .limit(1)
    .executeTakeFirst();
  return sale !== undefined;
}

function describeKey(keyId: number): string {
  return keyId === SECRET_KEY_ID ? 'SECRET_KEY' : `PIN_CODE_KEYS key ${keyId}`;
}

/**
 * Throws if a configured key differs from the one that the database was first used with, or if
 * a key that still encrypts PIN codes is missing. Records new keys and deletes retired ones.
 */
export async function verifyKeys(
  database: Database,
  { secretKey, pinCodeKeys }: Pick<Settings, 'secretKey' | 'pinCodeKeys'>,
): Promise<void> {
  const configuredKeys = [{ id: SECRET_KEY_ID, key: secretKey }, ...pinCodeKeys]
    .map(({ id, key }) => ({
      key_id: id,
      fingerprint: createKeyedHash(key, ['fingerprint']),
    }))
    .sort((first, second) => first.key_id - second.key_id);

  await database.transaction().execute(async db => {
    await db
      .insertInto('key_fingerprints')
      .values(configuredKeys)
      .onConflict(conflict => conflict.doNothing())
      .execute();
    const storedKeys = await db
      .selectFrom('key_fingerprints')
      .selectAll()
      .orderBy('key_id')
      .execute();

    const problems: string[] = [];
    for (const { key_id, fingerprint } of storedKeys) {
      const configuredKey = configuredKeys.find(key => key.key_id === key_id);
      if (configuredKey?.fingerprint === fingerprint) {
        continue;
      }
      if (configuredKey) {
        problems.push(`${describeKey(key_id)} is not this database's key`);
      } else if (await isPinKeyInUse(db, key_id)) {
        problems.push(
          `${describeKey(key_id)} is missing, but still encrypts PIN codes`,
        );
      } else {
        await db
          .deleteFrom('key_fingerprints')
          .where('key_id', '=', key_id)
          .execute();
      }
    }
    if (problems.length > 0) {
      throw new SettingsError(problems);
    }
  });
}
