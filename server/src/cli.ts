/** The entry point of the server's commands. They read the same settings as the server. */
import { inviteAdmin, resetAdminPin } from './commands/adminAccounts';
import type { Command } from './commands/command';
import {
  applyMigrations,
  checkLedger,
  rotatePinKey,
} from './commands/maintenance';
import { setUpNetwork } from './commands/setUpNetwork';
import { createDependencies } from './dependencies';
import { describeError } from './describeError';
import { loadSettings } from './settings';

const COMMANDS = new Map<string, Command>([
  ['migrate', applyMigrations],
  ['set-up-network', setUpNetwork],
  ['invite-admin', inviteAdmin],
  ['reset-admin-pin', resetAdminPin],
  ['check-ledger', checkLedger],
  ['rotate-pin-key', rotatePinKey],
]);

try {
  const [name = '', ...args] = process.argv.slice(2);
  const runCommand = COMMANDS.get(name);
  if (!runCommand) {
    const names = [...COMMANDS.keys()].join(', ');
    throw new Error(`Unknown command "${name}". Expected one of: ${names}`);
  }
  const dependencies = createDependencies(loadSettings(process.env));
  console.log(await runCommand(dependencies, args));
} catch (error) {
  console.error(describeError(error));
  process.exitCode = 1;
}
