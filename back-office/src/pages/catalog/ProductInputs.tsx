/** Inputs bound to the product form, labelled as the catalog's spreadsheet labels its columns. */
import { NativeSelect, TextInput, type TextInputProps } from '@mantine/core';
import {
  isNumericField,
  NUMERIC_FIELD_TYPES,
  PRODUCT_FIELD_LABELS,
} from '@ramal/core/admin';
import { useController } from 'react-hook-form';
import { AmountInput } from '../../components';
import { useLocale } from '../../hooks';
import type { ProductFormValues, ProductTextField } from './productFormValues';

interface ProductInputProps extends Omit<
  TextInputProps,
  'value' | 'onChange' | 'onBlur'
> {
  name: ProductTextField;
}

export function ProductInput({ name, ...inputProps }: ProductInputProps) {
  const locale = useLocale();
  const { field, fieldState } = useController<
    ProductFormValues,
    ProductTextField
  >({ name });
  const isMoney = isNumericField(name) && NUMERIC_FIELD_TYPES[name] === 'money';
  const Component = isMoney ? AmountInput : TextInput;
  return (
    <Component
      label={PRODUCT_FIELD_LABELS[name][locale]}
      autoComplete="off"
      error={fieldState.error?.message}
      {...inputProps}
      {...field}
    />
  );
}

type ChoiceField =
  'input_type' | 'valueType' | 'priceType' | 'availabilityMode';

interface ProductChoiceProps<Name extends ChoiceField> {
  name: Name;
  label: string;
  description?: string;
  optionLabels: Record<ProductFormValues[Name], string>;
  /** Disables the control and shows this option, when another field leaves no choice. */
  forcedValue?: ProductFormValues[Name];
}

export function ProductChoice<Name extends ChoiceField>({
  name,
  label,
  description,
  optionLabels,
  forcedValue,
}: ProductChoiceProps<Name>) {
  const { field } = useController<ProductFormValues, ChoiceField>({ name });
  return (
    <NativeSelect
      {...field}
      label={label}
      description={description}
      data={Object.entries<string>(optionLabels).map(
        ([value, optionLabel]) => ({ value, label: optionLabel }),
      )}
      disabled={forcedValue !== undefined}
      value={forcedValue ?? field.value}
    />
  );
}
