import { ApiError, type ErrorCode } from '@ramal/core';

/** The API's response did not arrive, so the request may or may not have taken effect. */
export class NoResponseError extends Error {
  override readonly name = 'NoResponseError';
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Whether the server refused the request, which proves that it changed nothing. */
export function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.status < 500;
}
