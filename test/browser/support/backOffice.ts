import { once } from 'node:events';
import { createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { connect } from 'node:tls';
import type { Browser, Page } from '@playwright/test';
import { listenOnLoopback } from '../../../dev/loopback';

export interface BackOfficeOptions {
  /** Relative to the back office's base, such as `deposits?status=reversed`. */
  path?: string;
  locale?: string;
  colorScheme?: 'light' | 'dark';
  width?: number;
  height?: number;
}

/**
 * Relays loopback connections to the server over TLS, verified against `ca`, which Chromium
 * has no option to trust. The bytes pass unchanged, so the browser gets the server's own headers.
 */
export async function startTlsRelay(serverUrl: string, ca: string) {
  const { hostname, port } = new URL(serverUrl);
  const sockets = new Set<Socket>();
  const relay = createServer({ noDelay: true }, socket => {
    sockets.add(socket);
    const upstream = connect({ host: hostname, port: Number(port), ca });
    pipeline(socket, upstream.setNoDelay(), socket, () =>
      sockets.delete(socket),
    );
  });

  return {
    origin: `http://localhost:${await listenOnLoopback(relay)}`,
    async close() {
      sockets.forEach(socket => socket.destroy());
      await once(relay.close(), 'close');
    },
  };
}

/** Creates a desktop browser context. With `token`, the back office starts signed in. */
export async function createBackOfficeContext(
  browser: Browser,
  origin: string,
  token: string | undefined,
  {
    locale = 'en-US',
    colorScheme = 'light',
    width = 1360,
    height = 820,
  }: BackOfficeOptions = {},
) {
  const localStorage = token ? [{ name: 'ramal.token', value: token }] : [];
  const context = await browser.newContext({
    baseURL: `${origin}/office/`,
    viewport: { width, height },
    locale,
    colorScheme,
    // axe would otherwise measure contrast in the middle of a fade.
    reducedMotion: 'reduce',
    // Differs from the network's zone, so that use of the browser's zone fails a test.
    timezoneId: 'Asia/Tokyo',
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
  });
  // Chromium logs no error for a violation that the page catches, such as a probe for eval.
  await context.addInitScript(() => {
    document.addEventListener('securitypolicyviolation', event =>
      console.error(
        `${event.violatedDirective} blocked ${event.blockedURI} in ${event.sourceFile}`,
      ),
    );
  });
  return context;
}

export async function openSection(page: Page, name: string) {
  await page
    .getByRole('navigation', { name: 'Sections' })
    .getByRole('link', { name })
    .click();
}

/** Types into the boxes of a PIN or a code. */
export async function enterDigits(page: Page, label: string, digits: string) {
  await page
    .getByLabel(`${label}, digit 1`, { exact: true })
    .pressSequentially(digits);
}

/** Completes the second step of a money dialog. */
export async function confirmWithPin(page: Page, pin: string) {
  await enterDigits(page, 'Your transaction PIN', pin);
  await page.keyboard.press('Enter');
}
