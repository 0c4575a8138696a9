/** Edits a business. A corrected e-mail gets a new invitation. */

import type { Business } from '@ramal/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BusinessForm,
  BusinessLoader,
  type BusinessSubmission,
} from '../../components/businesses';
import { useSnackbar } from '../../components/common';
import { useServices } from '../../hooks';
import { isEmailEditable } from '../../hooks/useBusinessForm';
import type { MainScreenProps } from '../../navigation/types';

export function EditBusinessScreen({ route }: MainScreenProps<'EditBusiness'>) {
  return (
    <BusinessLoader businessId={route.params.businessId}>
      {business => <EditBusinessForm initialBusiness={business} />}
    </BusinessLoader>
  );
}

function EditBusinessForm({ initialBusiness }: { initialBusiness: Business }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const showSnackbar = useSnackbar();
  const [business] = useState(initialBusiness);

  function saveBusiness({
    email,
    credit_limit_minor,
    ...fields
  }: BusinessSubmission) {
    // An untouched limit is left out, so that it cannot undo a change made elsewhere.
    const isLimitChanged = credit_limit_minor !== business.credit_limit_minor;
    return services.businesses.updateBusiness({
      params: { id: business.id },
      body: {
        ...fields,
        ...(isLimitChanged && { credit_limit_minor }),
        ...(isEmailEditable(business) && { email }),
      },
    });
  }

  function finishEdit({ email }: Business) {
    showSnackbar(
      t(
        email === business.email
          ? 'businesses.form.saved'
          : 'businesses.invitation.resent',
      ),
    );
    navigation.goBack();
  }

  return (
    <BusinessForm
      title={t('businesses.form.editTitle')}
      subtitle={business.name}
      submitLabel={t('common.save')}
      business={business}
      saveBusiness={saveBusiness}
      onSaved={finishEdit}
    />
  );
}
