import { ApiError, type DeviceFields } from '@ramal/core';
import { createApiServices } from '../../api/services';
import { startSession } from '../../api/session';
import { i18n, matchLocale } from '../../locales';

export function getDeviceFields(): DeviceFields {
  return {
    device_name: i18n.t('auth.backOffice'),
    locale: matchLocale([i18n.language]),
  };
}

/** Keeps `token` if it is an admin's. Any other role's is revoked and rejected as forbidden. */
export async function startAdminSession({
  token,
}: {
  token: string;
}): Promise<void> {
  const tokenServices = createApiServices(() => token);
  const { role } = await tokenServices.account.getAccount();
  if (role !== 'admin') {
    await tokenServices.auth.signOut();
    throw new ApiError('forbidden', `Role ${role} may not use the back office`);
  }
  startSession(token);
}
