import { normalizeSearchText, type Page } from '@ramal/core';
import type { Deposit, DepositQuery } from '@ramal/core/admin';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { createPage } from '../database/pagination';
import {
  getTimeSortKey,
  matchCreationDays,
  matchOlderThanCursor,
} from '../database/timeFilters';
import { selectDeposits } from './depositQueries';

/** Matches part of the distributor's name, or part of the slip without its punctuation. */
function matchSearchText(text: string) {
  const slipText = text
    .replace(/[^0-9A-Za-z]/g, '')
    .replace(/^0+(?=.)/, '')
    .toUpperCase();
  return sql<boolean>`(
    deposits.business_id IN (
      SELECT id FROM businesses
      WHERE is_distributor
        AND strpos(split_part(search_text, E'\\n', 1), ${normalizeSearchText(text)}) > 0
    )
    OR strpos(deposits.normalized_reference, ${slipText || null}) > 0
  )`;
}

export async function listDeposits(
  { db, network }: ServerContext,
  query: DepositQuery,
): Promise<Page<Deposit>> {
  let builder = selectDeposits(db)
    .where(matchCreationDays('deposits', query, network.time_zone))
    .where(matchOlderThanCursor('deposits', query.cursor));
  if (query.q) {
    builder = builder.where(matchSearchText(query.q));
  }
  if (query.business_id) {
    builder = builder.where('deposits.business_id', '=', query.business_id);
  }
  if (query.status) {
    builder = builder.where(
      'deposits.reversed_at',
      query.status === 'reversed' ? 'is not' : 'is',
      null,
    );
  }
  const rows = await builder
    .orderBy('deposits.created_at', 'desc')
    .orderBy('deposits.id', 'desc')
    .limit(query.limit + 1)
    .execute();
  return createPage(rows, query.limit, getTimeSortKey);
}
