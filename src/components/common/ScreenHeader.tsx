/** A tab's large title, or with `onBack` a pushed screen's back arrow and title. */

import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GUTTER, MAX_TITLE_SCALE, SIZES, SPACING } from '../../config/theme';
import { estimateLongestWordWidth } from '../../utils/textWidth';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Layout';

type ScreenHeaderProps = {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  right?: ReactNode;
};

/** Below this width, or that of the title's longest word, `right` wraps under the title. */
const MIN_TITLE_WIDTH = 120;

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  right,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const titleScale = Math.min(useWindowDimensions().fontScale, MAX_TITLE_SCALE);
  const titleVariant = onBack ? 'title' : 'largeTitle';
  const titleWidth = Math.max(
    MIN_TITLE_WIDTH,
    estimateLongestWordWidth(title, titleVariant),
  );
  return (
    <View style={[styles.header, onBack && styles.headerWithBack]}>
      {onBack && (
        <IconButton
          variant="plain"
          icon={ArrowLeft}
          iconSize={SIZES.iconLarge}
          label={t('common.back')}
          onPress={onBack}
        />
      )}
      <View style={styles.body}>
        <View style={[styles.titles, { flexBasis: titleWidth * titleScale }]}>
          <AppText
            role="heading"
            variant={titleVariant}
            numberOfLines={3}
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="caption"
              color="muted"
              maxFontSizeMultiplier={MAX_TITLE_SCALE}
            >
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {right ? <Row gap="sm">{right}</Row> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.md,
  },
  headerWithBack: { paddingLeft: 6 },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
});
