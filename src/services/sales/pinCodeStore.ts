/** Keeps the latest sale's PIN codes in the secure store. Codes never enter the query cache. */

import type { PinCode } from '@ramal/core';
import { logError } from '../../utils/logError';
import { memoizeByKey } from '../../utils/memoizeByKey';
import { createStore, type ReadonlyStore } from '../../utils/store';
import type { Session } from '../session/session';

export interface SaleCodes {
  saleId: string;
  pins: PinCode[];
}

interface PinCodeStore {
  latestCodes: ReadonlyStore<SaleCodes | null>;
  /** Returns the stored codes of `saleId`, or else makes the audited reveal call. */
  loadCodes(saleId: string): Promise<SaleCodes>;
  /** Loads the codes of `saleId` and stores them in place of the previous sale's. */
  storeCodes(saleId: string): Promise<void>;
}

function createPinCodeStore({ secureStore, services }: Session): PinCodeStore {
  const latestCodes = createStore<SaleCodes | null>(null);
  const revealsInFlight = new Map<string, Promise<{ pins: PinCode[] }>>();
  let latestSaleId: string | undefined;

  const restoration = secureStore
    .getItem<SaleCodes>('latestSaleCodes')
    .then(latestCodes.setValue, logError);

  async function loadCodes(saleId: string): Promise<SaleCodes> {
    await restoration;
    const stored = latestCodes.getValue();
    if (stored?.saleId === saleId) {
      return stored;
    }
    const reveal =
      revealsInFlight.get(saleId) ??
      services.sales
        .revealPinCodes({ params: { id: saleId } })
        .finally(() => revealsInFlight.delete(saleId));
    revealsInFlight.set(saleId, reveal);
    return { saleId, pins: (await reveal).pins };
  }

  async function storeCodes(saleId: string): Promise<void> {
    latestSaleId = saleId;
    const codes = await loadCodes(saleId);
    if (saleId === latestSaleId && codes !== latestCodes.getValue()) {
      latestCodes.setValue(codes);
      await secureStore.setItem('latestSaleCodes', codes).catch(logError);
    }
  }

  return { latestCodes, loadCodes, storeCodes };
}

export const getPinCodeStore = memoizeByKey(createPinCodeStore);
