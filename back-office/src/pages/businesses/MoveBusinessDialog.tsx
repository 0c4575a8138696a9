/** Moves a business to another distributor, or a distributor to the top level. */
import { zodResolver } from '@hookform/resolvers/zod';
import { Checkbox } from '@mantine/core';
import { idSchema } from '@ramal/core';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { services } from '../../api';
import { BusinessSelect, MoneyDialog } from '../../components';
import { useFormatters } from '../../hooks';
import type { BusinessDialogProps } from './types';

const formSchema = z.object({ parent_business_id: idSchema.nullable() });

export function MoveBusinessDialog({ business, onClose }: BusinessDialogProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { id, name, parent_name } = business;
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { parent_business_id: '' },
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'parent_business_id',
  });
  const isTopLevel = field.value === null;

  async function getSummary({
    parent_business_id: parentId,
  }: z.output<typeof formSchema>) {
    const parent = parentId
      ? await services.businesses.getBusiness({ params: { id: parentId } })
      : null;
    return {
      details: [
        { label: t('common.business'), value: name },
        {
          label: t('common.balance'),
          value: formatMoney(business.balance_minor),
        },
        {
          label: t('businesses.creditLimit'),
          value: formatMoney(business.credit_limit_minor),
        },
        {
          label: t('businesses.move.from'),
          value: parent_name ?? t('businesses.topLevel'),
        },
        {
          label: t('businesses.move.to'),
          value: parent?.name ?? t('businesses.topLevel'),
          emphasized: true,
        },
      ],
      warning: parent_name
        ? t('businesses.move.warning', { name: parent_name })
        : undefined,
    };
  }

  return (
    <MoneyDialog
      title={t('businesses.move.title')}
      description={t('businesses.move.description', { name })}
      form={form}
      getSummary={getSummary}
      confirmLabel={t('businesses.move.submit')}
      sendRequest={(values, confirmation) =>
        services.businessAdministration.moveBusiness({
          params: { id },
          body: { ...values, ...confirmation },
        })
      }
      successMessage={t('businesses.move.success', { name })}
      onClose={onClose}
    >
      <BusinessSelect
        label={t('businesses.move.target')}
        distributorsOnly
        excludedIds={[id, business.parent_business_id]}
        data-autofocus
        error={fieldState.error && t('businesses.chooseDistributor')}
        {...field}
        value={field.value ?? ''}
        disabled={isTopLevel}
      />
      {business.is_distributor && parent_name && (
        <Checkbox
          label={t('businesses.move.toTopLevel')}
          checked={isTopLevel}
          onChange={event => field.onChange(event.target.checked ? null : '')}
        />
      )}
    </MoneyDialog>
  );
}
