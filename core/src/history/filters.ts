/** History's order and filters, for the rows that a client holds. The server applies the same in SQL. */
import type {
  NetworkSettings,
  Transaction,
  TransactionFilters,
} from '../contract';
import {
  compareText,
  extractPhoneDigits,
  getNetworkDay,
  normalizeSaleReference,
  normalizeTypedText,
} from '../rules';

const TARGET_SUFFIX_LENGTH = 4;
/** Keeps the search for a short number prefix within one index. */
const MIN_PROVIDER_REFERENCE_LENGTH = 5;

/** Each way to read a search text. A transaction matches if any of them does. */
export interface TransactionSearch {
  saleReference: string | null;
  /** The text as typed and in upper case. Matches a sale, not its refund. */
  providerReferences: string[];
  /** Upper-case letters and digits only. */
  slipReference: string | null;
  targetPrefixes: string[];
  targetSuffix: string | null;
}

export type TransactionSortKey = Pick<
  Transaction,
  'created_at' | 'wallet_version' | 'id'
>;

function compactSlipReference(text: string): string {
  return text
    .replace(/[^0-9A-Za-z]/g, '')
    .replace(/^0+/, '')
    .toUpperCase();
}

export function parseTransactionSearch(
  text: string,
  callingCode: string,
): TransactionSearch {
  const typedText = normalizeTypedText(text);
  const isNumber = /^[\d ()+.•*-]+$/.test(typedText);
  const digits = isNumber ? text.replace(/\D/g, '') : '';
  // An account number can start with the calling code, so both readings are kept.
  const prefixes = isNumber
    ? [extractPhoneDigits(text, callingCode), digits]
    : [];
  return {
    saleReference: normalizeSaleReference(text),
    providerReferences:
      typedText.length < MIN_PROVIDER_REFERENCE_LENGTH
        ? []
        : [typedText, typedText.toUpperCase()],
    slipReference: compactSlipReference(text) || null,
    targetPrefixes: [...new Set(prefixes)].filter(prefix => prefix !== ''),
    targetSuffix: digits.length === TARGET_SUFFIX_LENGTH ? digits : null,
  };
}

function matchesSearch(
  transaction: Transaction,
  search: TransactionSearch,
): boolean {
  const { type, reference, target } = transaction;
  if (reference === null) {
    return false;
  }
  if (type === 'deposit') {
    return compactSlipReference(reference) === search.slipReference;
  }
  return (
    reference === search.saleReference ||
    (transaction.type === 'sale' &&
      search.providerReferences.some(
        text => text === transaction.provider_ref,
      )) ||
    target?.slice(-TARGET_SUFFIX_LENGTH) === search.targetSuffix ||
    search.targetPrefixes.some(prefix => target?.startsWith(prefix))
  );
}

export function matchesTransactionFilters(
  transaction: Transaction,
  { business_id, from, to, type, status, q }: TransactionFilters,
  network: NetworkSettings,
): boolean {
  const getDay = () => getNetworkDay(transaction.created_at, network.time_zone);
  return (
    (!business_id || transaction.business_id === business_id) &&
    (!type || transaction.type === type) &&
    (!status || transaction.status === status) &&
    (!from || getDay() >= from) &&
    (!to || getDay() <= to) &&
    (!q ||
      matchesSearch(
        transaction,
        parseTransactionSearch(q, network.calling_code),
      ))
  );
}

/** Sorts newest first. Within one business this is the reverse of the ledger's order. */
export function compareTransactions(
  a: TransactionSortKey,
  b: TransactionSortKey,
): number {
  return (
    compareText(b.created_at, a.created_at) ||
    b.wallet_version - a.wallet_version ||
    compareText(b.id, a.id)
  );
}
