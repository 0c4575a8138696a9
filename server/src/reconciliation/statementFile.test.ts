import { expect, test } from 'vitest';
import { MEXICAN_NETWORK } from '../../../dev/networks';
import { readStatementFile } from './statementFile';

const period = { from_day: '2027-03-01', to_day: '2027-03-10' };

function readLine(line) {
  const file = Buffer.from(`reference,date,amount,status\n${line}`);
  return readStatementFile(file, MEXICAN_NETWORK, period);
}

test('normalizes references and reads amounts in currency units', async () => {
  const { orders } = await readLine('7k4m92qd,2027-03-10,100.50,Entregada');

  expect(orders).toMatchObject([
    { reference: '7K4M-92QD', delivered_minor: 10_050 },
  ]);
});

test.each(['10/03/2027', '03/10/2027', '2027-03-11T02:23:00Z'])(
  'reads %s as a day of the period',
  async date => {
    const { days } = await readLine(`7K4M-92QD,${date},100,delivered`);

    expect([...days]).toEqual(['2027-03-10']);
  },
);

test('rejects a line outside the period', async () => {
  const { problems } = await readLine('7K4M-92QD,2027-03-11,100,delivered');

  expect(problems).toEqual([
    {
      row: 2,
      column: 'date',
      code: 'date_outside_period',
      value: '2027-03-11',
    },
  ]);
});

test('rejects an empty status instead of assuming a delivery', async () => {
  const { problems } = await readLine('7K4M-92QD,2027-03-10,100,');

  expect(problems).toMatchObject([{ column: 'status', code: 'cell_required' }]);
});
