/** Creates the records that a test starts from. Every call makes new ones. */
import { randomUUID } from 'node:crypto';
import type { CreateSaleBody, Locale, Role } from '@ramal/core';
import type { Insertable, Updateable } from 'kysely';
import { v7 as createUuid } from 'uuid';
import type { ApiClient } from '../../dev/apiClient';
import { getTestLogin } from '../../dev/testLogins';
import { hashPassword } from '../../server/src/accounts/passwords';
import { createSession } from '../../server/src/accounts/sessions';
import { hashTransactionPin } from '../../server/src/accounts/transactionPin';
import { runCatalogTransaction } from '../../server/src/catalog/catalogTransaction';
import type { ServerContext } from '../../server/src/context';
import type { Tables } from '../../server/src/database/tables';
import { postDeposit } from '../../server/src/deposits/postDeposit';
import { runWalletTransaction } from '../../server/src/ledger/walletTransaction';
import {
  insertBusiness,
  type NewBusiness,
} from '../../server/src/network/insertBusiness';

type ProductFields = Partial<Insertable<Tables['products']>>;

interface BusinessOptions extends Partial<NewBusiness> {
  /** Funded by a deposit, so that no other wallet changes. */
  balance_minor?: number;
  locale?: Locale;
}

/** A number that the default product accepts. */
export const VALID_PHONE = '3105550142';

export const FIXED_VALUE = { min_minor: null, max_minor: null };

export const TV_PRODUCT: ProductFields = {
  ...FIXED_VALUE,
  category_id: 'tv',
  operator_name: 'DirecTV',
  name: 'Prepago',
  input_type: 'account',
  prefixes: [],
  account_min_length: 12,
  account_max_length: 12,
  face_value_minor: 30_000,
  discount_bps: 400,
};

export const PIN_PRODUCT: ProductFields = {
  ...FIXED_VALUE,
  category_id: 'pins',
  operator_name: 'Netflix',
  name: 'Tarjeta de regalo',
  input_type: 'none',
  prefixes: [],
  face_value_minor: 30_000,
  discount_bps: 300,
};

export function createFixtures(
  context: ServerContext,
  createClient: (token: string) => ApiClient,
) {
  const { db, clock } = context;
  const { password, pin } = getTestLogin('seller');
  const passwordHash = hashPassword(password);
  let depositAuthor: ReturnType<typeof createAdmin> | undefined;

  /** An active, signed-in user. */
  async function createUser(fields: {
    role: Role;
    business_id: string | null;
    display_name: string;
    phone?: string;
    locale?: Locale;
  }) {
    const id = createUuid();
    const email = `${fields.role}-${randomUUID().slice(0, 8)}@example.com`;
    const now = clock.now();
    await db
      .insertInto('users')
      .values({
        phone: '',
        ...fields,
        id,
        email,
        status: 'active',
        password_hash: await passwordHash,
        pin_hash: hashTransactionPin(context, id, pin),
        privacy_accepted_at: now,
        created_at: now,
      })
      .execute();
    const token = await createSession({ db, now }, { id, role: fields.role });
    const api = createClient(token);
    return { userId: id, email, password, pin, token, api };
  }

  function createAdmin() {
    return createUser({
      role: 'admin',
      business_id: null,
      display_name: 'Lucía Herrera',
    });
  }

  async function depositBalance(businessId: string, amountMinor: number) {
    const { userId } = await (depositAuthor ??= createAdmin());
    await runWalletTransaction(context, [businessId], transaction =>
      postDeposit(transaction, {
        business_id: businessId,
        amount_minor: amountMinor,
        reference: randomUUID().slice(0, 13),
        created_by: userId,
      }),
    );
  }

  async function createBusiness({
    balance_minor,
    locale,
    ...fields
  }: BusinessOptions) {
    const business: NewBusiness = {
      parent_business_id: null,
      name: 'Tienda La Esquina',
      tax_id: '900123456-8',
      contact_name: 'Marta Ríos',
      phone: '3157770199',
      city: 'Cali',
      status: 'active',
      is_distributor: false,
      credit_limit_minor: 0,
      credit_allowance_minor: 0,
      ...fields,
    };
    const businessId = await db
      .transaction()
      .execute(transaction => insertBusiness(context, transaction, business));
    if (balance_minor) {
      await depositBalance(businessId, balance_minor);
    }
    const owner = await createUser({
      role: business.is_distributor ? 'distributor' : 'seller',
      business_id: businessId,
      display_name: business.contact_name,
      phone: business.phone,
      locale,
    });
    return {
      ...owner,
      businessId,
      getBalance: async () =>
        (await owner.api.wallet.getWallet()).balance_minor,
    };
  }

  /** A distributor and its signed-in owner. Top-level unless `parent_business_id` is given. */
  function createDistributor(options: BusinessOptions = {}) {
    return createBusiness({
      name: 'Recargas del Valle',
      contact_name: 'Andrés Gómez',
      is_distributor: true,
      ...options,
    });
  }

  /** A shop and its signed-in seller. Under a new distributor unless `parent_business_id` is given. */
  async function createShop(options: BusinessOptions = {}) {
    const parentId =
      options.parent_business_id ?? (await createDistributor()).businessId;
    return createBusiness({ ...options, parent_business_id: parentId });
  }

  /** By default an open-amount Claro top-up with a 5% discount. */
  function createProduct(fields: ProductFields = {}) {
    return runCatalogTransaction(context, transaction =>
      transaction.db
        .insertInto('products')
        .values({
          id: createUuid(),
          category_id: 'airtime',
          provider_code: `TEST-${randomUUID().slice(0, 8)}`,
          operator_name: 'Claro',
          name: 'Recarga',
          description: '',
          min_minor: 1_000,
          max_minor: 200_000,
          discount_bps: 500,
          commission_bps: 0,
          input_type: 'phone',
          prefixes: ['310', '311', '312'],
          ...fields,
          ...transaction.changeColumns,
        })
        .returningAll()
        .executeTakeFirstOrThrow(),
    );
  }

  async function updateProduct(
    productId: string,
    fields: Updateable<Tables['products']>,
  ) {
    await runCatalogTransaction(context, transaction =>
      transaction.db
        .updateTable('products')
        .set({ ...fields, ...transaction.changeColumns })
        .where('id', '=', productId)
        .execute(),
    );
  }

  return {
    createAdmin,
    createDistributor,
    createProduct,
    createShop,
    createUser,
    depositBalance,
    updateProduct,
  };
}

/** A request with a new id. For the default product it sells 10,000 to VALID_PHONE. */
export function buildSaleRequest(
  product: { id: string; input_type: string; face_value_minor: number | null },
  fields: Partial<CreateSaleBody> = {},
) {
  const targets = { phone: VALID_PHONE, account: '001234564471' };
  return {
    body: {
      client_request_id: randomUUID(),
      product_id: product.id,
      target: targets[product.input_type as keyof typeof targets],
      amount_minor: product.face_value_minor ?? 10_000,
      ...fields,
    },
  };
}
