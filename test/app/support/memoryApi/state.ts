/** The records behind the in-memory routes, and the functions that create them. */

import { randomUUID } from 'node:crypto';
import {
  ApiError,
  getNetworkDay,
  type Account,
  type BalanceRequest,
  type Business,
  type FailureReason,
  type Movement,
  type NetworkSettings,
  type PinCode,
  type Product,
  type Sale,
  type Transaction,
  type Transfer,
  type Wallet,
  getDeliveredFaceValue,
} from '@ramal/core';
import { getTestLogin } from '../../../../dev/testLogins';

const NETWORK: NetworkSettings = {
  currency: 'COP',
  currency_decimals: 0,
  time_zone: 'America/Bogota',
  calling_code: '57',
};

export interface MemoryUser {
  account: Account;
  business: Business;
  token: string;
  password: string;
  pin: string;
}

/** The switch that forces a failure or a delay on the provider call. */
interface ProviderSwitch {
  failure: FailureReason | null;
  delayMs: number;
  /** Delivers at most this many PINs of an order. */
  maxDeliveredQuantity: number;
}

export function createMemoryState() {
  const provider: ProviderSwitch = {
    failure: null,
    delayMs: 0,
    maxDeliveredQuantity: Infinity,
  };
  return {
    network: NETWORK,
    provider,
    users: [] as MemoryUser[],
    businesses: [] as Business[],
    products: [] as Product[],
    /** One for each ledger entry, newest first. */
    transactions: [] as Transaction[],
    balanceRequests: [] as BalanceRequest[],
    /** Null marks a voided id. */
    salesByRequestId: new Map<string, Sale | null>(),
    transfersByRequestId: new Map<string, Transfer>(),
    pinCodesBySaleId: new Map<string, PinCode[]>(),
    mailedCodes: [] as {
      email: string;
      purpose: 'sign_in' | 'password_reset';
      code: string;
      expiresAtMs: number;
    }[],
    signInAttemptsByEmail: new Map<
      string,
      { failureCount: number; lockedUntilMs: number }
    >(),
  };
}

export type MemoryState = ReturnType<typeof createMemoryState>;

export function getTimestamp(): string {
  return new Date().toISOString();
}

export function getRecord<Item extends { id: string }>(
  records: Item[],
  id: string,
): Item {
  const record = records.find(candidate => candidate.id === id);
  if (!record) {
    throw new ApiError('not_found', `No record has id ${id}`);
  }
  return record;
}

export function listTransactions(
  state: MemoryState,
  business: Business,
): Transaction[] {
  return state.transactions.filter(
    ({ business_id }) => business_id === business.id,
  );
}

/** Changes the balance, and returns the ledger fields of the transaction that records it. */
export function postEntry(
  state: MemoryState,
  business: Business,
  amountMinor: number,
) {
  business.balance_minor += amountMinor;
  business.version += 1;
  return {
    id: randomUUID(),
    business_id: business.id,
    balance_after_minor: business.balance_minor,
    wallet_version: listTransactions(state, business).length + 1,
    created_at: getTimestamp(),
  };
}

export function postMovement(
  state: MemoryState,
  business: Business,
  fields: Pick<Movement, 'type' | 'kind' | 'txn_id' | 'amount_minor'> &
    Partial<Movement>,
): void {
  state.transactions.unshift({
    ...postEntry(state, business, fields.amount_minor),
    status: 'succeeded',
    reference: null,
    note: null,
    counterparty_name: null,
    is_reclaim: null,
    operator_name: null,
    category_id: null,
    input_type: null,
    target: null,
    ...fields,
  });
}

export function buildWallet(state: MemoryState, business: Business): Wallet {
  const transactions = listTransactions(state, business);
  const sales = transactions
    .filter(item => item.type === 'sale')
    .filter(sale => sale.status === 'succeeded');
  return {
    id: business.id,
    business_id: business.id,
    balance_minor: business.balance_minor,
    credit_limit_minor: business.credit_limit_minor,
    low_balance_threshold_minor: business.low_balance_threshold_minor,
    currency: state.network.currency,
    version: transactions.length,
    event_sequence: business.version,
    updated_at: getTimestamp(),
    today: {
      day: getNetworkDay(new Date(), state.network.time_zone),
      sale_count: sales.length,
      face_value_minor: sales.reduce(
        (sum, sale) => sum + getDeliveredFaceValue(sale),
        0,
      ),
    },
  };
}

export function addBusiness(
  state: MemoryState,
  fields: Partial<Business>,
): Business {
  const business: Business = {
    id: randomUUID(),
    parent_business_id: null,
    parent_name: null,
    name: 'Tienda La Esquina',
    tax_id: '900123456-8',
    contact_name: 'Marta Ríos',
    phone: '3157770199',
    city: 'Cali',
    email: `owner-${state.businesses.length}@example.com`,
    status: 'active',
    suspended_by: null,
    is_distributor: false,
    credit_limit_minor: 0,
    credit_allowance_minor: 0,
    balance_minor: 0,
    low_balance_threshold_minor: 0,
    last_sale_at: null,
    created_at: getTimestamp(),
    version: 0,
    ...fields,
  };
  state.businesses.push(business);
  return business;
}

/** Adds a business with `fields` and returns its owner. */
export function addOwner(
  state: MemoryState,
  fields: Partial<Business>,
): MemoryUser {
  const business = addBusiness(state, fields);
  const role = business.is_distributor ? 'distributor' : 'seller';
  const { password, pin } = getTestLogin(role);
  const account: Account = {
    id: randomUUID(),
    auth_id: randomUUID(),
    role,
    display_name: business.contact_name,
    phone: business.phone,
    email: business.email ?? '',
    business_id: business.id,
    locale: null,
    pin_locked_until: null,
    created_at: getTimestamp(),
    deletion_requested_at: null,
    business,
    network: state.network,
  };
  const user = { account, business, token: randomUUID(), password, pin };
  state.users.push(user);
  return user;
}

/** By default an open-amount Claro top-up with a 5% discount. */
export function addProduct(
  state: MemoryState,
  fields: Partial<Product>,
): Product {
  const product: Product = {
    id: randomUUID(),
    category_id: 'airtime',
    provider_code: `TEST-${state.products.length}`,
    operator_name: 'Claro',
    name: 'Recarga',
    description: '',
    face_value_minor: null,
    min_minor: fields.face_value_minor ? null : 1_000,
    max_minor: fields.face_value_minor ? null : 200_000,
    discount_bps: 500,
    unit_cost_minor: null,
    cost_minor_or_rate: fields.unit_cost_minor ?? fields.discount_bps ?? 500,
    input_type: 'phone',
    prefixes: ['310', '311', '312'],
    account_min_length: null,
    account_max_length: null,
    available: true,
    updated_at: getTimestamp(),
    version: state.products.length + 1,
    ...fields,
  };
  state.products.push(product);
  return product;
}

export function getCatalogVersion(state: MemoryState): number {
  return Math.max(0, ...state.products.map(product => product.version));
}
