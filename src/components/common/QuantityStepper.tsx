/** A whole number between `min` and `max`, changed one step at a time. */

import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../config/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

type QuantityStepperProps = {
  label: string;
  hint?: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  testID?: string;
};

export function QuantityStepper({
  label,
  hint,
  value,
  min,
  max,
  onChange,
  testID,
}: QuantityStepperProps) {
  const { t } = useTranslation();
  return (
    <Card aria-label={label}>
      <Row wrap justify="space-between">
        <Column style={styles.texts}>
          <AppText variant="bodyStrong">{label}</AppText>
          {hint ? (
            <AppText variant="caption" color="muted">
              {hint}
            </AppText>
          ) : null}
        </Column>
        <Row gap="sm">
          <IconButton
            icon={Minus}
            label={t('common.decrease')}
            disabled={value <= min}
            onPress={() => onChange(value - 1)}
          />
          <AppText
            aria-live="polite"
            variant="title"
            align="center"
            tabular
            testID={testID}
            style={styles.value}
          >
            {value}
          </AppText>
          <IconButton
            icon={Plus}
            variant="filled"
            label={t('common.increase')}
            disabled={value >= max}
            onPress={() => onChange(value + 1)}
          />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flexShrink: 1 },
  value: { minWidth: SPACING.xxl },
});
