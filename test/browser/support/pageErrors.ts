import type { BrowserContext } from '@playwright/test';

/** Chromium logs these itself for requests that a test makes fail on purpose. */
const NETWORK_LOG_PATTERN =
  /^(Failed to load resource: (net::|the server responded with a status of 4)|WebSocket connection to .* failed)/;

/** Appends every console error and uncaught exception in `context` to `errors`. */
export function collectPageErrors(
  context: BrowserContext,
  errors: string[],
): void {
  context.on('weberror', webError =>
    errors.push(webError.error().stack ?? webError.error().message),
  );
  context.on('console', message => {
    if (
      message.type() === 'error' &&
      !NETWORK_LOG_PATTERN.test(message.text())
    ) {
      errors.push(message.text());
    }
  });
}
