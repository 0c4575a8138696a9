import { ApiError, type ErrorCode } from '@ramal/core';
import { createApiClient, type ApiClient } from '../../dev/apiClient';
import type { Random } from '../../dev/random';
import { createSession } from '../../server/src/accounts/sessions';
import type { Actor } from './network';
import type { Simulation } from './simulation';

/** What a client sees of a killed server. A timeout is not among them: it means a deadlock. */
const CONNECTION_ERROR_CODES: unknown[] = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'UND_ERR_DESTROYED',
  'UND_ERR_SOCKET',
];

export interface ApiCall<Result> {
  actor: Actor;
  send(api: ApiClient): Promise<Result>;
  /** Any other refusal is a violation. */
  expectedRefusals?: readonly ErrorCode[];
}

type CallOutcome<Result> =
  | { status: 'accepted'; result: Result }
  | { status: 'refused'; code: ErrorCode }
  | { status: 'unknown' };

/** Sends one request to a random server. */
export async function callApi<Result>(
  simulation: Simulation,
  random: Random,
  call: ApiCall<Result>,
): Promise<CallOutcome<Result>> {
  const { cluster, context, network, report } = simulation;
  const { actor, send, expectedRefusals = [] } = call;
  report.incrementCount('HTTP requests');
  try {
    const result = await cluster.callServer(random, server =>
      send(createApiClient(server, actor.token)),
    );
    return { status: 'accepted', result };
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    // The cause of an internal error is checked in the server's log.
    if (code === 'internal_error' || CONNECTION_ERROR_CODES.includes(code)) {
      report.incrementCount('HTTP requests interrupted by a fault');
      return { status: 'unknown' };
    }
    if (!(error instanceof ApiError)) {
      throw error;
    }
    // A jump of the clock can pass an admin's 12 idle hours.
    if (error.code === 'unauthorized' && actor === network.admin) {
      actor.token = await createSession(
        { db: context.db, now: context.clock.now() },
        { id: actor.userId, role: 'admin' },
      );
      return callApi(simulation, random, call);
    }
    report.incrementCount(`refusals: ${error.code}`);
    if (!expectedRefusals.includes(error.code)) {
      report.addViolation('every refusal has a valid reason', error.toBody());
    }
    return { status: 'refused', code: error.code };
  }
}
