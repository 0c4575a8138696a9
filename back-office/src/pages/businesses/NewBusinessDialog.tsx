/** Creates a top-level distributor, or a shop under `parentId`, and invites its owner. */
import { zodResolver } from '@hookform/resolvers/zod';
import { SimpleGrid } from '@mantine/core';
import { hasErrorCode } from '@ramal/core';
import { useMutation } from '@tanstack/react-query';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import type { z } from 'zod';
import { services } from '../../api';
import { AmountInput, FormDialog, showToast } from '../../components';
import { useAmountSchema, useFormatters, useLocale } from '../../hooks';
import {
  BusinessFields,
  InvitationLanguageField,
  localeSchema,
  useBusinessFieldsSchema,
} from './businessFields';

interface NewBusinessDialogProps {
  parentId?: string;
  onClose(): void;
}

export function NewBusinessDialog({
  parentId,
  onClose,
}: NewBusinessDialogProps) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { formatMoney } = useFormatters();
  const formSchema = useBusinessFieldsSchema().extend({
    locale: localeSchema,
    credit_allowance_minor: useAmountSchema({ allowZero: true }),
  });
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      name: '',
      tax_id: '',
      contact_name: '',
      phone: '',
      city: '',
      email: '',
      locale: useLocale(),
      credit_allowance_minor: formatMoney(0),
    },
  });
  const creation = useMutation({
    mutationFn: ({
      credit_allowance_minor,
      ...fields
    }: z.output<typeof formSchema>) =>
      parentId
        ? services.businesses.createBusiness({
            body: { ...fields, parent_business_id: parentId },
          })
        : services.funding.createDistributor({
            body: { ...fields, credit_allowance_minor },
          }),
    onSuccess({ id }, { email }) {
      showToast(t('businesses.create.success', { email }));
      onClose();
      void navigate(`/distributors/${id}`);
    },
    onError(error) {
      if (hasErrorCode(error, 'email_taken')) {
        form.setFocus('email');
      }
    },
  });

  return (
    <FormDialog
      title={t(
        parentId ? 'businesses.addShop.title' : 'businesses.create.distributor',
      )}
      description={t('businesses.create.description')}
      size="40rem"
      submitLabel={t('businesses.create.submit')}
      isDirty={form.formState.isDirty}
      isPending={creation.isPending}
      error={creation.error}
      onSubmit={form.handleSubmit(values => creation.mutate(values))}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <SimpleGrid cols={2}>
          <BusinessFields />
          <InvitationLanguageField />
          {!parentId && (
            <Controller
              control={form.control}
              name="credit_allowance_minor"
              render={({ field, fieldState }) => (
                <AmountInput
                  label={t('businesses.allowance')}
                  description={t('businesses.allowanceHint')}
                  error={fieldState.error?.message}
                  {...field}
                />
              )}
            />
          )}
        </SimpleGrid>
      </FormProvider>
    </FormDialog>
  );
}
