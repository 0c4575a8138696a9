import { API_URL } from '@env';
import Clipboard from '@react-native-clipboard/clipboard';
import axios from 'axios';
import { Platform as Device } from 'react-native';
import { version as appVersion } from '../../../app.json';
import { assertSecureUrl } from '../../services/http/secureUrl';
import { createSocketPushChannel } from '../socketPushChannel';
import type { Platform } from '../types';
import { createBackgroundRefresh } from './backgroundRefresh';
import { createConnectivity } from './connectivity';
import { androidDatePicker, iosDatePicker } from './datePicker';
import { keychainStore } from './keychainStore';
import { createForegroundService, createNotifier } from './notifee';
import { createSecureStore } from './secureStore';
import { share } from './share';
import { appStorage, installationStorage } from './storage';

function parseApiUrl(value: string | undefined): string {
  if (!value) {
    throw new Error(
      'API_URL is not set. Copy .env.example to .env and restart Metro with --reset-cache.',
    );
  }
  return value.replace(/\/+$/, '');
}

function getDeviceName(): string {
  if (Device.OS === 'android') {
    return `${Device.constants.Manufacturer} ${Device.constants.Model}`;
  }
  return 'iPhone';
}

/** Call once from the entry module: the adapters register global handlers. */
export function createNativePlatform(): Platform {
  const isAndroid = Device.OS === 'android';
  const apiUrl = parseApiUrl(API_URL);
  const notifier = createNotifier(installationStorage);
  // NetInfo requests this address itself, without the HTTP client.
  assertSecureUrl(apiUrl, 'https');

  return {
    storage: appStorage,
    installationStorage,
    secureStore: createSecureStore(keychainStore, installationStorage),
    clipboard: { copyText: text => Clipboard.setString(text) },
    share,
    datePicker: isAndroid ? androidDatePicker : iosDatePicker,
    connectivity: createConnectivity(apiUrl),
    notifier,
    backgroundRefresh: createBackgroundRefresh(),
    foregroundService: isAndroid ? createForegroundService() : null,
    deviceLocale: Intl.DateTimeFormat().resolvedOptions().locale,
    deviceName: getDeviceName(),
    appVersion,
    apiUrl,
    httpAdapter: axios.getAdapter('xhr'),
    pushChannel: createSocketPushChannel({
      apiUrl,
      openSocket: url => new WebSocket(url),
      getPermission: notifier.getPermission,
    }),
  };
}
