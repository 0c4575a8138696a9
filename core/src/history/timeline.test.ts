import { expect, it } from 'vitest';
import { buildTimeline, canReprintReceipt } from './timeline';

const SALE = {
  type: 'sale',
  status: 'succeeded',
  charged_minor: 9_500,
  refunded_minor: 0,
  created_at: '2027-03-10T12:00:00.000Z',
  settled_at: '2027-03-10T17:00:00.000Z',
};
const REFUNDED_SALE = { ...SALE, status: 'refunded', refunded_minor: 9_500 };

it.each([
  ['2027-03-11T16:59:59.999Z', true],
  ['2027-03-11T17:00:00.000Z', false],
])(
  'counts the 24 hours of a receipt from the settlement: at %s, %s',
  (now, expected) => {
    expect(canReprintReceipt(SALE, new Date(now))).toBe(expected);
  },
);

it('offers no receipt for a refunded sale', () => {
  expect(canReprintReceipt(REFUNDED_SALE, new Date(SALE.settled_at))).toBe(
    false,
  );
});

it('dates a refund at the settlement when its ledger entry is unknown', () => {
  expect(buildTimeline(REFUNDED_SALE).at(-1)).toEqual({
    type: 'refunded',
    occurred_at: SALE.settled_at,
    amount_minor: 9_500,
  });
});

it('shows a reversed sale as delivered and refunded later', () => {
  const refund = {
    kind: 'sale_refund',
    amount_minor: 9_500,
    created_at: '2027-03-12T09:00:00.000Z',
  };

  expect(
    buildTimeline({ ...REFUNDED_SALE, failure_reason: 'reversed' }, [refund]),
  ).toMatchObject([
    { type: 'charged' },
    { type: 'delivered', occurred_at: SALE.settled_at },
    { type: 'refunded', occurred_at: refund.created_at },
  ]);
});
