import type { PinCode } from '@ramal/core';
import { useState } from 'react';
import {
  getPinCodeStore,
  type SaleCodes,
} from '../services/sales/pinCodeStore';
import { useSession } from './useSession';
import { useStore } from './useStore';

/** A sale's PIN codes, held in component state only. `pins` is undefined until they are loaded. */
export function usePinCodes(saleId: string) {
  const store = getPinCodeStore(useSession());
  const latestCodes = useStore(store.latestCodes);
  const [codes, setCodes] = useState<SaleCodes>();
  const [error, setError] = useState<unknown>();
  const pins = codes?.saleId === saleId ? codes.pins : undefined;

  // Copied, because another sale that succeeds replaces the stored codes.
  if (!pins && latestCodes?.saleId === saleId) {
    setCodes(latestCodes);
  }

  /** Resolves with undefined and sets `error` if the codes cannot be loaded. */
  async function loadPins(): Promise<PinCode[] | undefined> {
    if (pins) {
      return pins;
    }
    setError(undefined);
    try {
      const loaded = await store.loadCodes(saleId);
      setCodes(loaded);
      return loaded.pins;
    } catch (loadError) {
      setError(loadError);
      return undefined;
    }
  }

  return { pins, loadPins, error: pins ? undefined : error };
}
