/** Asks the business's distributor for balance. */

import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../components/app';
import {
  Button,
  Notice,
  Screen,
  ScreenHeader,
  useSnackbar,
} from '../../components/common';
import { AmountNoteFields, SuspensionNotice } from '../../components/network';
import { HeaderBalance } from '../../components/sales';
import {
  useAccount,
  useErrorMessage,
  useFormatters,
  useServices,
} from '../../hooks';
import { useActionRestriction } from '../../hooks/useActionRestriction';
import { useAmountForm } from '../../hooks/useAmountForm';
import {
  useBalanceRequests,
  useRequestMutation,
} from '../../hooks/useBalanceRequests';
import type { MainScreenProps } from '../../navigation/types';

export function BalanceRequestFormScreen({
  navigation,
}: MainScreenProps<'BalanceRequestForm'>) {
  const { t } = useTranslation();
  const services = useServices();
  const showSnackbar = useSnackbar();
  const describeError = useErrorMessage();
  const { formatMoney } = useFormatters();
  const restriction = useActionRestriction();
  const distributorName = useAccount().business?.parent_name ?? '';
  const { form, clearDraft } = useAmountForm({
    draft: { name: 'balanceRequest' },
  });
  const sentRequests = useBalanceRequests('sent').data?.pages[0]?.items;

  const { mutate, isPending, isSuccess, error } = useRequestMutation(
    async ({ amount, note }: { amount: number; note: string }) => {
      const request = await services.balanceRequests.createBalanceRequest({
        body: { amount_minor: amount, note },
      });
      await clearDraft();
      return request;
    },
  );
  const isSubmitted = isPending || isSuccess;
  const openRequest = isSubmitted
    ? undefined
    : sentRequests?.find(request => request.status === 'open');

  function finishForm() {
    showSnackbar(t('requests.form.sent', { name: distributorName }));
    navigation.goBack();
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('requests.form.title')}
          subtitle={t('requests.form.subtitle', { name: distributorName })}
          onBack={navigation.goBack}
          right={<HeaderBalance />}
        />
      }
      footer={
        <>
          {error && !openRequest && (
            <Notice tone="danger" message={describeError(error)} />
          )}
          <Button
            label={t('requests.form.send')}
            loading={isSubmitted}
            disabledReason={
              restriction ?? (openRequest && t('requests.form.oneAtATime'))
            }
            onPress={form.handleSubmit(values =>
              mutate(values, { onSuccess: finishForm }),
            )}
          />
        </>
      }
      testID="request-form"
    >
      <OfflineBanner variant="form" />
      <SuspensionNotice />
      {openRequest && (
        <Notice
          message={t('requests.form.alreadyOpen', {
            amount: formatMoney(openRequest.amount_minor),
          })}
          action={{
            label: t('requests.form.seeRequest'),
            onPress: () =>
              navigation.popTo('Tabs', {
                screen: 'Requests',
                params: { view: 'sent' },
              }),
          }}
        />
      )}
      <AmountNoteFields form={form} noteHint={t('requests.form.noteHint')} />
    </Screen>
  );
}
