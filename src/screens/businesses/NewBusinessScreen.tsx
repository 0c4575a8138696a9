/** Affiliates a business and sends its invitation. */

import { useTranslation } from 'react-i18next';
import { BusinessForm } from '../../components/businesses';
import { useServices } from '../../hooks';
import type { MainScreenProps } from '../../navigation/types';
import { createBusinessOnce } from '../../services/network/createBusinessOnce';

export function NewBusinessScreen({
  navigation,
  route,
}: MainScreenProps<'NewBusiness'>) {
  const { t } = useTranslation();
  const services = useServices();
  const { parent } = route.params;
  return (
    <BusinessForm
      title={t('businesses.form.newTitle')}
      subtitle={t('businesses.form.newSubtitle', { name: parent.name })}
      submitLabel={t('businesses.form.invite')}
      saveBusiness={submission =>
        createBusinessOnce(services, {
          ...submission,
          parent_business_id: parent.id,
        })
      }
      onSaved={({ id }) =>
        navigation.replace('BusinessDetail', { businessId: id })
      }
    />
  );
}
