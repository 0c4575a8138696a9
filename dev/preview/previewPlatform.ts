import { version as appVersion } from '../../app.json';
import type { Platform } from '../../src/platform';
import { createSocketPushChannel } from '../../src/platform/socketPushChannel';
import { backgroundRefresh, createForegroundService } from './backgroundWork';
import { DateInput } from './DateInput';
import { notifier } from './notifier';
import { clipboard, share } from './share';
import { createLocalStorage } from './storage';
import { connectivity, httpAdapter, openSocket } from './transport';

/** The app validates this address; the transport then replaces it with the proxy's. */
const API_URL =
  new URLSearchParams(location.search).get('apiUrl') ??
  'https://localhost:8443';

export function createPreviewPlatform(): Platform {
  return {
    storage: createLocalStorage('storage:'),
    installationStorage: createLocalStorage('installation:'),
    secureStore: createLocalStorage('secureStore:'),
    clipboard,
    share,
    datePicker: { presentation: 'inline', Calendar: DateInput },
    connectivity,
    notifier,
    backgroundRefresh,
    foregroundService: createForegroundService(),
    deviceLocale: navigator.language,
    deviceName: 'Browser preview',
    appVersion,
    apiUrl: API_URL,
    httpAdapter,
    pushChannel: createSocketPushChannel({
      apiUrl: API_URL,
      openSocket,
      getPermission: notifier.getPermission,
    }),
  };
}
