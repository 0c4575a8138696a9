import { zodResolver } from '@hookform/resolvers/zod';
import {
  businessFieldsSchema,
  LOCALES,
  normalizePhone,
  type Business,
} from '@ramal/core';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createAmountTextSchema } from '../utils/amountTextSchema';
import { useFormatters } from './useFormatters';
import { useFormDraft } from './useFormDraft';
import { useLocale } from './useLocale';
import { useAccount } from './useSession';

/** The login e-mail can be corrected only until the business is activated. */
export function isEmailEditable(business: Business | undefined): boolean {
  return !business || business.status === 'pending_activation';
}

function useBusinessSchema(business: Business | undefined) {
  const { t } = useTranslation();
  const { network } = useAccount();
  return businessFieldsSchema.extend({
    phone: z
      .string()
      .refine(text => normalizePhone(text, network.calling_code) !== null),
    email: isEmailEditable(business)
      ? businessFieldsSchema.shape.email
      : z.string(),
    credit_limit_minor: z
      .string()
      .transform(text => text.trim() || '0')
      .pipe(createAmountTextSchema(network, t)),
    locale: z.enum(LOCALES),
  });
}

export type BusinessFormValues = z.output<ReturnType<typeof useBusinessSchema>>;

/** The form for a new business, or for an edit of `business`, with a draft that survives a restart. */
export function useBusinessForm(business: Business | undefined) {
  const locale = useLocale();
  const { formatMoney } = useFormatters();
  const [defaultValues] = useState({
    name: business?.name ?? '',
    tax_id: business?.tax_id ?? '',
    contact_name: business?.contact_name ?? '',
    phone: business?.phone ?? '',
    city: business?.city ?? '',
    email: business?.email ?? '',
    credit_limit_minor: business
      ? formatMoney(business.credit_limit_minor)
      : '',
    locale,
  });

  const form = useForm({
    mode: 'onTouched',
    defaultValues,
    resolver: zodResolver(useBusinessSchema(business)),
  });
  const { clearDraft } = useFormDraft(form, {
    name: business ? 'businessEdit' : 'newBusiness',
    // The draft of an edit is dropped once the business has changed elsewhere.
    scope: business && JSON.stringify([business.id, defaultValues]),
    fields: [
      'name',
      'tax_id',
      'contact_name',
      'phone',
      'city',
      'email',
      'credit_limit_minor',
      'locale',
    ],
  });
  return { form, clearDraft };
}

export type BusinessFormApi = ReturnType<typeof useBusinessForm>['form'];
