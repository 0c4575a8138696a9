import { SECOND_MS } from '../clock';
import { sendDueMail } from '../mail/outbox';
import { checkDueSales } from '../sales/statusChecks';
import type { Job } from './scheduler';

export const JOBS: readonly Job[] = [
  { run: checkDueSales, intervalMs: SECOND_MS },
  { run: sendDueMail, intervalMs: SECOND_MS / 2 },
];
