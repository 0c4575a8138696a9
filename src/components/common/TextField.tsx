/** A labelled text input with its hint or error underneath. */

import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { RADII, SIZES, SPACING, TEXT_STYLES } from '../../config/theme';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { FieldMessage } from './FieldMessage';
import { Icon } from './Icon';

export type TextFieldProps = Omit<TextInputProps, 'style'> & {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  hint?: string;
  error?: string;
  /** Shows a tick. */
  valid?: boolean;
  /** "numeric" has large figures; "search" has no visible label and a hairline border. */
  variant?: 'text' | 'numeric' | 'search';
  leading?: ReactNode;
  trailing?: ReactNode;
};

export function TextField({
  label,
  hint,
  error,
  valid = false,
  variant = 'text',
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {variant !== 'search' && (
        <AppText aria-hidden variant="label">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.frame,
          variant === 'search' && styles.searchFrame,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          inputProps.editable === false && styles.readOnly,
        ]}
      >
        {leading && <View style={styles.leading}>{leading}</View>}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={1.6}
          placeholderTextColor={colors.muted}
          cursorColor={colors.primary}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            variant === 'numeric' && styles.numericInput,
            inputProps.multiline && styles.multilineInput,
            Boolean(leading) && styles.inputAfterLeading,
          ]}
        />
        {trailing}
        {valid && !error && (
          <View style={styles.tick}>
            <Icon icon={CircleCheck} color="success" />
          </View>
        )}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: { gap: 6 },
  // Border and padding always total 2, so focusing does not move the text.
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 1,
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  searchFrame: { borderColor: colors.hairline },
  focused: { padding: 0, borderWidth: 2, borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  readOnly: { borderColor: colors.hairline, backgroundColor: colors.panel },
  // No lineHeight: iOS misaligns a single-line input that has one.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.control - 4,
    paddingLeft: 14,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
    fontFamily: TEXT_STYLES.input.fontFamily,
    fontSize: TEXT_STYLES.input.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  numericInput: {
    fontFamily: TEXT_STYLES.numericInput.fontFamily,
    fontSize: TEXT_STYLES.numericInput.fontSize,
    letterSpacing: TEXT_STYLES.numericInput.letterSpacing,
  },
  multilineInput: {
    minHeight: 84,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
  inputAfterLeading: { paddingLeft: SPACING.sm },
  leading: { paddingLeft: 14 },
  tick: { paddingRight: 14 },
}));
