import { ApiError, type DeviceFields } from '@ramal/core';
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
    const { token } = await requestToken(device).catch((error: unknown) => {
      const isCodeInvalid =
        error instanceof ApiError && error.code === 'invalid_code';
      if (!newCredentials || !isCodeInvalid) {
        throw error;
      }
      return publicServices.auth
        .signIn({ body: { ...newCredentials, ...device } })
        .catch(() => Promise.reject(error));
    });
    await sessionManager.startSession(token);
  };
}
