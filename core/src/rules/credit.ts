/**
 * What a business takes of its distributor's credit allowance. Debt counts even
 * after the limit is lowered, so spent credit cannot be granted again.
 */
export function getCreditExposure(
  creditLimitMinor: number,
  balanceMinor: number,
): number {
  return Math.max(creditLimitMinor, -balanceMinor);
}
