import { replayOldRequest } from '../moneyRequests';
import type { Action } from '../simulation';
import type { WeightedItems } from '../weights';
import { changePrice, recordDeposit } from './backOffice';
import {
  changeCreditLimit,
  requestBalance,
  suspendBusiness,
  transferOrReclaimBalance,
} from './distribution';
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
  [1, changePrice],
];
