import { normalizeTaxId } from './taxId';
import { normalizeSearchText } from './text';

/** The text that a search matches. It starts with the name, because lists also sort by it. */
export function buildSearchText(
  business: Record<'name' | 'tax_id' | 'city' | 'contact_name', string>,
): string {
  return [business.name, business.tax_id, business.city, business.contact_name]
    .map(normalizeSearchText)
    .join('\n');
}

/**
 * A business matches if its search text contains every term of one returned group:
 * the query's words, or the query as a tax ID without its check digit.
 */
export function parseBusinessSearch(query: string): string[][] {
  const words = normalizeSearchText(query).split(' ');
  const taxId = normalizeTaxId(query)?.replace(/-.$/, '');
  return taxId ? [words, [normalizeSearchText(taxId)]] : [words];
}
