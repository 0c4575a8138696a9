/** An e-mailed code, one box per digit. A single input covers the boxes, so paste and autofill work. */

import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { RADII, SIZES, SPACING } from '../../config/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { FieldMessage } from './FieldMessage';
import { Row } from './Layout';

type CodeBoxesProps = {
  ref?: Ref<TextInput>;
  label: string;
  length: number;
  value: string;
  onChangeText: (code: string) => void;
  /** Called when the last digit is typed or a whole code is pasted. */
  onComplete?: (code: string) => void;
  onBlur?: () => void;
  hint?: string;
  error?: string;
  autoFocus?: boolean;
  editable?: boolean;
  testID?: string;
};

/** A whole code pasted after `previousCode` replaces it. Other excess input is ignored. */
function extractCode(
  text: string,
  previousCode: string,
  length: number,
): string {
  const digits = text.replace(/\D/g, '');
  if (digits.length <= length) {
    return digits;
  }
  const appendedDigits = digits.slice(previousCode.length);
  return appendedDigits.length === length ? appendedDigits : previousCode;
}

export function CodeBoxes({
  label,
  length,
  value,
  onChangeText,
  onComplete,
  onBlur,
  hint,
  error,
  ...inputProps
}: CodeBoxesProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, length - 1);

  function handleChangeText(text: string) {
    const code = extractCode(text, value, length);
    onChangeText(code);
    if (code.length === length && code !== value) {
      onComplete?.(code);
    }
  }

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label">
        {label}
      </AppText>
      <View>
        <Row aria-hidden gap={length > 6 ? 'xs' : 'sm'}>
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                isFocused && index === activeIndex && styles.activeBox,
                Boolean(error) && styles.invalidBox,
              ]}
            >
              <AppText variant="title" maxFontSizeMultiplier={1.5}>
                {value[index]}
              </AppText>
            </View>
          ))}
        </Row>
        <TextInput
          {...inputProps}
          aria-label={label}
          accessibilityHint={error ?? hint}
          autoComplete="one-time-code"
          inputMode="numeric"
          caretHidden
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: { gap: 6 },
  box: {
    flex: 1,
    height: SIZES.control + SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  activeBox: { borderWidth: 2, borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger },
  // iOS sends no touches to a view with opacity under 0.01. The tiny font puts
  // every tap after the text, which keeps the caret at the end.
  input: { opacity: 0.02, color: 'transparent', fontSize: 1 },
}));
