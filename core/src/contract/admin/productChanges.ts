import {
  PRODUCT_FIELDS,
  type AdminProduct,
  type ProductFields,
} from './products';

export function toProductFields(product: AdminProduct): ProductFields {
  return {
    provider_code: product.provider_code,
    category_id: product.category_id,
    operator_name: product.operator_name,
    name: product.name,
    description: product.description,
    input_type: product.input_type,
    face_value_minor: product.face_value_minor,
    min_minor: product.min_minor,
    max_minor: product.max_minor,
    discount_bps: product.discount_bps,
    unit_cost_minor: product.unit_cost_minor,
    commission_bps: product.commission_bps,
    prefixes: product.prefixes,
    account_min_length: product.account_min_length,
    account_max_length: product.account_max_length,
    available: product.availability_override,
    retired: product.retired_at !== null,
  };
}

/** Returns the entries of `fields` that differ from `baseline`. */
export function getChangedValues(
  fields: ProductFields,
  baseline: ProductFields,
): Partial<ProductFields> {
  const changedFields = PRODUCT_FIELDS.filter(field =>
    field === 'prefixes'
      ? fields.prefixes.join() !== baseline.prefixes.join()
      : fields[field] !== baseline[field],
  );
  return Object.fromEntries(changedFields.map(field => [field, fields[field]]));
}
