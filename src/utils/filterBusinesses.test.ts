import { filterBusinesses } from './filterBusinesses';

const BUSINESSES = [
  { name: 'Papelería', city: 'Jamundí', balance_minor: 4_200 },
  { name: 'Éxito', is_distributor: true, parent_business_id: null },
  { name: 'Droguería', tax_id: '16777888', balance_minor: -9_500 },
  { name: 'cabinas', status: 'suspended', balance_minor: 0 },
  { name: 'Bar', status: 'removed' },
].map(fields => ({
  parent_business_id: 'parent',
  tax_id: '900123456-8',
  city: 'Cali',
  contact_name: 'Marta Ríos',
  status: 'active',
  balance_minor: 50_000,
  low_balance_threshold_minor: 10_000,
  ...fields,
}));

it.each([
  [{}, ['cabinas', 'Droguería', 'Éxito', 'Papelería']],
  [{ q: 'jamundi PAPELERIA' }, ['Papelería']],
  [{ q: '16.777.888-3' }, ['Droguería']],
  [{ balance: 'low' }, ['Droguería', 'Papelería']],
  [{ balance: 'owing' }, ['Droguería']],
  [{ status: 'removed' }, ['Bar']],
  [{ kind: 'distributor' }, ['Éxito']],
  [{ parent_business_id: 'parent' }, ['cabinas', 'Droguería', 'Papelería']],
])('the filters %j match %j', (filters, expectedNames) => {
  const names = filterBusinesses(BUSINESSES, filters).map(({ name }) => name);

  expect(names).toEqual(expectedNames);
});
