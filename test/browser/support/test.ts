import {
  test as base,
  expect,
  type BrowserContext,
  type Page,
} from '@playwright/test';
import { createAppPreviewConfig } from '../../../dev/vite/appPreview';
import { serveBuild } from '../../../dev/vite/webServer';
import { startTestServer, type TestServer } from '../../support/testServer';
import { collectPageErrors } from './pageErrors';
import { createPhoneContext, type PhoneOptions } from './phone';

interface WorkerFixtures {
  /** The real server with its jobs running, shared by the tests of one worker. */
  server: TestServer;
  appUrl: string;
}

interface TestFixtures {
  /** Console errors and uncaught exceptions. Any that remain fail the test. */
  pageErrors: string[];
  /** Opens the app on a new phone, signed in when `user` is given. */
  openPhone(user?: { token: string }, options?: PhoneOptions): Promise<Page>;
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
});
