/** Idempotency for every call that moves money, keyed by its client_request_id. */
import { ApiError } from '@ramal/core';
import type { SessionUser } from '../accounts/sessions';
import type { Database } from '../database/connection';

export interface ClientRequest {
  user: SessionUser;
  clientRequestId: string;
  operation:
    | 'sale'
    | 'transfer'
    | 'approval'
    | 'deposit'
    | 'deposit_reversal'
    | 'debt_write_off'
    | 'business_move'
    | 'owner_invitation'
    | 'discrepancy_resolution';
}

interface ReplayCheck<Result> {
  loadResult(recordId: string): Promise<Result>;
  /** Compares normalized fields; never the PIN or the expected charge. */
  matchesRequest(original: Result): boolean;
}

function getKey({ user, clientRequestId }: ClientRequest) {
  return {
    scope_id: user.business_id ?? user.id,
    client_request_id: clientRequestId,
  };
}

function createConflictError({ clientRequestId }: ClientRequest): ApiError {
  return new ApiError(
    'request_conflict',
    `client_request_id ${clientRequestId} was already used with other content`,
  );
}

/** Returns undefined for an unused id and null for a voided one. */
async function findRecordId(
  db: Database,
  request: ClientRequest,
): Promise<string | null | undefined> {
  const row = await db
    .selectFrom('client_requests')
    .select(['operation', 'record_id'])
    .where(expression => expression.and(getKey(request)))
    .executeTakeFirst();
  if (row?.record_id && row.operation !== request.operation) {
    throw createConflictError(request);
  }
  return row?.record_id;
}

/** Returns whether the id was unused. Waits for a concurrent transaction that is using it. */
async function insertIfUnused(
  db: Database,
  request: ClientRequest,
  recordId: string | null,
): Promise<boolean> {
  const result = await db
    .insertInto('client_requests')
    .values({
      ...getKey(request),
      operation: request.operation,
      record_id: recordId,
    })
    .onConflict(conflict => conflict.doNothing())
    .executeTakeFirst();
  return result.numInsertedOrUpdatedRows === 1n;
}

/** Consumes the id in the transaction that moves the money, so that a rollback frees it. */
export async function claimClientRequest(
  db: Database,
  request: ClientRequest,
  recordId: string,
): Promise<void> {
  if (!(await insertIfUnused(db, request, recordId))) {
    throw createConflictError(request);
  }
}

/** Returns the id of the request's record. If there is none, voids the id and returns null. */
export async function resolveClientRequest(
  db: Database,
  request: ClientRequest,
): Promise<string | null> {
  await insertIfUnused(db, request, null);
  return (await findRecordId(db, request)) ?? null;
}

async function findOriginalResult<Result>(
  db: Database,
  request: ClientRequest,
  check: ReplayCheck<Result>,
): Promise<Result | undefined> {
  const recordId = await findRecordId(db, request);
  if (recordId === undefined) {
    return undefined;
  }
  if (recordId === null) {
    throw new ApiError(
      'request_voided',
      `client_request_id ${request.clientRequestId} was voided`,
    );
  }
  const original = await check.loadResult(recordId);
  if (!check.matchesRequest(original)) {
    throw createConflictError(request);
  }
  return original;
}

/** Returns the original result if the refused request is a replay; otherwise rethrows `error`. */
export async function replayOrRethrow<Result>(
  db: Database,
  request: ClientRequest,
  check: ReplayCheck<Result>,
  error: unknown,
): Promise<Result> {
  const original =
    error instanceof ApiError
      ? await findOriginalResult(db, request, check)
      : undefined;
  if (original === undefined) {
    throw error;
  }
  return original;
}

/**
 * Returns a replay's original result before any other check, or runs `execute`, which must
 * call `claimClientRequest`. A copy that loses a race to its original also returns that result.
 */
export async function executeOnce<Result>(
  db: Database,
  request: ClientRequest,
  check: ReplayCheck<Result>,
  execute: () => Promise<Result>,
): Promise<Result> {
  const original = await findOriginalResult(db, request, check);
  return (
    original ??
    execute().catch(error => replayOrRethrow(db, request, check, error))
  );
}
