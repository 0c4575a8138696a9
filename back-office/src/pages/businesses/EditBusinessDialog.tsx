/** Edits a business's details. The login e-mail is editable only while its invitation is open. */
import { zodResolver } from '@hookform/resolvers/zod';
import { SimpleGrid } from '@mantine/core';
import { formatPhone, type UpdateBusinessBody } from '@ramal/core';
import { useMutation } from '@tanstack/react-query';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { services } from '../../api';
import { FormDialog, showToast } from '../../components';
import { BusinessFields, useBusinessFieldsSchema } from './businessFields';
import type { BusinessDialogProps } from './types';

export function EditBusinessDialog({ business, onClose }: BusinessDialogProps) {
  const { t } = useTranslation();
  const { id, name, tax_id, contact_name, city } = business;
  const invitedEmail =
    business.owner_status === 'invited' ? business.email : null;
  const form = useForm({
    resolver: zodResolver(useBusinessFieldsSchema().partial({ email: true })),
    defaultValues: {
      name,
      tax_id,
      contact_name,
      city,
      phone: formatPhone(business.phone),
      ...(invitedEmail && { email: invitedEmail }),
    },
  });
  const update = useMutation({
    mutationFn: (body: UpdateBusinessBody) =>
      services.businesses.updateBusiness({ params: { id }, body }),
    onSuccess() {
      showToast(t('businesses.edit.success'));
      onClose();
    },
  });

  return (
    <FormDialog
      title={t('businesses.edit.title')}
      description={invitedEmail ? undefined : t('businesses.emailLocked')}
      size="40rem"
      submitLabel={t('common.save')}
      isDirty={form.formState.isDirty}
      isPending={update.isPending}
      error={update.error}
      onSubmit={form.handleSubmit(values => update.mutate(values))}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <SimpleGrid cols={2}>
          <BusinessFields isEmailLocked={!invitedEmail} />
        </SimpleGrid>
      </FormProvider>
    </FormDialog>
  );
}
