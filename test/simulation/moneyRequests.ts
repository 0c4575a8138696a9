/** Sends calls that move money as an unreliable phone would, and records every response. */
import { randomUUID } from 'node:crypto';
import type { ErrorCode } from '@ramal/core';
import type { ApiClient } from '../../dev/apiClient';
import type { Random } from '../../dev/random';
import type { ClientRequest } from '../../server/src/ledger/clientRequests';
import { callApi } from './apiCalls';
import type { Actor } from './network';
import type { Simulation } from './simulation';
import { pickWeightedItem, type WeightedItems } from './weights';

const LOST_RESPONSE_PROBABILITY = 0.05;
const MAX_RECOVERY_ATTEMPTS = 50;

export interface MoneyRecord {
  id: string;
}

interface MoneyRequest<Result extends MoneyRecord> {
  operation: ClientRequest['operation'];
  actor: Actor;
  expectedRefusals: ErrorCode[];
  send(api: ApiClient, clientRequestId: string): Promise<Result>;
  /** Returns null once the id is voided. The back office's calls can only be resent. */
  resolve?(api: ApiClient, clientRequestId: string): Promise<Result | null>;
}

/** Every response that a client received for one client_request_id. */
export interface RequestHistory<Result extends MoneyRecord = MoneyRecord> {
  request: MoneyRequest<Result>;
  clientRequestId: string;
  results: Result[];
  isVoided: boolean;
  hasAttemptInDoubt: boolean;
}

type Step = (
  simulation: Simulation,
  random: Random,
  history: RequestHistory,
) => Promise<unknown>;

/** An id that already got a response must get the same one again. */
function getExpectedRefusals({
  request,
  results,
  isVoided,
}: RequestHistory): ErrorCode[] {
  if (results.length > 0) {
    return [];
  }
  return isVoided
    ? ['request_voided']
    : ['request_voided', ...request.expectedRefusals];
}

const sendRequest: Step = async (simulation, random, history) => {
  const { request, clientRequestId } = history;
  const outcome = await callApi(simulation, random, {
    actor: request.actor,
    send: api => request.send(api, clientRequestId),
    expectedRefusals: getExpectedRefusals(history),
  });
  if (
    outcome.status === 'unknown' ||
    random.nextBoolean(LOST_RESPONSE_PROBABILITY)
  ) {
    history.hasAttemptInDoubt = true;
  } else if (outcome.status === 'accepted') {
    history.results.push(outcome.result);
  } else if (outcome.code === 'request_voided') {
    history.isVoided = true;
  }
};

const resolveRequest: Step = async (simulation, random, history) => {
  const { actor, resolve } = history.request;
  if (!resolve) {
    history.hasAttemptInDoubt = false;
    await sendRequest(simulation, random, history);
    return;
  }
  const outcome = await callApi(simulation, random, {
    actor,
    send: api => resolve(api, history.clientRequestId),
  });
  if (outcome.status !== 'accepted') {
    return;
  }
  if (outcome.result) {
    history.results.push(outcome.result);
  } else {
    history.isVoided = true;
  }
};

/** The steps of a pattern run concurrently. */
const SENDING_PATTERNS: WeightedItems<Step[]> = [
  [16, [sendRequest]],
  [2, [sendRequest, sendRequest]],
  [1, [sendRequest, resolveRequest]],
  [1, [sendRequest, sendRequest, resolveRequest]],
];

function isInDoubt({
  hasAttemptInDoubt,
  results,
  isVoided,
}: RequestHistory): boolean {
  return hasAttemptInDoubt && results.length === 0 && !isVoided;
}

async function runSteps(
  simulation: Simulation,
  random: Random,
  history: RequestHistory,
  steps: Step[],
): Promise<void> {
  await Promise.all(steps.map(runStep => runStep(simulation, random, history)));
  for (let attempt = 0; isInDoubt(history); attempt++) {
    if (attempt === MAX_RECOVERY_ATTEMPTS) {
      throw new Error(
        `A ${history.request.operation} is still in doubt after ${attempt} attempts`,
      );
    }
    const runStep = random.pickItem([sendRequest, resolveRequest]);
    await runStep(simulation, random, history);
  }
}

/** Resends or resolves until the outcome is known. Returns undefined for a refusal or a voided id. */
export async function submitMoneyRequest<Result extends MoneyRecord>(
  simulation: Simulation,
  random: Random,
  request: MoneyRequest<Result>,
): Promise<Result | undefined> {
  const history: RequestHistory<Result> = {
    request,
    clientRequestId: randomUUID(),
    results: [],
    isVoided: false,
    hasAttemptInDoubt: false,
  };
  await runSteps(
    simulation,
    random,
    history,
    pickWeightedItem(random, SENDING_PATTERNS),
  );
  simulation.requestHistories.push(history);
  return history.results[0];
}

/** A copy of any earlier request arrives late. */
export async function replayOldRequest(simulation: Simulation, random: Random) {
  if (simulation.requestHistories.length > 0) {
    const history = random.pickItem(simulation.requestHistories);
    await runSteps(simulation, random, history, [sendRequest]);
  }
}
