import type { DeviceFields } from '@ramal/core';
import { recoverLostResponse } from '../services';
import { useLocale } from './useLocale';
import { useRuntime } from './useRuntime';

type RequestToken = (device: DeviceFields) => Promise<{ token: string }>;

/**
 * Returns a function that signs in with the token that `requestToken` gets for this device.
 * Pass `newCredentials` when the request sets a password: if an earlier request used the
 * code up and its response was lost, they sign in instead.
 */
export function useStartSession() {
  const { sessionManager, platform, publicServices } = useRuntime();
  const device = { device_name: platform.deviceName, locale: useLocale() };

  return async function startSession(
    requestToken: RequestToken,
    newCredentials?: { email: string; password: string },
  ): Promise<void> {
    const { token } = await recoverLostResponse(requestToken(device), {
      replayErrorCode: 'invalid_code',
      confirmChange:
        newCredentials &&
        (() =>
          publicServices.auth.signIn({
            body: { ...newCredentials, ...device },
          })),
    });
    await sessionManager.startSession(token);
  };
}
