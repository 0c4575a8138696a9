/** A national phone number. `value` holds digits only; the input shows them grouped. */

import { extractPhoneDigits, PHONE_LENGTH } from '@ramal/core';
import { formatWithMask } from 'react-native-mask-input';
import { TextField, type TextFieldProps } from './TextField';

type PhoneFieldProps = TextFieldProps & {
  callingCode: string;
  /** Called when the user adds the last digit, to move the focus on. */
  onComplete?: () => void;
};

const GROUP_START_INDEXES = [3, 6];

/** One slot per digit: a fixed mask would truncate 11 digits to a valid number. */
function buildPhoneMask(digits = '') {
  return [...digits].flatMap((_, index) =>
    GROUP_START_INDEXES.includes(index) ? [' ', /\d/] : [/\d/],
  );
}

export function PhoneField({
  callingCode,
  value,
  onChangeText,
  onComplete,
  ...fieldProps
}: PhoneFieldProps) {
  function handleChangeText(text: string) {
    const digits = extractPhoneDigits(text, callingCode);
    onChangeText(digits);
    // A number typed with its calling code passes through 10 digits unfinished.
    const startsWithCallingCode = digits
      .replace(/^00/, '')
      .startsWith(callingCode.replace('+', ''));
    if (
      digits.length === PHONE_LENGTH &&
      digits !== value &&
      !startsWithCallingCode
    ) {
      onComplete?.();
    }
  }

  return (
    <TextField
      variant="numeric"
      inputMode="numeric"
      autoComplete="off"
      {...fieldProps}
      value={formatWithMask({ text: value, mask: buildPhoneMask }).masked}
      onChangeText={handleChangeText}
    />
  );
}
