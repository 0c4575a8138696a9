/** Creates or edits a business. Raising its credit limit takes the PIN. */

import { getErrorDetails, type Business } from '@ramal/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage, useFormatters } from '../../hooks';
import { useActionRestriction } from '../../hooks/useActionRestriction';
import { useBusinessMutation } from '../../hooks/useBusinesses';
import {
  useBusinessForm,
  type BusinessFormValues,
} from '../../hooks/useBusinessForm';
import { useDeferredAction } from '../../hooks/useDeferredAction';
import { isPinError } from '../../hooks/usePinSubmission';
import { OfflineBanner } from '../app';
import { Button, DetailRow, Notice, Screen, ScreenHeader } from '../common';
import { PinSheet } from '../network';
import { BusinessFields } from './BusinessFields';

export type BusinessSubmission = BusinessFormValues & { pin?: string };

type BusinessFormProps = {
  title: string;
  subtitle: string;
  submitLabel: string;
  /** Undefined for a new business. */
  business?: Business;
  saveBusiness: (submission: BusinessSubmission) => Promise<Business>;
  onSaved: (business: Business) => void;
};

export function BusinessForm({
  title,
  subtitle,
  submitLabel,
  business,
  saveBusiness,
  onSaved,
}: BusinessFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const describeError = useErrorMessage();
  const restriction = useActionRestriction();
  const { form, clearDraft } = useBusinessForm(business);
  const { mutate, mutateAsync, isPending, isSuccess } = useBusinessMutation(
    async (submission: BusinessSubmission) => {
      const savedBusiness = await saveBusiness(submission);
      await clearDraft();
      return savedBusiness;
    },
  );
  const { deferAction, runDeferredAction } = useDeferredAction();
  const [valuesAwaitingPin, setValuesAwaitingPin] =
    useState<BusinessFormValues>();
  const previousLimitMinor = business?.credit_limit_minor ?? 0;
  const formError = form.formState.errors.root?.message;

  function showError(error: unknown) {
    const field = getErrorDetails(error).field;
    const isFieldError = field === 'email' || field === 'credit_limit_minor';
    form.setError(
      isFieldError ? field : 'root',
      { type: 'server', message: describeError(error) },
      { shouldFocus: isFieldError },
    );
  }

  const submitForm = form.handleSubmit(values => {
    if (values.credit_limit_minor > previousLimitMinor) {
      setValuesAwaitingPin(values);
    } else {
      // These callbacks are skipped after unmounting, so a late response navigates nowhere.
      mutate(values, { onSuccess: onSaved, onError: showError });
    }
  });

  async function submitWithPin(pin: string) {
    if (!valuesAwaitingPin) {
      return;
    }
    try {
      const savedBusiness = await mutateAsync({ ...valuesAwaitingPin, pin });
      deferAction(() => onSaved(savedBusiness));
    } catch (error) {
      if (isPinError(error)) {
        throw error;
      }
      deferAction(() => showError(error));
    }
    setValuesAwaitingPin(undefined);
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          onBack={navigation.goBack}
        />
      }
      footer={
        <>
          {formError ? <Notice tone="danger" message={formError} /> : null}
          <Button
            label={submitLabel}
            loading={isPending || isSuccess}
            disabledReason={restriction}
            onPress={submitForm}
          />
        </>
      }
      testID="business-form"
    >
      <OfflineBanner variant="form" />
      <BusinessFields form={form} business={business} />
      <PinSheet
        visible={valuesAwaitingPin !== undefined}
        title={t('businesses.form.grantCredit')}
        onSubmit={submitWithPin}
        onClose={() => setValuesAwaitingPin(undefined)}
        onHidden={runDeferredAction}
      >
        {valuesAwaitingPin && (
          <>
            <DetailRow
              label={t('businesses.fields.name')}
              value={valuesAwaitingPin.name}
            />
            <DetailRow
              label={t('businesses.form.creditLimit')}
              value={`${formatMoney(previousLimitMinor)} → ${formatMoney(valuesAwaitingPin.credit_limit_minor)}`}
            />
          </>
        )}
      </PinSheet>
    </Screen>
  );
}
