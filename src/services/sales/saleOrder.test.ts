import { findRepeatedSale } from './saleOrder';

const NOW = new Date('2027-01-07T12:05:00.000Z');
const ORDER = {
  client_request_id: 'new',
  product_id: 'claro',
  target: '3105550142',
  amount_minor: 10_000,
};
const EARLIER_SALE = {
  ...ORDER,
  client_request_id: 'earlier',
  status: 'succeeded',
  created_at: '2027-01-07T12:00:01.000Z',
};

test.each(['succeeded', 'pending', 'in_doubt'])(
  'a recent sale with status %s is a repeat',
  status => {
    const sale = { ...EARLIER_SALE, status };
    expect(findRepeatedSale(ORDER, [sale], NOW)).toBe(sale);
  },
);

test.each([
  { created_at: '2027-01-07T12:00:00.000Z' },
  { product_id: 'tigo' },
  { target: '3105550143' },
  { amount_minor: 5_000 },
  { status: 'refunded' },
  { status: 'voided' },
  { client_request_id: 'new' },
])('a sale with %j is not a repeat', fields => {
  expect(
    findRepeatedSale(ORDER, [{ ...EARLIER_SALE, ...fields }], NOW),
  ).toBeUndefined();
});
