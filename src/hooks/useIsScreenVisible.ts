import { useIsFocused } from '@react-navigation/native';
import { useIsInForeground } from './useIsInForeground';

export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  return useIsInForeground() && isFocused;
}
