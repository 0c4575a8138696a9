import { ApiError, getErrorMessage, NoResponseError } from '@ramal/core';
import { useTranslation } from 'react-i18next';
import { useLocale } from './useLocale';

/** Returns a function that turns any thrown value into text for the admin. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  const locale = useLocale();
  return error => {
    if (error instanceof ApiError) {
      return getErrorMessage(error.code, locale);
    }
    return t(
      error instanceof NoResponseError
        ? 'common.noResponse'
        : 'common.unexpectedError',
    );
  };
}
