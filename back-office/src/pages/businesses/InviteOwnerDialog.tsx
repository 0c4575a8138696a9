/** Hands a business to a new owner. The current one loses access. */
import { zodResolver } from '@hookform/resolvers/zod';
import { SimpleGrid } from '@mantine/core';
import { formatPhone } from '@ramal/core';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { services } from '../../api';
import { MoneyDialog } from '../../components';
import { useFormatters, useLocale } from '../../hooks';
import {
  BusinessField,
  InvitationLanguageField,
  localeSchema,
  useBusinessFieldsSchema,
} from './businessFields';
import type { BusinessDialogProps } from './types';

export function InviteOwnerDialog({ business, onClose }: BusinessDialogProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const formSchema = useBusinessFieldsSchema()
    .pick({ contact_name: true, phone: true, email: true })
    .extend({ locale: localeSchema });
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      contact_name: '',
      phone: '',
      email: '',
      locale: useLocale(),
    },
  });

  return (
    <MoneyDialog
      title={t('businesses.inviteOwner.title')}
      description={t('businesses.inviteOwner.description', {
        name: business.name,
      })}
      form={form}
      getSummary={({ contact_name, phone, email }) => ({
        details: [
          { label: t('common.business'), value: business.name },
          {
            label: t('common.balance'),
            value: formatMoney(business.balance_minor),
          },
          { label: t('businesses.inviteOwner.owner'), value: contact_name },
          { label: t('businesses.fields.phone'), value: formatPhone(phone) },
          { label: t('businesses.fields.email'), value: email },
        ],
        warning: business.email
          ? t('businesses.inviteOwner.warning', { email: business.email })
          : undefined,
      })}
      confirmLabel={t('businesses.inviteOwner.submit')}
      destructive
      sendRequest={(values, confirmation) =>
        services.businessAdministration.inviteOwner({
          params: { id: business.id },
          body: { ...values, ...confirmation },
        })
      }
      successMessage={t('businesses.inviteOwner.success')}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <BusinessField name="contact_name" data-autofocus />
        <BusinessField name="email" type="email" />
        <SimpleGrid cols={2}>
          <BusinessField name="phone" type="tel" />
          <InvitationLanguageField />
        </SimpleGrid>
      </FormProvider>
    </MoneyDialog>
  );
}
