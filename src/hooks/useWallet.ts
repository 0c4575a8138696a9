import { useQuery } from '@tanstack/react-query';
import { getWalletQuery } from '../services/queries/wallet';
import { useAccount, useServices } from './useSession';

/** Disabled for an admin, who has no wallet. */
export function useWallet() {
  const hasWallet = useAccount().business_id !== null;
  return useQuery({ ...getWalletQuery(useServices()), enabled: hasWallet });
}
