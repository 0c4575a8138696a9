import type { DeviceFields } from '@ramal/core';
import { useLocale } from './useLocale';
import { useRuntime } from './useRuntime';

type RequestToken = (device: DeviceFields) => Promise<{ token: string }>;

/** Returns a function that signs in with the token that `requestToken` gets for this device. */
export function useStartSession() {
  const { sessionManager, platform } = useRuntime();
  const locale = useLocale();
  return async (requestToken: RequestToken): Promise<void> => {
    const { token } = await requestToken({
      device_name: platform.deviceName,
      locale,
    });
    await sessionManager.startSession(token);
  };
}
