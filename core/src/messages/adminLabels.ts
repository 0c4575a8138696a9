/** Labels shared by the back office and the files that it imports and exports. */
import type { ProductField, ProductFields } from '../contract/admin/products';
import type { FindingKind } from '../contract/admin/reconciliations';
import type { Locale } from '../rules';

export type Labels<Key extends string> = Record<Key, Record<Locale, string>>;

export const PRODUCT_FIELD_LABELS: Labels<ProductField> = {
  provider_code: { en: 'Provider code', es: 'Código del proveedor' },
  category_id: { en: 'Category', es: 'Categoría' },
  operator_name: { en: 'Operator', es: 'Operador' },
  name: { en: 'Name', es: 'Nombre' },
  description: { en: 'Description', es: 'Descripción' },
  input_type: { en: 'Delivery', es: 'Entrega' },
  face_value_minor: { en: 'Face value', es: 'Valor' },
  min_minor: { en: 'Minimum', es: 'Valor mínimo' },
  max_minor: { en: 'Maximum', es: 'Valor máximo' },
  discount_bps: { en: 'Discount', es: 'Descuento' },
  unit_cost_minor: { en: 'Unit cost', es: 'Costo unitario' },
  commission_bps: { en: 'Commission', es: 'Comisión' },
  prefixes: { en: 'Prefixes', es: 'Prefijos' },
  account_min_length: { en: 'Minimum digits', es: 'Mínimo de dígitos' },
  account_max_length: { en: 'Maximum digits', es: 'Máximo de dígitos' },
  available: { en: 'Availability', es: 'Disponibilidad' },
  retired: { en: 'Retired', es: 'Retirado' },
};

export const CATEGORY_LABELS: Labels<ProductFields['category_id']> = {
  airtime: { en: 'Airtime', es: 'Recargas' },
  tv: { en: 'Digital TV', es: 'TV digital' },
  pins: { en: 'Entertainment PINs', es: 'Pines digitales' },
  other: { en: 'Other', es: 'Otros' },
};

export const INPUT_TYPE_LABELS: Labels<ProductFields['input_type']> = {
  phone: { en: 'Phone', es: 'Celular' },
  account: { en: 'Account', es: 'Cuenta' },
  none: { en: 'PIN', es: 'Pin' },
};

/** The values of a product's `available` field, by name. */
export const AVAILABILITY_OVERRIDES = { automatic: null, on: true, off: false };
export type AvailabilityMode = keyof typeof AVAILABILITY_OVERRIDES;

export function getAvailabilityMode(
  override: boolean | null,
): AvailabilityMode {
  if (override === null) {
    return 'automatic';
  }
  return override ? 'on' : 'off';
}

export const AVAILABILITY_LABELS: Labels<AvailabilityMode> = {
  automatic: { en: 'Automatic', es: 'Automática' },
  on: { en: 'Always on', es: 'Siempre activo' },
  off: { en: 'Off', es: 'Apagado' },
};

export const BOOLEAN_LABELS: Labels<`${boolean}`> = {
  true: { en: 'Yes', es: 'Sí' },
  false: { en: 'No', es: 'No' },
};

export const STATEMENT_COLUMN_LABELS = {
  reference: { en: 'Reference', es: 'Referencia' },
  date: { en: 'Date', es: 'Fecha' },
  amount: { en: 'Amount', es: 'Valor' },
  status: { en: 'Status', es: 'Estado' },
} satisfies Labels<string>;

export const FINDING_KIND_LABELS: Labels<FindingKind> = {
  amount_differs: { en: 'Different amount', es: 'Valor diferente' },
  missing_at_provider: {
    en: 'Missing at the provider',
    es: 'Falta en el proveedor',
  },
  missing_in_network: { en: 'Missing in Ramal', es: 'Falta en Ramal' },
  unsettled: { en: 'Still pending', es: 'Aún pendiente' },
};

export const FINDING_FIELD_LABELS = {
  reference: STATEMENT_COLUMN_LABELS.reference,
  kind: { en: 'Result', es: 'Resultado' },
  statement_row: { en: 'Statement row', es: 'Fila del extracto' },
  sale_value_minor: { en: 'In Ramal', es: 'En Ramal' },
  provider_value_minor: { en: 'At the provider', es: 'En el proveedor' },
} satisfies Labels<string>;
