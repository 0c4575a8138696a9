import {
  test as base,
  expect,
  type BrowserContext,
  type Page,
} from '@playwright/test';
import { createAppPreviewConfig } from '../../../dev/vite/appPreview';
import { serveBuild } from '../../../dev/vite/webServer';
import { startTestServer, type TestServer } from '../../support/testServer';
import {
  createBackOfficeContext,
  startTlsRelay,
  type BackOfficeOptions,
} from './backOffice';
import { collectPageErrors } from './pageErrors';
import { createPhoneContext, type PhoneOptions } from './phone';

interface WorkerFixtures {
  /** The real server with its jobs running, shared by the tests of one worker. */
  server: TestServer;
  appUrl: string;
  backOfficeOrigin: string;
}

interface TestFixtures {
  /** Console errors and uncaught exceptions. Any that remain fail the test. */
  pageErrors: string[];
  /** Opens the app on a new phone, signed in when `user` is given. */
  openPhone(user?: { token: string }, options?: PhoneOptions): Promise<Page>;
  /** Opens the back office in a new browser, signed in when `admin` is given. */
  openBackOffice(
    admin?: { token: string },
    options?: BackOfficeOptions,
  ): Promise<Page>;
  resetFakes: void;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  server: [
    async ({}, provide) => {
      const server = await startTestServer({ isRealTime: true });
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  appUrl: [
    async ({ server }, provide) => {
      const preview = await serveBuild(
        createAppPreviewConfig({
          apiUrl: server.url,
          ca: server.certificates.ca,
          port: 0,
        }),
      );
      await provide(preview.url);
      await preview.close();
    },
    { scope: 'worker' },
  ],

  backOfficeOrigin: [
    async ({ server }, provide) => {
      const relay = await startTlsRelay(server.url, server.certificates.ca);
      await provide(relay.origin);
      await relay.close();
    },
    { scope: 'worker' },
  ],

  resetFakes: [
    async ({ server }, provide) => {
      await provide();
      server.provider.reset();
      server.smtp.reset();
    },
    { auto: true },
  ],

  async pageErrors({}, provide) {
    const pageErrors: string[] = [];
    await provide(pageErrors);
    expect(pageErrors, 'console errors and uncaught exceptions').toEqual([]);
  },

  async context({ context, pageErrors }, provide) {
    collectPageErrors(context, pageErrors);
    await provide(context);
  },

  async openPhone({ browser, appUrl, pageErrors }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async (user, options = {}) => {
      const context = await createPhoneContext(
        browser,
        appUrl,
        user?.token,
        options,
      );
      contexts.push(context);
      collectPageErrors(context, pageErrors);
      const page = await context.newPage();
      await page.goto('/');
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
  },

  async openBackOffice({ browser, backOfficeOrigin, pageErrors }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async (admin, options = {}) => {
      const context = await createBackOfficeContext(
        browser,
        backOfficeOrigin,
        admin?.token,
        options,
      );
      contexts.push(context);
      collectPageErrors(context, pageErrors);
      const page = await context.newPage();
      await page.goto(options.path ?? '/');
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
