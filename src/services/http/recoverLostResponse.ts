import { hasErrorCode, type ErrorCode } from '@ramal/core';

interface RecoveryOptions<Result> {
  /** How the server refuses a repetition, because the first request consumed its credential. */
  replayErrorCode: ErrorCode;
  /** Tries the new credential. Leave it out when no earlier request can have succeeded. */
  confirmChange: (() => Promise<Result>) | undefined;
}

/**
 * Awaits a request that sets a credential. An earlier copy of it may have succeeded with its
 * response lost, so a `replayErrorCode` refusal stands only if `confirmChange` fails too.
 */
export async function recoverLostResponse<Result>(
  request: Promise<Result>,
  { replayErrorCode, confirmChange }: RecoveryOptions<Result>,
): Promise<Result> {
  try {
    return await request;
  } catch (error) {
    const mayBeReplay = hasErrorCode(error, replayErrorCode);
    if (!mayBeReplay || !confirmChange) {
      throw error;
    }
    return confirmChange().catch(() => Promise.reject(error));
  }
}
