/** Confirms an action on a business that takes no input, naming its consequence. */
import type { UpdateBusinessBody } from '@ramal/core';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { services } from '../../api';
import { FormDialog, showToast } from '../../components';
import type { BusinessDialogProps } from './types';

function updateBusiness(id: string, body: UpdateBusinessBody) {
  return services.businesses.updateBusiness({ params: { id }, body });
}

const REQUESTS = {
  suspend: (id: string) => updateBusiness(id, { status: 'suspended' }),
  reactivate: (id: string) => updateBusiness(id, { status: 'active' }),
  promote: (id: string) => updateBusiness(id, { is_distributor: true }),
  resendInvitation: (id: string) =>
    services.businesses.resendInvitation({ params: { id } }),
  remove: (id: string) =>
    services.businesses.removeBusiness({ params: { id } }),
};

export function isDestructiveAction(action: string): boolean {
  return action === 'suspend' || action === 'remove';
}

export function ConfirmActionDialog({
  action,
  business,
  onClose,
}: BusinessDialogProps & { action: keyof typeof REQUESTS }) {
  const { t } = useTranslation();
  const { id, name } = business;
  const email = business.email ?? '';
  const mutation = useMutation({
    mutationFn: () => REQUESTS[action](id),
    onSuccess() {
      showToast(t(`businesses.${action}.success`, { name, email }));
      onClose();
    },
  });
  return (
    <FormDialog
      title={t(`businesses.${action}.title`)}
      description={t(`businesses.${action}.description`, { name, email })}
      submitLabel={t(`businesses.${action}.title`)}
      destructive={isDestructiveAction(action)}
      isPending={mutation.isPending}
      error={mutation.error}
      onSubmit={() => mutation.mutate()}
      onClose={onClose}
    />
  );
}
