import { useContext } from 'react';
import { FormattersContext } from '../contexts/SessionContext';
import type { Formatters } from '../utils/formatters';

/** Formatters for the network's currency and time zone, in the user's language. */
export function useFormatters(): Formatters {
  const formatters = useContext(FormattersContext);
  if (!formatters) {
    throw new Error('useFormatters must be called inside SessionProvider');
  }
  return formatters;
}
