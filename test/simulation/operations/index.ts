import { replayOldRequest } from '../moneyRequests';
import type { Action } from '../simulation';
import type { WeightedItems } from '../weights';
import {
  changePrice,
  moveShop,
  recordDeposit,
  reverseDeposit,
  writeOffDebt,
} from './backOffice';
import {
  changeCreditLimit,
  requestBalance,
  suspendBusiness,
  transferOrReclaimBalance,
} from './distribution';
import {
  checkPendingSale,
  resolveDiscrepancy,
  reverseAndCheckSale,
} from './reconciliation';
import { revealPinCodes, sellProduct } from './selling';

/** Funding roughly equals spending, which keeps wallets near their limits. */
export const OPERATIONS: WeightedItems<Action> = [
  [120, sellProduct],
  [2, revealPinCodes],
  [10, replayOldRequest],
  [30, transferOrReclaimBalance],
  [6, requestBalance],
  [8, changeCreditLimit],
  [3, suspendBusiness],
  [5, recordDeposit],
  [1, reverseDeposit],
  [4, writeOffDebt],
  [2, moveShop],
  [1, changePrice],
  [3, checkPendingSale],
  [2, reverseAndCheckSale],
  [3, resolveDiscrepancy],
];
