/** Asks before an action. `message` names the consequence. */

import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet, type SheetProps } from './Sheet';

type ConfirmSheetProps = Omit<SheetProps, 'footer' | 'dismissible'> & {
  message?: string;
  confirmLabel: string;
  onConfirm: () => void;
  destructive?: boolean;
  /** Shows a spinner and keeps the sheet open. */
  loading?: boolean;
  disabledReason?: string;
  /** Why the last attempt failed. */
  error?: string;
};

export function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  destructive = false,
  loading = false,
  disabledReason,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      dismissible={!loading}
      footer={
        <>
          {error ? <Notice tone="danger" message={error} /> : null}
          <Button
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            loading={loading}
            disabledReason={disabledReason}
            onPress={onConfirm}
          />
          <Button
            variant="outline"
            label={t('common.goBack')}
            disabled={loading}
            onPress={sheetProps.onClose}
          />
        </>
      }
    >
      {message ? <AppText color="muted">{message}</AppText> : null}
      {children}
    </Sheet>
  );
}
