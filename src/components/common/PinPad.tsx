/** A keypad and progress dots for the transaction PIN. The digits are never displayed. */

import Delete from 'lucide-react-native/icons/delete';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { OPACITY, RADII, SIZES } from '../../config/theme';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { FieldMessage } from './FieldMessage';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

const PIN_LENGTH = 4;
const DIGIT_ROWS = ['123', '456', '789'];

type PinPadProps = {
  label: string;
  /** Receives the full PIN, after which the pad is empty again. */
  onComplete: (pin: string) => void;
  hint?: string;
  error?: string;
  /** Replaces the dots with a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
};

export function PinPad({
  label,
  onComplete,
  hint,
  error,
  loading = false,
  disabled = false,
}: PinPadProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [digits, setDigits] = useState('');
  const isLocked = disabled || loading;

  function appendDigit(digit: string) {
    const pin = digits + digit;
    if (pin.length < PIN_LENGTH) {
      setDigits(pin);
      return;
    }
    setDigits('');
    onComplete(pin);
  }

  function renderDigitKey(digit: string) {
    return (
      <Touchable
        key={digit}
        disabled={isLocked}
        onPress={() => appendDigit(digit)}
        style={[styles.key, styles.digitKey]}
      >
        <AppText variant="numericInput" maxFontSizeMultiplier={1.5}>
          {digit}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Column gap="sm">
      <AppText variant="bodyStrong" align="center">
        {label}
      </AppText>
      {loading ? (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.primary}
          style={styles.progress}
        />
      ) : (
        <Row
          accessible
          role="img"
          aria-live="polite"
          aria-label={t('common.digitsEntered', {
            entered: digits.length,
            total: PIN_LENGTH,
          })}
          justify="center"
          style={styles.progress}
        >
          {Array.from({ length: PIN_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[styles.dot, index < digits.length && styles.filledDot]}
            />
          ))}
        </Row>
      )}
      <FieldMessage error={error} hint={hint} align="center" />
      <Column gap="sm" style={isLocked && styles.locked}>
        {DIGIT_ROWS.map(row => (
          <Row key={row} gap="sm">
            {[...row].map(renderDigitKey)}
          </Row>
        ))}
        <Row gap="sm">
          <View style={styles.key} />
          {renderDigitKey('0')}
          <Touchable
            aria-label={t('common.deleteDigit')}
            disabled={isLocked}
            onPress={() => setDigits(digits.slice(0, -1))}
            style={styles.key}
          >
            <Icon icon={Delete} size={SIZES.iconLarge} />
          </Touchable>
        </Row>
      </Column>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  progress: { height: SIZES.iconLarge },
  dot: {
    width: 14,
    height: 14,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  filledDot: { backgroundColor: colors.primary },
  key: {
    flex: 1,
    minHeight: SIZES.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
  },
  digitKey: { backgroundColor: colors.panel },
  locked: { opacity: OPACITY.disabled },
}));
