import { PRODUCT_FIELD_LABELS, type AuditLogEntry } from '@ramal/core/admin';
import { useTranslation } from 'react-i18next';
import { useFormatters, useLocale } from '../../hooks';

/** Most actions have one sentence. These read differently according to their details. */
function getSentenceKey({ action, details, subject_id }: AuditLogEntry) {
  if (action === 'business_updated' && 'credit_limit_minor' in details) {
    return 'credit_limit_changed';
  }
  if (action === 'business_updated' && 'credit_allowance_minor' in details) {
    return 'allowance_changed';
  }
  if (action === 'business_moved' && subject_id === null) {
    return 'moved_to_top_level';
  }
  if (action === 'discrepancy_resolved' && details.resolution === 'charge') {
    return 'discrepancy_charged';
  }
  if (action === 'discrepancy_resolved' && details.resolution === 'refund') {
    return 'discrepancy_refunded';
  }
  if (action === 'operator_switched' && details.available === false) {
    return 'operator_switched_off';
  }
  return action;
}

/** Returns a function that formats an audit entry as a sentence whose subject is the actor. */
export function useAuditSentence(): (entry: AuditLogEntry) => string {
  const { t } = useTranslation();
  const locale = useLocale();
  const { formatMoney } = useFormatters();
  const businessLabels: Record<string, string> = t('businesses.fields', {
    returnObjects: true,
  });
  const productLabels = Object.fromEntries(
    Object.entries(PRODUCT_FIELD_LABELS).map(([field, labels]) => [
      field,
      labels[locale],
    ]),
  );

  function formatAmount(value: unknown): string {
    return typeof value === 'number' ? formatMoney(value) : '';
  }

  function formatFields({
    action,
    details: { fields },
  }: AuditLogEntry): string {
    const labels =
      action === 'product_updated' ? productLabels : businessLabels;
    return Array.isArray(fields)
      ? fields.map(field => labels[field] ?? field).join(', ')
      : '';
  }

  return entry => {
    const { details } = entry;
    return t(`audit.sentences.${getSentenceKey(entry)}`, {
      business: entry.business_name ?? '',
      subject: entry.subject_name || t('audit.erasedSubject'),
      amount: formatAmount(
        details.amount_minor ??
          details.credit_limit_minor ??
          details.credit_allowance_minor,
      ),
      previousAmount: formatAmount(
        details.previous_credit_limit_minor ??
          details.previous_credit_allowance_minor,
      ),
      fields: formatFields(entry),
      operator: String(details.operator_name),
      addedCount: Number(details.added_count),
      changedCount: Number(details.changed_count),
    });
  };
}
