import {
  formatSaleTitle,
  type Locale,
  type NotificationContent,
} from '@ramal/core';
import type { TFunction } from 'i18next';

interface TextContext {
  t: TFunction;
  locale: Locale;
  formatMoney(amountMinor: number): string;
}

export interface NotificationText {
  title: string;
  body: string;
}

function appendNote(body: string, note: string): string {
  return note ? `${body} · ${note}` : body;
}

/** Formats a notification for the list and for the system tray. */
export function formatNotification(
  { type, payload }: NotificationContent,
  { t, locale, formatMoney }: TextContext,
): NotificationText {
  switch (type) {
    case 'transfer_received':
    case 'balance_reclaimed': {
      const amount = formatMoney(payload.amount_minor);
      const name = payload.counterparty_name;
      return {
        title: t(`notifications.titles.${type}`, { amount }),
        body: appendNote(
          t(`notifications.bodies.${type}`, { name }),
          payload.note,
        ),
      };
    }
    case 'deposit_recorded':
    case 'deposit_reversed':
    case 'commission_posted':
    case 'balance_adjusted':
    case 'request_approved': {
      const isDebit = type === 'deposit_reversed' || payload.amount_minor < 0;
      return {
        title: t(`notifications.titles.${type}`),
        body: t(`notifications.bodies.${isDebit ? 'debit' : 'credit'}`, {
          amount: formatMoney(Math.abs(payload.amount_minor)),
        }),
      };
    }
    case 'request_received':
      return {
        title: t(`notifications.titles.${type}`),
        body: t(`notifications.bodies.${type}`, {
          name: payload.business_name,
          amount: formatMoney(payload.amount_minor),
        }),
      };
    case 'request_rejected': {
      const amount = formatMoney(payload.amount_minor);
      return {
        title: t(`notifications.titles.${type}`),
        body: appendNote(
          t(`notifications.bodies.${type}`, { amount }),
          payload.reason,
        ),
      };
    }
    case 'sale_succeeded':
    case 'sale_refunded': {
      const sale = t('notifications.bodies.sale', {
        product: formatSaleTitle(payload, locale),
        amount: formatMoney(payload.amount_minor),
      });
      const refund = t('notifications.bodies.refund', {
        amount: formatMoney(payload.refunded_minor),
      });
      return {
        title: t(`notifications.titles.${type}`),
        body: appendNote(sale, payload.refunded_minor > 0 ? refund : ''),
      };
    }
    case 'deletion_requested': {
      const amount = formatMoney(payload.balance_minor);
      return {
        title: t(`notifications.titles.${type}`, {
          name: payload.business_name,
        }),
        body:
          payload.balance_minor === 0
            ? t('notifications.bodies.nothingToSettle')
            : t(`notifications.bodies.${type}`, { amount }),
      };
    }
    case 'low_balance': {
      const amount = formatMoney(Math.abs(payload.balance_minor));
      const bodyKey = payload.balance_minor < 0 ? 'debt' : type;
      return {
        title: t(`notifications.titles.${type}`),
        body: t(`notifications.bodies.${bodyKey}`, { amount }),
      };
    }
    case 'business_suspended':
    case 'business_reactivated':
      return {
        title: t(`notifications.titles.${type}`),
        body: t(`notifications.bodies.${type}`),
      };
    case 'operator_unavailable':
    case 'operator_available':
      return {
        title: t(`notifications.titles.${type}`, {
          product: formatSaleTitle(payload, locale),
        }),
        body: t(`notifications.bodies.${type}`),
      };
  }
}
