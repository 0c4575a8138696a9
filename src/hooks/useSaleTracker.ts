import {
  getSaleTracker,
  type SaleTracker,
  type TrackedSale,
} from '../services/sales/saleTracker';
import { useRuntime } from './useRuntime';
import { useSession } from './useSession';
import { useStore } from './useStore';

export function useSaleTracker(): SaleTracker {
  return getSaleTracker(useSession(), useRuntime().isOnline);
}

export function useTrackedSales(): readonly TrackedSale[] {
  return useStore(useSaleTracker().sales);
}
