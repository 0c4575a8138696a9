/** Groups and searches the catalog. The work for each product is done once, not on each keystroke. */

import {
  compareText,
  formatSaleTitle,
  LOCALES,
  normalizeSearchText,
  type CategoryId,
  type Product,
} from '@ramal/core';
import { memoizeByKey } from './memoizeByKey';

/** One operator's products in one category. */
export interface OperatorGroup {
  categoryId: CategoryId;
  operatorName: string;
  /** The normalized sale title in every language, so that both `recarga claro` and `claro airtime` match. */
  searchText: string;
  products: readonly Product[];
}

const THOUSANDS_SEPARATOR = /(\d)[.,](?=\d{3}(?!\d))/g;

/** Open amounts come first, then ascending face values. */
function compareProducts(left: Product, right: Product): number {
  return (
    (left.face_value_minor ?? 0) - (right.face_value_minor ?? 0) ||
    compareText(left.name, right.name)
  );
}

function createOperatorGroup(product: Product) {
  const titles = LOCALES.map(locale => formatSaleTitle(product, locale));
  return {
    categoryId: product.category_id,
    operatorName: product.operator_name,
    searchText: normalizeSearchText(titles.join(' ')),
    products: [product],
  };
}

/** Returns the groups in alphabetical order of their operators. */
export const groupProductsByOperator = memoizeByKey(
  (products: readonly Product[]): readonly OperatorGroup[] => {
    const groupsByKey = new Map<
      string,
      ReturnType<typeof createOperatorGroup>
    >();
    for (const product of products) {
      const key = `${product.category_id}:${product.operator_name}`;
      const group = groupsByKey.get(key);
      if (group) {
        group.products.push(product);
      } else {
        groupsByKey.set(key, createOperatorGroup(product));
      }
    }
    const groups = [...groupsByKey.values()];
    groups.forEach(group => group.products.sort(compareProducts));
    return groups.sort((left, right) =>
      compareText(
        normalizeSearchText(left.operatorName),
        normalizeSearchText(right.operatorName),
      ),
    );
  },
);

/** Orders `groups` by their best-ranked product in `mostSoldIds`, then by descending product count. */
export function rankOperatorGroups(
  groups: readonly OperatorGroup[],
  mostSoldIds: readonly string[],
): OperatorGroup[] {
  const mostSoldGroups = mostSoldIds.flatMap(
    productId =>
      groups.find(group => group.products.some(({ id }) => id === productId)) ??
      [],
  );
  const groupsBySize = [...groups].sort(
    (left, right) => right.products.length - left.products.length,
  );
  return [...new Set([...mostSoldGroups, ...groupsBySize])];
}

export const getProductSearchText = memoizeByKey((product: Product) =>
  normalizeSearchText(`${product.name} ${product.description}`).replace(
    THOUSANDS_SEPARATOR,
    '$1',
  ),
);

interface SearchTerm {
  text: string;
  /** The digits of a term that is written like an amount, such as `$10.0`. */
  amountDigits: string | null;
}

function parseSearchTerms(query: string): SearchTerm[] {
  const words = normalizeSearchText(query).match(/[^ $]+/g) ?? [];
  return words.map(word => ({
    text: word.replace(THOUSANDS_SEPARATOR, '$1'),
    amountDigits: /^\d[\d.,]*$/.test(word) ? word.replace(/\D/g, '') : null,
  }));
}

function matchesTerm(
  product: Product,
  { text, amountDigits }: SearchTerm,
): boolean {
  const matchesFaceValue =
    amountDigits !== null &&
    String(product.face_value_minor ?? '').startsWith(amountDigits);
  return matchesFaceValue || getProductSearchText(product).includes(text);
}

/** Keeps the products that match every word of `query`, by operator, name, description or face value. */
export function searchOperatorGroups(
  groups: readonly OperatorGroup[],
  query: string,
): OperatorGroup[] {
  const terms = parseSearchTerms(query);
  return groups
    .map(group => {
      const remainingTerms = terms.filter(
        term => !group.searchText.includes(term.text),
      );
      if (remainingTerms.length === 0) {
        return group;
      }
      const products = group.products.filter(product =>
        remainingTerms.every(term => matchesTerm(product, term)),
      );
      return { ...group, products };
    })
    .filter(group => group.products.length > 0);
}
