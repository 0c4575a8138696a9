import {
  MAX_ACCOUNT_NUMBER_LENGTH,
  parsePercent,
  splitTypedList,
} from '@ramal/core';
import { productFieldsSchema, validateProductTerms } from '@ramal/core/admin';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAmountSchema } from '../../hooks';
import {
  selectVisibleValues,
  type ProductFormValues,
} from './productFormValues';

/** Applies a schema of the contract, and reports any failure of it as `message`. */
function replaceErrorMessage<Value>(schema: z.ZodType<Value>, message: string) {
  return z.unknown().transform((value, context) => {
    const result = schema.safeParse(value);
    if (!result.success) {
      context.addIssue(message);
      return z.NEVER;
    }
    return result.data;
  });
}

/** Parses the form's text into product fields and applies core's rules, with translated errors. */
export function useProductSchema() {
  const { t } = useTranslation();
  const { shape } = productFieldsSchema;
  const amountSchema = useAmountSchema().nullable();
  const percentSchema = z.string().transform((text, context) => {
    const result = parsePercent(text);
    if (!result.ok) {
      context.addIssue(t('catalog.form.invalidPercent'));
      return z.NEVER;
    }
    return result.basisPoints;
  });
  const lengthSchema = replaceErrorMessage(
    z
      .string()
      .regex(/^\d+$/)
      .transform(Number)
      .nullable()
      .pipe(shape.account_min_length),
    t('catalog.form.invalidLength', { max: MAX_ACCOUNT_NUMBER_LENGTH }),
  );

  const fieldsSchema = productFieldsSchema
    .extend({
      provider_code: replaceErrorMessage(
        shape.provider_code,
        t('common.required'),
      ),
      operator_name: replaceErrorMessage(
        shape.operator_name,
        t('common.required'),
      ),
      name: replaceErrorMessage(shape.name, t('common.required')),
      description: replaceErrorMessage(
        shape.description,
        t('uploads.problems.text_invalid'),
      ),
      face_value_minor: amountSchema,
      min_minor: amountSchema,
      max_minor: amountSchema,
      unit_cost_minor: amountSchema,
      discount_bps: percentSchema.nullable(),
      commission_bps: percentSchema,
      prefixes: replaceErrorMessage(
        z.string().transform(splitTypedList).pipe(shape.prefixes),
        t('uploads.problems.list_invalid'),
      ),
      account_min_length: lengthSchema,
      account_max_length: lengthSchema,
    })
    .transform((fields, context) => {
      for (const { field, code } of validateProductTerms(fields)) {
        context.addIssue({
          code: 'custom',
          path: [field],
          message: t(`uploads.problems.${code}`),
        });
      }
      return fields;
    });

  return z.preprocess<unknown, typeof fieldsSchema, ProductFormValues>(
    selectVisibleValues,
    fieldsSchema,
  );
}
