import underPressure from '@fastify/under-pressure';
import { ApiError } from '@ramal/core';
import type { FastifyInstance } from 'fastify';
import { sendError } from '../http/errorHandler';
import type { Settings } from '../settings';

const RETRY_AFTER_SECONDS = 5;

/** Refuses new requests before any work is done on them, while the event loop lags. */
export async function registerLoadShedding(
  app: FastifyInstance,
  { maxEventLoopDelayMs }: Settings,
): Promise<void> {
  const overloadError = new ApiError(
    'overloaded',
    `Event loop delay exceeds ${maxEventLoopDelayMs} ms`,
    { retry_after_seconds: RETRY_AFTER_SECONDS },
  );
  await app.register(underPressure, {
    maxEventLoopDelay: maxEventLoopDelayMs,
    pressureHandler: (request, reply) =>
      sendError(overloadError, request, reply),
  });
}
