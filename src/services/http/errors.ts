import { ApiError } from '@ramal/core';

/** The API did not respond. The server may still have processed the request. */
export class NoResponseError extends Error {
  override readonly name = 'NoResponseError';
}

/** Whether the server refused the request. After any other error the outcome is unknown. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status < 500;
}
