/** Matches the native launch screen while the stored session loads. */

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RamalMark } from '../../components/common';
import { createStylesHook } from '../../hooks/useTheme';

const MARK_SIZE = 96;

export function LaunchScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.screen}
    >
      <RamalMark size={MARK_SIZE} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.page,
  },
}));
