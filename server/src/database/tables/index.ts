/** The schema in server/migrations, as Kysely types. */
import type { CatalogTables } from './catalog';
import type { LedgerTables } from './ledger';
import type { MovementTables } from './movements';
import type { NetworkTables } from './network';
import type { OverviewTables } from './overview';
import type { ReconciliationTables } from './reconciliation';
import type { SaleTables } from './sales';
import type { SyncTables } from './sync';

export type Tables = CatalogTables &
  LedgerTables &
  MovementTables &
  NetworkTables &
  OverviewTables &
  ReconciliationTables &
  SaleTables &
  SyncTables;
