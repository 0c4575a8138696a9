import type { Browser, Page } from '@playwright/test';
import type { NotificationPermission } from '../../../src/platform';

export interface PhoneOptions {
  /** The device's language, as a BCP 47 tag. */
  locale?: string;
  colorScheme?: 'light' | 'dark';
  width?: number;
  height?: number;
  notificationPermission?: NotificationPermission;
}

/** Creates a browser context for one phone. With `token`, the app starts signed in. */
export function createPhoneContext(
  browser: Browser,
  appUrl: string,
  token: string | undefined,
  {
    locale = 'en-US',
    colorScheme = 'light',
    width = 390,
    height = 844,
    notificationPermission = 'granted',
  }: PhoneOptions,
) {
  const storedItems = {
    'device:notificationPermission': notificationPermission,
    ...(token && { 'secureStore:session': { id: crypto.randomUUID(), token } }),
  };
  const localStorage = Object.entries(storedItems).map(([name, value]) => ({
    name,
    value: JSON.stringify(value),
  }));
  return browser.newContext({
    baseURL: appUrl,
    viewport: { width, height },
    locale,
    colorScheme,
    // Differs from the network's zone, so that use of the device's zone fails a test.
    timezoneId: 'Asia/Tokyo',
    permissions: ['clipboard-read', 'clipboard-write'],
    storageState: { cookies: [], origins: [{ origin: appUrl, localStorage }] },
  });
}

/** Cuts the app's requests and sockets. Unlike `context.setOffline`, the page can still reload. */
export async function setAirplaneMode(page: Page, isEnabled: boolean) {
  await page.evaluate(
    value => window.device.isAirplaneMode.setValue(value),
    isEnabled,
  );
}

export async function setNotificationPermission(
  page: Page,
  permission: NotificationPermission,
) {
  await page.evaluate(
    value => window.device.notificationPermission.setValue(value),
    permission,
  );
}

/** react-native-web derives AppState from the document's visibility. */
export async function setAppState(page: Page, state: 'active' | 'background') {
  await page.evaluate(
    value => {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    state === 'active' ? 'visible' : 'hidden',
  );
}

/** Returns what the app passed to the clipboard, the share sheet and the notifier. */
export function readDeviceOutput(page: Page) {
  return page.evaluate(() => {
    const { copiedTexts, sharedTexts, sharedFiles, notifications } =
      window.device;
    return { copiedTexts, sharedTexts, sharedFiles, notifications };
  });
}

/** Returns all keys and values in one of the phone's stores, as one string. */
export function readStoredText(
  page: Page,
  store: 'storage' | 'secureStore' = 'storage',
) {
  return page.evaluate(
    prefix =>
      Object.entries(localStorage)
        .filter(([key]) => key.startsWith(prefix))
        .join('\n'),
    `${store}:`,
  );
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('navigation').getByRole('tab', { name }).click();
}

export async function submitSignIn(
  page: Page,
  { email, password }: { email: string; password: string },
) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** Signs out, starting from Home. */
export async function signOut(page: Page) {
  await page.getByRole('button', { name: 'Open profile' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await page.getByRole('heading', { name: 'Sign in to Ramal' }).waitFor();
}
