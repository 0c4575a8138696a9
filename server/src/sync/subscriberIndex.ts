import type { Subscriber } from './subscriber';

export interface SubscriberIndex {
  add(subscriber: Subscriber): void;
  remove(subscriber: Subscriber): void;
  /** Oldest first. */
  find(key: string): Subscriber[];
  listKeys(): string[];
}

/** Indexes subscribers by `getKey`, leaving out those whose key is null. */
export function createSubscriberIndex(
  getKey: (subscriber: Subscriber) => string | null,
): SubscriberIndex {
  const groups = new Map<string, Subscriber[]>();
  const find = (key: string) => groups.get(key) ?? [];

  return {
    add(subscriber) {
      const key = getKey(subscriber);
      if (key !== null) {
        groups.set(key, [...find(key), subscriber]);
      }
    },
    remove(subscriber) {
      const key = getKey(subscriber);
      if (key === null) {
        return;
      }
      const remaining = find(key).filter(other => other !== subscriber);
      if (remaining.length > 0) {
        groups.set(key, remaining);
      } else {
        groups.delete(key);
      }
    },
    find,
    listKeys: () => [...groups.keys()],
  };
}
