/** One step of an account flow: its progress, a heading, an explanation and the controls. */

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_TITLE_SCALE } from '../../config/theme';
import { createStylesHook } from '../../hooks';
import type { StepProgress } from '../../hooks/useSteps';
import { AppText, Column, Row, Screen, ScreenHeader } from '../common';

export type StepFlowProps = { title: string; progress?: StepProgress };

type StepScreenProps = StepFlowProps & {
  heading: string;
  message: string;
  children: ReactNode;
  footer?: ReactNode;
};

export function StepScreen({
  title,
  progress,
  heading,
  message,
  children,
  footer,
}: StepScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const subtitle =
    progress &&
    t('auth.stepProgress', { step: progress.index + 1, total: progress.count });

  return (
    <Screen
      key={progress?.index}
      header={
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          onBack={navigation.goBack}
        />
      }
      footer={footer}
    >
      {progress && (
        <Row aria-hidden gap="xs">
          {Array.from({ length: progress.count }, (_, index) => (
            <View
              key={index}
              style={[
                styles.segment,
                index <= progress.index && styles.reachedSegment,
              ]}
            />
          ))}
        </Row>
      )}
      <Column gap="sm">
        <AppText
          role="heading"
          variant="largeTitle"
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
        >
          {heading}
        </AppText>
        <AppText color="muted">{message}</AppText>
      </Column>
      {children}
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  segment: {
    flex: 1,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.hairline,
  },
  reachedSegment: { backgroundColor: colors.primary },
}));
