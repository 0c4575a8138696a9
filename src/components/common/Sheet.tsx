/** The bottom sheet. It scrolls, stays above the keyboard and closes on Android's back button. */

import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { GUTTER, MAX_TITLE_SCALE, RADII, SPACING } from '../../config/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useSheetQueue } from './useSheetQueue';

export type SheetProps = {
  visible: boolean;
  title: string;
  /** The user asked to close the sheet. */
  onClose: () => void;
  /** The sheet has left the screen, so a system dialog can be presented. */
  onHidden?: () => void;
  /** False while a request that must not be abandoned is in flight. */
  dismissible?: boolean;
  children?: ReactNode;
  /** Actions that stay visible while the content scrolls. */
  footer?: ReactNode;
  testID?: string;
};

/** Keeps the last visible content during the exit animation, when callers have cleared its data. */
const RetainedContent = memo(
  ({ children }: { visible: boolean; children: ReactNode }) => children,
  (_previousProps, nextProps) => !nextProps.visible,
);

export function Sheet({
  visible,
  title,
  onClose,
  onHidden,
  dismissible = true,
  children,
  footer,
  testID,
}: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const window = useWindowDimensions();
  const { isQueued, isOpening, ...presentationProps } = useSheetQueue(
    visible,
    onHidden,
  );

  function requestClose() {
    if (visible && dismissible) {
      onClose();
    }
  }

  // A screen can hold several closed sheets, whose modals would slow its first render.
  if (!isQueued) {
    return null;
  }

  return (
    <Modal
      {...presentationProps}
      aria-label={title}
      animationInTiming={240}
      animationOutTiming={180}
      backdropTransitionInTiming={240}
      backdropTransitionOutTiming={180}
      backdropOpacity={1}
      customBackdrop={
        <View
          onStartShouldSetResponder={() => !isOpening}
          onResponderRelease={requestClose}
          style={styles.backdrop}
        />
      }
      deviceWidth={window.width}
      // Before Android 15 the window height excludes the system bars.
      deviceHeight={Math.max(window.height, frame.height)}
      onBackButtonPress={requestClose}
      useNativeDriver={Platform.OS !== 'web'}
      hideModalContentWhileAnimating
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + SPACING.lg }]}
      >
        <View
          onAccessibilityEscape={requestClose}
          tabIndex={-1}
          testID={testID}
          style={[
            styles.sheet,
            { paddingBottom: insets.bottom },
            !visible && styles.closing,
          ]}
        >
          <RetainedContent visible={visible}>
            <View style={styles.header}>
              <AppText
                role="heading"
                variant="title"
                maxFontSizeMultiplier={MAX_TITLE_SCALE}
                style={styles.title}
              >
                {title}
              </AppText>
              <IconButton
                variant="plain"
                icon={X}
                label={t('common.close')}
                disabled={!dismissible}
                onPress={requestClose}
              />
            </View>
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </RetainedContent>
        </View>
      </KeyboardAvoidingView>
      {/* Absorbs the second tap of a double tap, which would confirm or dismiss the sheet unread. */}
      {isOpening && (
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    outlineStyle: 'solid',
    outlineWidth: 0,
    alignSelf: 'center',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.card,
  },
  closing: { pointerEvents: 'none' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: SPACING.xs,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  title: { flex: 1 },
  content: {
    gap: SPACING.lg,
    paddingHorizontal: GUTTER,
    paddingBottom: SPACING.lg,
  },
  footer: { gap: 10, paddingHorizontal: GUTTER, paddingBottom: SPACING.lg },
}));
