import { SECOND_MS } from '../clock';
import { sendDueMail } from '../mail/outbox';
import { checkDueSales } from '../sales/statusChecks';
import type { Job } from './scheduler';

export const JOBS: readonly Job[] = [
  // Runs overlap, so that one unanswered status request does not delay other sales.
  { run: checkDueSales, intervalMs: SECOND_MS, maxConcurrentRuns: 16 },
  { run: sendDueMail, intervalMs: SECOND_MS / 2 },
];
