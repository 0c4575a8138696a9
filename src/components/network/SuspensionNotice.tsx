/** Tells the users of a suspended business who can lift the suspension. Renders nothing otherwise. */

import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks';
import { Notice } from '../common';

export function SuspensionNotice() {
  const { t } = useTranslation();
  const { business } = useAccount();
  if (!business?.suspended_by) {
    return null;
  }
  return (
    <Notice
      tone="danger"
      icon={Ban}
      title={t('network.suspension.title')}
      message={t(`network.suspension.${business.suspended_by}`, {
        distributor: business.parent_name ?? '',
      })}
      testID="suspension-notice"
    />
  );
}
