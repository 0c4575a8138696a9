import { beforeAll, expect, it } from 'vitest';
import { checkLedgerIntegrity } from '../../server/src/ledger/integrity';
import { setUpTestServer } from '../../test/support/setUpTestServer';
import { getTestLogin } from '../testLogins';
import { seedDatabase } from './seedDatabase';

const SEED_TIMEOUT_MS = 180_000;
const server = setUpTestServer();

beforeAll(async () => {
  await seedDatabase(server.context.settings, server.certificates.ca);
  server.clock.set(new Date());
}, SEED_TIMEOUT_MS);

async function signIn(role) {
  const { email, password } = getTestLogin(role);
  const { token } = await server.api.auth.signIn({ body: { email, password } });
  return server.createClient(token);
}

it('leaves the ledger balanced', async () => {
  expect(await checkLedgerIntegrity(server.db)).toMatchObject({
    is_balanced: true,
  });
});

it.each(['seller', 'distributor', 'admin'])(
  'creates the %s test login',
  async role => {
    const api = await signIn(role);

    expect(await api.account.getAccount()).toMatchObject({ role });
  },
);

it('gives the seller sales on each past day of the chart', async () => {
  const api = await signIn('seller');
  const { business_id } = await api.account.getAccount();

  const { days } = await api.businesses.getBusinessDailySales({
    params: { id: business_id },
  });

  expect(days.slice(0, -1).filter(day => day.sale_count === 0)).toEqual([]);
});

it('has an open top-up from 1,000 for each Colombian operator', async () => {
  const api = await signIn('seller');

  const { products } = await api.catalog.getCatalog();

  const openTopUps = products.filter(product => product.min_minor === 1_000);
  expect(openTopUps.map(product => product.operator_name)).toEqual([
    'Claro',
    'Movistar',
    'Tigo',
    'WOM',
    'Virgin Mobile',
    'ETB',
    'Móvil Éxito',
    'Kalley',
  ]);
});
