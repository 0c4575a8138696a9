import type { i18n as I18n } from 'i18next';
import { createI18n } from '../locales';
import type { Platform } from '../platform';
import { createStore, type Store } from '../utils/store';
import { createAppServices, type AppServices } from './appServices';
import { createHttpClient, type HttpClient } from './http/httpClient';
import { resolveLocale, syncLanguage } from './language';
import { createServerClock, type ServerClock } from './serverClock';
import {
  createSessionManager,
  type SessionManager,
} from './session/sessionManager';

/** The app without its screens. Nothing in it depends on React. */
export interface Runtime {
  platform: Platform;
  i18n: I18n;
  clock: ServerClock;
  /** Whether the API is reachable, by the latest request or connectivity event. */
  isOnline: Store<boolean>;
  httpClient: HttpClient;
  /** Sends no token. Authenticated services belong to the session. */
  publicServices: AppServices;
  sessionManager: SessionManager;
}

const runtimesByPlatform = new WeakMap<Platform, Runtime>();

function createRuntime(platform: Platform): Runtime {
  const deviceLocale = resolveLocale(platform.deviceLocale);
  const i18n = createI18n(deviceLocale);
  const clock = createServerClock();
  const isOnline = createStore(true);
  const httpClient = createHttpClient({
    platform,
    getLanguage: () => i18n.language,
    onReachability: isOnline.setValue,
    onServerDate: clock.applyDateHeader,
  });
  const sessionManager = createSessionManager({ platform, httpClient, clock });

  platform.connectivity.subscribe(isOnline.setValue);
  syncLanguage(i18n, sessionManager.state, deviceLocale);

  return {
    platform,
    i18n,
    clock,
    isOnline,
    httpClient,
    publicServices: createAppServices(httpClient.sendRequest),
    sessionManager,
  };
}

/**
 * Returns the one runtime of `platform`. Screens and background tasks run in
 * the same process and must share one session and one cache.
 */
export function getRuntime(platform: Platform): Runtime {
  const runtime = runtimesByPlatform.get(platform) ?? createRuntime(platform);
  runtimesByPlatform.set(platform, runtime);
  return runtime;
}
