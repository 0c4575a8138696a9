/** Calls every route that the server registers, as every kind of caller. The table is in rows/. */
import { subscribe } from 'node:diagnostics_channel';
import { ApiError } from '@ramal/core';
import { describe, expect, it } from 'vitest';
import { fullContract } from '../../dev/apiClient';
import { setUpTestServer } from '../support/setUpTestServer';
import { CALLER_NAMES, createScenario } from './accessTable';
import * as rowsByResource from './rows';
import { ROWS_OUTSIDE_CONTRACT } from './rowsOutsideContract';

const servedRoutes = [];

subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => {
    // Fastify derives a HEAD route, with the same hooks, from each GET route.
    const methods = [method].flat().filter(name => name !== 'HEAD');
    servedRoutes.push(...methods.map(name => `${name} ${url}`));
  }),
);

const server = setUpTestServer({
  overrides: { METRICS_TOKEN: crypto.randomUUID() },
});

const contractEntries = Object.entries(fullContract).flatMap(
  ([resource, routes]) =>
    Object.entries(routes).map(([name, { method, path }]) => [
      `${method} ${path}`,
      rowsByResource[resource]?.[name],
    ]),
);
const tableEntries = [
  ...contractEntries.filter(([, row]) => row),
  ...Object.entries(ROWS_OUTSIDE_CONTRACT),
];

async function getOutcome(row, scenario, callerName) {
  try {
    const response = await row.sendRequest(scenario[callerName], scenario);
    const text = Buffer.isBuffer(response)
      ? response.toString()
      : JSON.stringify(response);
    const { businessId, userId, email } = scenario.owner;
    return [businessId, userId, email].some(identifier =>
      text.includes(identifier),
    )
      ? 'sees_owner'
      : 'ok';
  } catch (error) {
    if (error instanceof ApiError) {
      return error.code;
    }
    throw error;
  }
}

describe('the access table', () => {
  const tableRoutes = tableEntries.map(([route]) => route);

  it('has a row for every route of the contract', () => {
    expect(
      contractEntries.filter(([, row]) => !row).map(([route]) => route),
    ).toEqual([]);
  });

  it('lists exactly the routes that the server registers', () => {
    expect(tableRoutes.toSorted()).toEqual(servedRoutes.toSorted());
  });
});

it.each(tableEntries)('%s', async (_route, row) => {
  const scenario = await createScenario(server);

  const outcomes = {};
  for (const callerName of CALLER_NAMES) {
    outcomes[callerName] = await getOutcome(row, scenario, callerName);
  }

  expect(outcomes).toEqual(row.expected);
});
