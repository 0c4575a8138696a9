import { createI18n } from '../locales';
import { formatReceipt, RECEIPT_COLUMN_COUNT } from './receipt';

const NETWORK = {
  currency: 'COP',
  currency_decimals: 0,
  time_zone: 'America/Bogota',
  calling_code: '57',
};
const SHOP = { name: 'Tienda La Esquina', city: 'Cali' };
const SALE = {
  operator_name: 'Claro',
  product_name: 'Recarga',
  input_type: 'phone',
  target: '3105550142',
  quantity: 1,
  delivered_quantity: 1,
  amount_minor: 10_000,
  charged_minor: 9_500,
  balance_after_minor: 40_500,
  reference: '7K4M-92QD',
  provider_ref: '88104417',
  created_at: '2027-01-07T19:41:00.000Z',
};

function buildReceipt(locale, fields = {}, shop = SHOP) {
  return formatReceipt(
    { ...SALE, ...fields },
    { shop, network: NETWORK, locale, t: createI18n(locale).t },
  );
}

test('shows the face value and neither the charge nor the balance', () => {
  expect(buildReceipt('en').split('\n')).toEqual([
    '       Tienda La Esquina',
    '              Cali',
    '         Sales receipt',
    '--------------------------------',
    'Claro',
    'Recarga',
    'Number              310 555 0142',
    'Date        Jan 7, 2027, 2:41 PM',
    'Reference              7K4M-92QD',
    'Approval                88104417',
    '--------------------------------',
    'TOTAL                    $10,000',
    '--------------------------------',
    '  Thank you for your purchase',
  ]);
});

test('totals only the delivered PINs', () => {
  const receipt = buildReceipt('es', {
    input_type: 'none',
    target: null,
    quantity: 5,
    delivered_quantity: 3,
  });
  expect(receipt).toMatch(/^Cantidad +3 x \$10\.000$/m);
  expect(receipt).toMatch(/^TOTAL +\$30\.000$/m);
});

test.each(['en', 'es'])(
  'wraps long values to the printer width in %s',
  locale => {
    const providerRef = 'X'.repeat(70);
    const receipt = buildReceipt(
      locale,
      {
        input_type: 'account',
        target: '0'.repeat(32),
        provider_ref: providerRef,
        product_name: 'Paquete todo incluido con redes sociales por 30 días',
      },
      {
        name: 'Supermercado y Papelería Nuestra Señora del Rosario',
        city: 'Cali',
      },
    );
    expect(
      receipt.split('\n').filter(line => line.length > RECEIPT_COLUMN_COUNT),
    ).toEqual([]);
    expect(receipt.replace(/\s/g, '')).toContain(providerRef);
  },
);
