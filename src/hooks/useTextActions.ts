import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../components/common/Snackbar';
import { usePlatform } from './useRuntime';

/** The clipboard and the share sheet, with their feedback. */
export function useTextActions() {
  const { t } = useTranslation();
  const { clipboard, share } = usePlatform();
  const showSnackbar = useSnackbar();
  return {
    copyText(text: string): void {
      clipboard.copyText(text);
      showSnackbar(t('common.copied'));
    },
    shareText(text: string): void {
      share
        .shareText(text)
        .catch(() => showSnackbar(t('app.unexpectedError'), 'danger'));
    },
  };
}
