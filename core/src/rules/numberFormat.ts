import type { Locale } from './locale';

// Not Intl.NumberFormat: on Hermes its output varies with the OS version.
const SEPARATORS: Record<Locale, { group: string; decimal: string }> = {
  en: { group: ',', decimal: '.' },
  es: { group: '.', decimal: ',' },
};

/** Formats the non-negative integer `scaledValue` / 10^`decimals` exactly. */
export function formatDecimal(
  scaledValue: number,
  decimals: number,
  locale: Locale,
): string {
  const { group, decimal } = SEPARATORS[locale];
  const digits = String(scaledValue).padStart(decimals + 1, '0');
  const fractionIndex = digits.length - decimals;
  const integerPart = digits
    .slice(0, fractionIndex)
    .replace(/\B(?=(\d{3})+$)/g, group);
  return decimals === 0
    ? integerPart
    : integerPart + decimal + digits.slice(fractionIndex);
}

/** Formats a non-negative integer: `5,204` in English, `5.204` in Spanish. */
export function formatCount(count: number, locale: Locale): string {
  return formatDecimal(count, 0, locale);
}

/** Formats 550 basis points as `5.5%` in English and `5,5%` in Spanish. */
export function formatPercent(basisPoints: number, locale: Locale): string {
  const percent = formatDecimal(Math.round(basisPoints), 2, locale);
  return `${percent.replace(/[.,]00$|0$/, '')}%`;
}
