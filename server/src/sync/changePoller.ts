import { getNetworkDay } from '@ramal/core';
import { getCatalogVersion } from '../catalog/catalogQueries';
import type { ServerContext } from '../context';
import type { ChangeTopic } from './changePublisher';

interface ChangePollerCallbacks {
  onChange(topic: ChangeTopic): void;
  onDayChange(): void;
}

/**
 * Returns a function that reports what changed since its previous call, which covers
 * lost NOTIFY messages and midnight. Its first call reports everything.
 */
export function createChangePoller(
  { db, clock, network }: ServerContext,
  { onChange, onDayChange }: ChangePollerCallbacks,
): () => Promise<void> {
  const positions = new Map<ChangeTopic, number>();
  let previousDay: string | undefined;

  function recordPosition(topic: ChangeTopic, position: number): void {
    if (positions.get(topic) !== position) {
      positions.set(topic, position);
      onChange(topic);
    }
  }

  return async function pollChanges() {
    recordPosition('catalog', await getCatalogVersion(db));
    const wallets = await db
      .selectFrom('wallets')
      .select(['business_id', 'event_sequence'])
      .execute();
    for (const wallet of wallets) {
      recordPosition(`business:${wallet.business_id}`, wallet.event_sequence);
    }

    const today = getNetworkDay(clock.now(), network.time_zone);
    if (today !== previousDay) {
      previousDay = today;
      onDayChange();
    }
  };
}
