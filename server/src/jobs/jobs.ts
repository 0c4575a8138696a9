import { eraseDueAccounts } from '../accounts/erasure';
import { pruneExpiredCredentials } from '../accounts/pruning';
import { refreshAvailability } from '../catalog/refreshAvailability';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../clock';
import { postDueCommissions } from '../commission/postCommissions';
import { sendDueMail } from '../mail/outbox';
import { pruneNotifications } from '../notifications/pruneNotifications';
import { refreshLedgerCheck } from '../overview/ledgerCheck';
import { refreshProviderBalance } from '../overview/providerAccount';
import { checkDueSales } from '../sales/statusChecks';
import { pruneEvents } from '../sync/pruneEvents';
import type { Job } from './scheduler';

export const JOBS: readonly Job[] = [
  // Runs overlap, so that one stalled status request does not delay other sales.
  { run: checkDueSales, intervalMs: SECOND_MS, maxConcurrentRuns: 16 },
  { run: sendDueMail, intervalMs: SECOND_MS / 2 },
  { run: refreshProviderBalance, intervalMs: 10 * SECOND_MS },
  { run: refreshLedgerCheck, intervalMs: MINUTE_MS },
  { run: postDueCommissions, intervalMs: MINUTE_MS },
  { run: refreshAvailability, intervalMs: 10 * SECOND_MS },
  { run: pruneEvents, intervalMs: HOUR_MS },
  { run: pruneNotifications, intervalMs: HOUR_MS },
  { run: eraseDueAccounts, intervalMs: MINUTE_MS },
  { run: pruneExpiredCredentials, intervalMs: HOUR_MS },
];
