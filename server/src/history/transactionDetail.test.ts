import { expect, it } from 'vitest';
import {
  createHistoryScenario,
  listAllTransactions,
} from '../../../test/support/historyScenario';
import { setUpTestServer } from '../../../test/support/setUpTestServer';

const server = setUpTestServer();

const getDetail = (user, { id }) =>
  user.api.transactions.getTransaction({ params: { id } });

it('returns every field of a sale, with its business and seller', async () => {
  const { distributor, createSale } = await createHistoryScenario(server);
  const sale = await createSale();

  expect(await getDetail(distributor, sale)).toMatchObject({
    ...sale,
    business_name: 'Tienda La Esquina',
    created_by_name: 'Marta Ríos',
  });
});

it('lists the debit and the refund of a failed sale', async () => {
  const { shop, createSale } = await createHistoryScenario(server);

  const detail = await getDetail(shop, await createSale({ mode: 'fail' }));

  expect(detail.ledger_entries).toMatchObject([
    { kind: 'sale', amount_minor: -9_500, balance_after_minor: 490_500 },
    { kind: 'sale_refund', amount_minor: 9_500, balance_after_minor: 500_000 },
  ]);
});

it.each([
  ['succeed', ['charged', 'delivered']],
  ['pending', ['charged', 'pending']],
  ['fail', ['charged', 'failed', 'refunded']],
  ['partial', ['charged', 'delivered', 'refunded']],
])('builds the timeline of a sale in mode %s', async (mode, expectedTypes) => {
  const { shop, createSale } = await createHistoryScenario(server);
  const sale = await createSale({ product: 'pins', quantity: 5, mode });

  const { timeline } = await getDetail(shop, sale);

  expect(timeline.map(event => event.type)).toEqual(expectedTypes);
});

it('describes a transfer with its sender, author and note', async () => {
  const { shop, createTransfer } = await createHistoryScenario(server, 0);
  await createTransfer(30_000, 'Pago del lunes');
  const [transfer] = await listAllTransactions(shop);

  expect(await getDetail(shop, transfer)).toMatchObject({
    counterparty_name: 'Recargas del Valle',
    created_by_name: 'Andrés Gómez',
    note: 'Pago del lunes',
  });
});

it("leaves the sender's ledger entry out of a received transfer", async () => {
  const { shop } = await createHistoryScenario(server);
  const [transfer] = await listAllTransactions(shop);

  expect((await getDetail(shop, transfer)).ledger_entries).toMatchObject([
    { kind: 'transfer_in' },
  ]);
});

it('names the admin who recorded a deposit', async () => {
  const distributor = await server.createDistributor({ balance_minor: 1_000 });
  const [deposit] = await listAllTransactions(distributor);

  expect((await getDetail(distributor, deposit)).created_by_name).toBe(
    'Lucía Herrera',
  );
});

it("responds with not_found for another shop's sale", async () => {
  const sale = await (await createHistoryScenario(server)).createSale();

  await expect(
    getDetail(await server.createShop(), sale),
  ).rejects.toMatchObject({ code: 'not_found' });
});
