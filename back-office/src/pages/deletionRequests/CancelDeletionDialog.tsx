/** Cancels a deletion request on behalf of its author. */
import type { DeletionRequest } from '@ramal/core/admin';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { services } from '../../api';
import { FormDialog, showToast } from '../../components';

interface CancelDeletionDialogProps {
  request: DeletionRequest;
  onClose(): void;
}

export function CancelDeletionDialog({
  request: { id, display_name, email },
  onClose,
}: CancelDeletionDialogProps) {
  const { t } = useTranslation();
  const cancellation = useMutation({
    mutationFn: () =>
      services.deletionRequests.cancelDeletionRequest({ params: { id } }),
    onSuccess() {
      showToast(t('deletionRequests.restored'));
      onClose();
    },
  });
  return (
    <FormDialog
      title={t('deletionRequests.cancelTitle')}
      description={t('deletionRequests.cancelDescription', {
        name: display_name,
        email,
      })}
      submitLabel={t('deletionRequests.restore')}
      isPending={cancellation.isPending}
      error={cancellation.error}
      onSubmit={() => cancellation.mutate()}
      // A Cancel button would be ambiguous in this dialog.
      onBack={onClose}
      onClose={onClose}
    />
  );
}
