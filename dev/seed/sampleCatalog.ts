/** A Colombian catalog. Prices and bundles are illustrative. */
import { formatMoney, normalizeSearchText } from '@ramal/core';
import type { Insertable } from 'kysely';
import type { Tables } from '../../server/src/database/tables';
import { COLOMBIAN_NETWORK } from '../networks';

type SampleProduct = Omit<
  Insertable<Tables['products']>,
  'id' | 'version' | 'updated_at'
>;

const VIRTUAL_OPERATOR_PREFIXES = ['3'];

const MOBILE_OPERATORS = [
  {
    name: 'Claro',
    discountBps: 500,
    prefixes: ['310', '311', '312', '313', '314', '320', '321', '322', '323'],
  },
  {
    name: 'Movistar',
    discountBps: 600,
    prefixes: ['315', '316', '317', '318', '319'],
  },
  {
    name: 'Tigo',
    discountBps: 600,
    prefixes: ['300', '301', '302', '304', '305', '324'],
  },
  { name: 'WOM', discountBps: 550, prefixes: ['302', '323', '324'] },
  {
    name: 'Virgin Mobile',
    discountBps: 500,
    prefixes: VIRTUAL_OPERATOR_PREFIXES,
  },
  { name: 'ETB', discountBps: 500, prefixes: VIRTUAL_OPERATOR_PREFIXES },
  {
    name: 'Móvil Éxito',
    discountBps: 450,
    prefixes: VIRTUAL_OPERATOR_PREFIXES,
  },
  { name: 'Kalley', discountBps: 500, prefixes: VIRTUAL_OPERATOR_PREFIXES },
];

const FIXED_TOP_UPS = [5_000, 10_000, 20_000];

const BUNDLES = [
  {
    name: 'Todo incluido 3 días',
    faceValue: 6_000,
    description: '1 GB, minutos y WhatsApp ilimitados. Vigencia: 3 días.',
  },
  {
    name: 'Todo incluido 7 días',
    faceValue: 11_000,
    description: '3,5 GB, minutos y WhatsApp ilimitados. Vigencia: 7 días.',
  },
  {
    name: 'Todo incluido 30 días',
    faceValue: 33_000,
    description:
      '18 GB, minutos y redes sociales ilimitados. Vigencia: 30 días.',
  },
];

const TV_SERVICES = [
  {
    name: 'DirecTV',
    discountBps: 400,
    minLength: 12,
    maxLength: 12,
    faceValues: [15_000, 30_000, 60_000],
  },
  {
    name: 'Claro TV',
    discountBps: 450,
    minLength: 8,
    maxLength: 12,
    faceValues: [20_000, 45_000],
  },
  {
    name: 'Movistar TV',
    discountBps: 500,
    minLength: 8,
    maxLength: 12,
    faceValues: [25_000, 50_000],
  },
  {
    name: 'Tigo TV',
    discountBps: 500,
    minLength: 6,
    maxLength: 12,
    faceValues: [18_000, 40_000],
  },
];

const PIN_PLATFORMS = [
  {
    name: 'Netflix',
    discountBps: 300,
    faceValues: {
      'Tarjeta básica': 20_000,
      'Tarjeta estándar': 30_000,
      'Tarjeta premium': 50_000,
    },
  },
  {
    name: 'Spotify',
    discountBps: 400,
    faceValues: { 'Premium 1 mes': 18_500, 'Premium 3 meses': 55_500 },
  },
  {
    name: 'Free Fire',
    discountBps: 600,
    faceValues: {
      '100 diamantes': 4_500,
      '310 diamantes': 13_000,
      '520 diamantes': 21_500,
    },
  },
  {
    name: 'PlayStation',
    discountBps: 400,
    faceValues: { 'Store 10 USD': 45_000, 'Store 25 USD': 110_000 },
  },
  { name: 'Xbox', discountBps: 450, faceValues: { 'Game Pass 1 mes': 34_000 } },
  {
    name: 'Google Play',
    discountBps: 500,
    faceValues: { 'Código de regalo': 10_000, 'Código de regalo plus': 30_000 },
  },
  {
    name: 'Roblox',
    discountBps: 500,
    faceValues: { '400 Robux': 25_000, '800 Robux': 50_000 },
  },
];

const DEFAULTS = { description: '', prefixes: [], commission_bps: 100 };

function formatPesos(amountMinor: number): string {
  return formatMoney(amountMinor, COLOMBIAN_NETWORK, 'es');
}

function buildOperatorFields(
  operator: { name: string; discountBps: number },
  codeSuffix: string,
) {
  const code = normalizeSearchText(`${operator.name} ${codeSuffix}`);
  return {
    ...DEFAULTS,
    provider_code: code.toUpperCase().replaceAll(' ', '-'),
    operator_name: operator.name,
    discount_bps: operator.discountBps,
  };
}

function listMobileProducts(
  operator: (typeof MOBILE_OPERATORS)[number],
): SampleProduct[] {
  const phoneFields = {
    input_type: 'phone',
    prefixes: operator.prefixes,
  } as const;
  const openTopUp: SampleProduct = {
    ...buildOperatorFields(operator, 'open'),
    ...phoneFields,
    category_id: 'airtime',
    name: 'Recarga libre',
    min_minor: 1_000,
    max_minor: 200_000,
  };
  const fixedTopUps = FIXED_TOP_UPS.map<SampleProduct>(faceValue => ({
    ...buildOperatorFields(operator, String(faceValue)),
    ...phoneFields,
    category_id: 'airtime',
    name: `Recarga de ${formatPesos(faceValue)}`,
    face_value_minor: faceValue,
  }));
  const bundles = BUNDLES.map<SampleProduct>(({ faceValue, ...bundle }) => ({
    ...buildOperatorFields(operator, `bundle ${faceValue}`),
    ...phoneFields,
    ...bundle,
    category_id: 'other',
    face_value_minor: faceValue,
  }));
  const hasBundles = operator.prefixes !== VIRTUAL_OPERATOR_PREFIXES;
  return [openTopUp, ...fixedTopUps, ...(hasBundles ? bundles : [])];
}

function listTvProducts(
  service: (typeof TV_SERVICES)[number],
): SampleProduct[] {
  return service.faceValues.map(faceValue => ({
    ...buildOperatorFields(service, String(faceValue)),
    category_id: 'tv',
    name: `Prepago de ${formatPesos(faceValue)}`,
    face_value_minor: faceValue,
    input_type: 'account',
    account_min_length: service.minLength,
    account_max_length: service.maxLength,
  }));
}

function listPinProducts(
  platform: (typeof PIN_PLATFORMS)[number],
): SampleProduct[] {
  return Object.entries(platform.faceValues).map(([name, faceValue]) => ({
    ...buildOperatorFields(platform, String(faceValue)),
    category_id: 'pins',
    name,
    face_value_minor: faceValue,
    input_type: 'none',
  }));
}

export const SAMPLE_PRODUCTS = [
  ...MOBILE_OPERATORS.flatMap(listMobileProducts),
  ...TV_SERVICES.flatMap(listTvProducts),
  ...PIN_PLATFORMS.flatMap(listPinProducts),
];
