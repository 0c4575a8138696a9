import type { Unsubscribe } from '../platform';

/** An observable value, in the shape that `useSyncExternalStore` takes. */
export interface ReadonlyStore<Value> {
  getValue(): Value;
  subscribe(listener: () => void): Unsubscribe;
}

export interface Store<Value> extends ReadonlyStore<Value> {
  setValue(value: Value): void;
}

export function createStore<Value>(initialValue: Value): Store<Value> {
  const listeners = new Set<() => void>();
  let currentValue = initialValue;

  return {
    getValue: () => currentValue,
    setValue(value) {
      if (value !== currentValue) {
        currentValue = value;
        listeners.forEach(listener => listener());
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
