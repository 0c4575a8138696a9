/** What Ramal collects and why. Shown at activation and in Profile. */

import { ERASURE_DELAY_DAYS } from '@ramal/core';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { AppText, Card, Column, IconTile, Row } from '../common';

const TOPICS = [
  { key: 'person', icon: UserRound, tone: 'brand' },
  { key: 'business', icon: Store, tone: 'violet' },
  { key: 'transactions', icon: ReceiptText, tone: 'success' },
  { key: 'device', icon: Smartphone, tone: 'blue' },
  { key: 'recipients', icon: Eye, tone: 'warning' },
  { key: 'retention', icon: Clock, tone: 'neutral' },
] as const;

export function PrivacyNotice() {
  const { t } = useTranslation();
  return (
    <Card gap="lg">
      {TOPICS.map(({ key, icon, tone }) => (
        <Row key={key} align="flex-start">
          <IconTile icon={icon} tone={tone} />
          <Column fill gap="none">
            <AppText variant="bodyStrong">
              {t(`privacy.topics.${key}.title`)}
            </AppText>
            <AppText variant="detail" color="muted">
              {t(`privacy.topics.${key}.text`, { days: ERASURE_DELAY_DAYS })}
            </AppText>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
