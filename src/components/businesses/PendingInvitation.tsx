/** Where a pending business's invitation went, and the actions that resend or correct it. */

import type { Business } from '@ramal/core';
import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { useErrorMessage, useServices } from '../../hooks';
import { useActionRestriction } from '../../hooks/useActionRestriction';
import { useBusinessMutation } from '../../hooks/useBusinesses';
import { Button, Grid, Notice, useSnackbar } from '../common';

type PendingInvitationProps = { business: Business };

export function PendingInvitation({
  business: { id, email },
}: PendingInvitationProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const showSnackbar = useSnackbar();
  const describeError = useErrorMessage();
  const restriction = useActionRestriction();
  const { mutate, isPending } = useBusinessMutation(() =>
    services.businesses.resendInvitation({ params: { id } }),
  );

  function resendInvitation() {
    mutate(undefined, {
      onSuccess: () => showSnackbar(t('businesses.invitation.resent')),
      onError: error => showSnackbar(describeError(error), 'danger'),
    });
  }

  return (
    <>
      <Notice
        icon={Mail}
        title={t('businesses.invitation.sentTo', { email: email ?? '' })}
        message={t('businesses.invitation.explanation')}
      />
      <Grid columnCount={2} gap="md">
        <Button
          compact
          label={t('businesses.invitation.resend')}
          loading={isPending}
          disabledReason={restriction}
          onPress={resendInvitation}
        />
        <Button
          compact
          variant="outline"
          label={t('businesses.invitation.correct')}
          onPress={() =>
            navigation.navigate('EditBusiness', { businessId: id })
          }
        />
      </Grid>
    </>
  );
}
