/** The time limits of a sale, each measured from its creation. */
import type { Sale } from '@ramal/core';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../clock';

export const FIRST_CHECK_DELAY_MS = 5 * SECOND_MS;
export const ORDER_LIFETIME_MS = 2 * MINUTE_MS;
/** Until then, "no such order" may mean that the order is still in transit. */
export const NOT_FOUND_GRACE_MS = 10 * MINUTE_MS;
export const SETTLEMENT_TIMEOUT_MS = DAY_MS;
const MAX_CHECK_DELAY_MS = 10 * MINUTE_MS;

export function getSaleAgeMs(sale: Sale, now: Date): number {
  return now.getTime() - Date.parse(sale.created_at);
}

/** Backs off with the sale's age, without passing over the 10-minute or the 24-hour check. */
export function getNextCheckDelayMs(ageMs: number): number {
  const backoffMs = Math.max(FIRST_CHECK_DELAY_MS, Math.floor(ageMs / 4));
  const delaysToLimitsMs = [NOT_FOUND_GRACE_MS, SETTLEMENT_TIMEOUT_MS]
    .map(limitMs => limitMs - ageMs)
    .filter(delayMs => delayMs > 0);
  return Math.min(backoffMs, MAX_CHECK_DELAY_MS, ...delaysToLimitsMs);
}
