import { migrateDatabase } from '../database/migrate';
import { checkLedgerIntegrity } from '../ledger/integrity';
import { reencryptPinCodes } from '../sales/reencryptPinCodes';
import { runWithContext, runWithDatabase, type Command } from './command';

export const applyMigrations: Command = dependencies =>
  runWithDatabase(dependencies, async db => {
    const appliedNames = await migrateDatabase(db);
    return appliedNames.length > 0
      ? `Applied ${appliedNames.join(', ')}`
      : 'The database is up to date.';
  });

export const checkLedger: Command = dependencies =>
  runWithContext(dependencies, async ({ db }) => {
    const report = await checkLedgerIntegrity(db);
    if (!report.is_balanced) {
      throw new Error(`The ledger is not balanced: ${JSON.stringify(report)}`);
    }
    return `The ledger is balanced. Wallets hold ${report.wallet_total_minor} minor units.`;
  });

export const rotatePinKey: Command = dependencies =>
  runWithContext(dependencies, async context => {
    const saleCount = await reencryptPinCodes(context);
    return `Sales re-encrypted with the first key of PIN_CODE_KEYS: ${saleCount}`;
  });
