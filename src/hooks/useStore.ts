import { useSyncExternalStore } from 'react';
import type { ReadonlyStore } from '../utils/store';

export function useStore<Value>(store: ReadonlyStore<Value>): Value {
  return useSyncExternalStore(store.subscribe, store.getValue);
}
