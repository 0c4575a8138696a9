export { useAccount } from './useAccount';
export { useAmountSchema } from './useAmountSchema';
export { useErrorMessage } from './useErrorMessage';
export { useFilters } from './useFilters';
export { useFormatters } from './useFormatters';
export { useLocale } from './useLocale';
export { useLockout } from './useLockout';
export { useSession } from './useSession';
