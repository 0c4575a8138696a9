/** The operations that make up the sample history, each through the API. */
import { randomUUID } from 'node:crypto';
import { PHONE_LENGTH, type CategoryId, type Product } from '@ramal/core';
import type { Random } from '../random';
import { getTestLogin } from '../testLogins';
import type { SeededBusiness } from './seedAccounts';
import type { SeedServer } from './seedServer';

/** Repeated items are more likely. */
const CATEGORY_MIX: CategoryId[] = [
  'airtime',
  'airtime',
  'airtime',
  'other',
  'other',
  'tv',
  'pins',
];
const OPEN_AMOUNTS = [2_000, 3_000, 5_000, 5_000, 10_000, 10_000, 20_000];
const POPULAR_OPERATORS = ['Claro', 'Claro', 'Tigo', 'Movistar'];

export function pickProduct(random: Random, products: Product[]): Product {
  if (random.nextBoolean(0.5)) {
    const operatorName = random.pickItem(POPULAR_OPERATORS);
    return random.pickItem(
      products.filter(
        product =>
          product.operator_name === operatorName && product.min_minor !== null,
      ),
    );
  }
  const categoryId = random.pickItem(CATEGORY_MIX);
  return random.pickItem(
    products.filter(product => product.category_id === categoryId),
  );
}

function createTarget(random: Random, product: Product): string | null {
  if (product.input_type === 'phone') {
    const prefix = random.pickItem(product.prefixes).padEnd(3, '0');
    return `${prefix}555${random.nextDigits(PHONE_LENGTH - 6)}`;
  }
  return product.account_max_length
    ? random.nextDigits(product.account_max_length)
    : null;
}

export async function sellProduct(
  random: Random,
  business: SeededBusiness,
  product: Product,
): Promise<void> {
  await business.api.sales.createSale({
    body: {
      client_request_id: randomUUID(),
      product_id: product.id,
      target: createTarget(random, product),
      amount_minor: product.face_value_minor ?? random.pickItem(OPEN_AMOUNTS),
    },
  });
}

/** A negative `amountMinor` reclaims. */
export async function transferToShop(
  distributor: SeededBusiness,
  shop: SeededBusiness,
  amountMinor: number,
): Promise<void> {
  const [from, to] =
    amountMinor > 0 ? [distributor, shop] : [shop, distributor];
  await distributor.api.transfers.createTransfer({
    body: {
      client_request_id: randomUUID(),
      from_business_id: from.id,
      to_business_id: to.id,
      amount_minor: Math.abs(amountMinor),
      note: amountMinor > 0 ? 'Efectivo recibido' : 'Saldo sin pagar',
      pin: distributor.pin,
    },
  });
}

export async function recordDeposit(
  server: SeedServer,
  distributor: SeededBusiness,
  amountMinor: number,
): Promise<void> {
  // An admin's session expires between one deposit and the next.
  const { email, password, pin } = getTestLogin('admin');
  const { token } = await server
    .createClient()
    .auth.signIn({ body: { email, password } });
  await server.createClient(token).funding.createDeposit({
    body: {
      client_request_id: randomUUID(),
      business_id: distributor.id,
      amount_minor: amountMinor,
      reference: `00${server.random.nextDigits(8)}`,
      pin,
    },
  });
}
