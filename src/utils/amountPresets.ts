const PRESET_COUNT = 6;

/** Multiples of the range's order of magnitude, most commonly sold first. */
const MULTIPLIERS = [2, 3, 5, 10, 20, 50, 1, 30, 100, 15, 4, 6];

/** Keeps a token minimum, such as 1 peso, from setting the order of magnitude. */
const MAX_RANGE_RATIO = 200;
const MAX_TOKEN_MINIMUM_MINOR = 100;

/** Returns up to six round amounts from `minMinor` to `maxMinor`, in ascending order. */
export function listAmountPresets(
  minMinor: number,
  maxMinor: number,
  currencyUnitMinor: number,
): number[] {
  const lowerBoundMinor =
    minMinor > MAX_TOKEN_MINIMUM_MINOR
      ? minMinor
      : Math.max(
          minMinor,
          currencyUnitMinor,
          Math.floor(maxMinor / MAX_RANGE_RATIO),
        );
  const magnitudeMinor = 10 ** (String(lowerBoundMinor).length - 1);
  return MULTIPLIERS.map(multiplier => multiplier * magnitudeMinor)
    .filter(amountMinor => amountMinor >= minMinor && amountMinor <= maxMinor)
    .slice(0, PRESET_COUNT)
    .sort((left, right) => left - right);
}
