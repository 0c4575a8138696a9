import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

/**
 * Binds a text field to a form value: `<TextField {...useFieldProps(control, 'city')} />`.
 * `describeError` turns the validator's message into the text under the field.
 */
export function useFieldProps<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: FieldPathByValue<Values, string | undefined>,
  describeError: (message: string) => string = message => message,
) {
  const { field, fieldState } = useController({ control, name });
  const value: string = field.value ?? '';
  return {
    ref: field.ref,
    value,
    onChangeText: (text: string) => field.onChange(text),
    onBlur: field.onBlur,
    error: fieldState.error && describeError(fieldState.error.message ?? ''),
  };
}
