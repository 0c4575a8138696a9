/** Basis points in 100%. */
export const BASIS_POINTS_SCALE = 10_000;

/** A larger discount would make the charge zero. */
export const MAX_DISCOUNT_BPS = BASIS_POINTS_SCALE - 1;

export type ProductPricing = {
  discount_bps: number | null;
  unit_cost_minor: number | null;
};

export type SalePrice = {
  unitChargeMinor: number;
  chargedMinor: number;
  earnedMinor: number;
};

export type WalletFunds = { balance_minor: number; credit_limit_minor: number };

/**
 * Returns floor(`amountMinor` × `basisPoints` / 10,000). The amount is split
 * first, because the full product can exceed Number.MAX_SAFE_INTEGER.
 */
function applyBasisPoints(amountMinor: number, basisPoints: number): number {
  const remainder = amountMinor % BASIS_POINTS_SCALE;
  const quotient = (amountMinor - remainder) / BASIS_POINTS_SCALE;
  return (
    quotient * basisPoints +
    Math.floor((remainder * basisPoints) / BASIS_POINTS_SCALE)
  );
}

/** Prices `quantity` units of face value `amountMinor`, flooring the discount per unit. */
export function priceSale(
  product: ProductPricing,
  amountMinor: number,
  quantity: number,
): SalePrice {
  const unitChargeMinor =
    product.unit_cost_minor ??
    amountMinor - applyBasisPoints(amountMinor, product.discount_bps ?? 0);
  return {
    unitChargeMinor,
    chargedMinor: unitChargeMinor * quantity,
    earnedMinor: (amountMinor - unitChargeMinor) * quantity,
  };
}

/** Returns the distributor's commission, floored on the total delivered. */
export function calculateCommission(
  deliveredFaceValueMinor: number,
  commissionBps: number,
): number {
  return applyBasisPoints(deliveredFaceValueMinor, commissionBps);
}

export function canAfford(funds: WalletFunds, chargedMinor: number): boolean {
  return funds.balance_minor + funds.credit_limit_minor >= chargedMinor;
}
