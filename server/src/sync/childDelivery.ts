import type { Business } from '@ramal/core';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { selectBusinesses } from '../network/businessQueries';
import { groupBy } from './collections';
import { MAX_CHILD_EVENTS } from './limits';
import { encodeBatch, sendMessage } from './subscriber';
import type { SubscriberIndex } from './subscriberIndex';

export const CHILDREN_SNAPSHOT_MESSAGE = encodeBatch({
  cursor: {},
  events: [],
  snapshots: ['children'],
});

/** Children's changes are outside the cursor: each record's own version orders them. */
function encodeChildren(children: Business[]): Buffer {
  if (children.length > MAX_CHILD_EVENTS) {
    return CHILDREN_SNAPSHOT_MESSAGE;
  }
  return encodeBatch({
    cursor: {},
    events: children.map(record => ({ type: 'business', record })),
  });
}

/** Returns a function that sends changed businesses to their parents in `distributors`. */
export function createChildDelivery(
  db: Database,
  distributors: SubscriberIndex,
): (businessIds: string[]) => Promise<void> {
  // The poll reports each change again after its NOTIFY.
  const sentVersions = new Map<string, number>();

  return async function deliverChildChanges(businessIds) {
    const parentIds = distributors.listKeys();
    if (parentIds.length === 0) {
      return;
    }
    const children = await selectBusinesses(db)
      .where('businesses.id', '=', sql<string>`ANY(${businessIds})`)
      .where(
        'businesses.parent_business_id',
        '=',
        sql<string>`ANY(${parentIds})`,
      )
      .$narrowType<{ parent_business_id: string }>()
      .execute();
    const childrenByParent = groupBy(
      children.filter(child => sentVersions.get(child.id) !== child.version),
      child => child.parent_business_id,
    );
    for (const [parentId, changedChildren] of childrenByParent) {
      const message = encodeChildren(changedChildren);
      for (const subscriber of distributors.listSubscribers(parentId)) {
        sendMessage(subscriber, message);
      }
    }
    children.forEach(child => sentVersions.set(child.id, child.version));
  };
}
