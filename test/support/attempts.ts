import { randomUUID } from 'node:crypto';
import type { ApiError } from '@ramal/core';

export function createUnknownEmail() {
  return `unknown-${randomUUID().slice(0, 8)}@example.com`;
}

/** Resolves with the response body, or with the error body of a refusal. */
export function getResponseBody(request: Promise<object>): Promise<object> {
  return request.catch((error: ApiError) => error.toBody());
}

/** Sends `count` requests one after another and returns their bodies. */
export async function repeatRequest(
  count: number,
  sendRequest: () => Promise<object>,
) {
  const bodies = [];
  for (let index = 0; index < count; index++) {
    bodies.push(await getResponseBody(sendRequest()));
  }
  return bodies;
}

/** Resolves with 'ok' for each fulfilled call and the error code for each refused one. */
export function collectOutcomes(calls: Promise<unknown>[]): Promise<string[]> {
  return Promise.all(
    calls.map(call =>
      call.then(
        () => 'ok',
        error => error.code,
      ),
    ),
  );
}

/** Counts the outcomes of parallel requests by error code, and their successes as `ok`. */
export async function countOutcomes(requests: Promise<unknown>[]) {
  const counts: Record<string, number> = {};
  for (const outcome of await collectOutcomes(requests)) {
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
