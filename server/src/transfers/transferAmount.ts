import {
  ApiError,
  getCurrencyUnitMinor,
  type NetworkSettings,
} from '@ramal/core';

/** A transfer moves at least one currency unit. */
export function assertMinimumTransfer(
  network: NetworkSettings,
  amountMinor: number,
): void {
  const minimumMinor = getCurrencyUnitMinor(network);
  if (amountMinor < minimumMinor) {
    throw new ApiError(
      'invalid_amount',
      `amount_minor ${amountMinor} is below the minimum of ${minimumMinor}`,
      { field: 'amount_minor' },
    );
  }
}
