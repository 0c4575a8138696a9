/** Transient messages over the screen. They never intercept touches. */

import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useKeyboardVisible } from '../../hooks/useKeyboardVisible';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';

type SnackbarTone = 'neutral' | 'danger';
type ShowSnackbar = (message: string, tone?: SnackbarTone) => void;

const DURATIONS_MS = { neutral: 3500, danger: 7000 };
/** Clears the tab bar, or a footer of two buttons. */
const BOTTOM_OFFSET = 144;

const SnackbarContext = createContext<ShowSnackbar | null>(null);

export function SnackbarProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [current, setCurrent] = useState<{
    message: string;
    tone: SnackbarTone;
  }>();
  const showSnackbar = useCallback<ShowSnackbar>(
    (message, tone = 'neutral') => setCurrent({ message, tone }),
    [],
  );
  const position = useKeyboardVisible()
    ? { top: insets.top + SPACING.sm }
    : { bottom: insets.bottom + BOTTOM_OFFSET };
  useAnnouncement(current?.message);

  useEffect(() => {
    if (!current) {
      return;
    }
    const timer = setTimeout(
      () => setCurrent(undefined),
      DURATIONS_MS[current.tone],
    );
    return () => clearTimeout(timer);
  }, [current]);

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      {current && (
        <View
          role="status"
          style={[styles.snackbar, styles[current.tone], position]}
        >
          <AppText variant="label" color="page">
            {current.message}
          </AppText>
        </View>
      )}
    </SnackbarContext>
  );
}

/** Returns `showSnackbar(message, tone?)`. */
export function useSnackbar(): ShowSnackbar {
  const showSnackbar = useContext(SnackbarContext);
  if (!showSnackbar) {
    throw new Error('useSnackbar requires a SnackbarProvider ancestor');
  }
  return showSnackbar;
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  snackbar: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '92%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    boxShadow: shadows.raised,
    pointerEvents: 'none',
  },
  neutral: { backgroundColor: colors.text },
  danger: { backgroundColor: colors.danger },
}));
