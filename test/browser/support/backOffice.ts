import { once } from 'node:events';
import { createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { connect } from 'node:tls';
import type { Browser, Locator, Page } from '@playwright/test';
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

/** Fills the fields whose labels are the keys of `values`. */
export async function fillFields(
  scope: Page | Locator,
  values: Record<string, string>,
) {
  for (const [label, value] of Object.entries(values)) {
    await scope.getByLabel(label, { exact: true }).fill(value);
  }
}

/** Searches for a business in the open dialog's picker and chooses it. */
export async function chooseBusiness(page: Page, name: string) {
  await page.getByRole('dialog').getByRole('combobox').fill(name);
  await page.getByRole('option', { name }).click();
}

/** Opens the deposit dialog and completes its first step. */
export async function reviewDeposit(
  page: Page,
  deposit: { distributorName: string; amount: string; slip: string },
) {
  await page.getByRole('button', { name: 'Record deposit' }).click();
  await chooseBusiness(page, deposit.distributorName);
  await fillFields(page.getByRole('dialog'), {
    Amount: deposit.amount,
    'Bank slip': deposit.slip,
  });
  await page.getByRole('button', { name: 'Review' }).click();
}

export async function submitAdminActivation(
  page: Page,
  {
    email,
    code,
    password,
    pin,
    repeatedPin = pin,
  }: {
    email: string;
    code: string;
    password: string;
    pin: string;
    repeatedPin?: string;
  },
) {
  await enterDigits(page, 'Invitation code', code);
  await fillFields(page, { 'E-mail': email, 'New password': password });
  await enterDigits(page, 'Transaction PIN', pin);
  await enterDigits(page, 'Repeat the PIN', repeatedPin);
  await page.getByRole('checkbox').check();
  await page.getByRole('button', { name: 'Activate account' }).click();
}
