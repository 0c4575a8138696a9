import type { Dispatcher } from 'undici';

export interface RequestFailure {
  status: 'not_sent' | 'unknown';
  cause: string;
}

type RequestResult =
  { status: 'responded'; statusCode: number; body: Buffer } | RequestFailure;

function getErrorCode(error: NodeJS.ErrnoException): string {
  return error.code ?? error.message;
}

/**
 * Writes a request at most once and never rejects. `timeoutMs` covers queueing,
 * connecting and the whole response.
 *
 * undici calls `onRequestStart` after the TLS handshake, synchronously before
 * it writes the first byte. A failure before that call is therefore `not_sent`,
 * whatever its error code, and any later one is `unknown`.
 */
export function sendRequestOnce(
  dispatcher: Dispatcher,
  request: Dispatcher.DispatchOptions,
  timeoutMs: number,
): Promise<RequestResult> {
  return new Promise(resolve => {
    let startedRequest: Dispatcher.DispatchController | undefined;
    let hasFailed = false;
    let statusCode = 0;
    const chunks: Buffer[] = [];

    const timer = setTimeout(() => {
      reportFailure(`no response within ${timeoutMs} ms`);
      startedRequest?.abort(new Error('request timed out'));
    }, timeoutMs);

    function reportFailure(cause: string): void {
      hasFailed = true;
      clearTimeout(timer);
      resolve({ status: startedRequest ? 'unknown' : 'not_sent', cause });
    }

    dispatcher.dispatch(request, {
      onRequestStart(controller) {
        // A connection can open after the timeout was reported as `not_sent`,
        // and undici can requeue a request whose socket it closed itself.
        if (hasFailed || startedRequest) {
          controller.abort(new Error('late or repeated write prevented'));
        } else {
          startedRequest = controller;
        }
      },
      onResponseStart(_controller, responseStatusCode) {
        statusCode = responseStatusCode;
      },
      onResponseData(_controller, chunk) {
        chunks.push(chunk);
      },
      onResponseEnd() {
        clearTimeout(timer);
        resolve({
          status: 'responded',
          statusCode,
          body: Buffer.concat(chunks),
        });
      },
      onResponseError(_controller, error) {
        reportFailure(getErrorCode(error));
      },
    });
  });
}
