import {
  groupProductsByOperator,
  rankOperatorGroups,
  searchOperatorGroups,
} from './productSearch';

const PRODUCTS = [
  { id: 'tigo-fixed', operator_name: 'Tigo', face_value_minor: 10_000 },
  {
    id: 'claro-bundle',
    operator_name: 'Claro',
    face_value_minor: 20_000,
    name: 'Todo incluido',
    description: 'WhatsApp por 7 días',
  },
  { id: 'exito-open', operator_name: 'Móvil Éxito' },
  { id: 'claro-open', operator_name: 'Claro' },
].map(fields => ({
  category_id: 'airtime',
  name: 'Saldo',
  description: '',
  face_value_minor: null,
  ...fields,
}));

function searchIds(query) {
  return searchOperatorGroups(groupProductsByOperator(PRODUCTS), query).flatMap(
    group => group.products.map(({ id }) => id),
  );
}

test('orders operators alphabetically, with open amounts first', () => {
  expect(searchIds('')).toEqual([
    'claro-open',
    'claro-bundle',
    'exito-open',
    'tigo-fixed',
  ]);
});

test.each([
  ['MOVIL exito', ['exito-open']],
  ['tígo', ['tigo-fixed']],
  ['dias claro', ['claro-bundle']],
  ['recarga tigo', ['tigo-fixed']],
  ['$10.000', ['tigo-fixed']],
  ['20,0', ['claro-bundle']],
  ['claro (', []],
])('the query "%s" finds %j', (query, expectedIds) => {
  expect(searchIds(query)).toEqual(expectedIds);
});

test.each([
  [[], ['Tigo', 'ETB', 'WOM']],
  [
    ['wom', 'netflix', 'etb'],
    ['WOM', 'ETB', 'Tigo'],
  ],
])(
  'the most-sold ids %j rank the operators as %j',
  (mostSoldIds, expectedNames) => {
    const groups = [
      { operatorName: 'ETB', products: [{ id: 'etb' }] },
      {
        operatorName: 'Tigo',
        products: [{ id: 'tigo' }, { id: 'tigo-bundle' }],
      },
      { operatorName: 'WOM', products: [{ id: 'wom' }] },
    ];
    expect(
      rankOperatorGroups(groups, mostSoldIds).map(group => group.operatorName),
    ).toEqual(expectedNames);
  },
);
