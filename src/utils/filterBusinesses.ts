import {
  buildSearchText,
  parseBusinessSearch,
  type Business,
  type BusinessFilters,
} from '@ramal/core';

const CONDITIONS = {
  low: business =>
    business.status === 'active' &&
    business.balance_minor < business.low_balance_threshold_minor,
  owing: business => business.balance_minor < 0,
  top_level: business => business.parent_business_id === null,
  distributor: business => business.is_distributor,
  shop: business => !business.is_distributor,
} satisfies Record<string, (business: Business) => boolean>;

function matchesFields(
  business: Business,
  { status, balance, kind, parent_business_id: parentId }: BusinessFilters,
): boolean {
  return (
    (status ? business.status === status : business.status !== 'removed') &&
    (!parentId || business.parent_business_id === parentId) &&
    (!balance || CONDITIONS[balance](business)) &&
    (!kind || CONDITIONS[kind](business))
  );
}

/** Filters and sorts as `GET /businesses` does. */
export function filterBusinesses(
  businesses: readonly Business[],
  filters: BusinessFilters,
): Business[] {
  const termGroups = parseBusinessSearch(filters.q ?? '');
  return businesses
    .filter(business => matchesFields(business, filters))
    .map(business => ({ business, searchText: buildSearchText(business) }))
    .filter(({ searchText }) =>
      termGroups.some(terms => terms.every(term => searchText.includes(term))),
    )
    .sort((first, second) => (first.searchText < second.searchText ? -1 : 1))
    .map(({ business }) => business);
}
