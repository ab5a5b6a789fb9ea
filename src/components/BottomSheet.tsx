import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { colors, durations, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { KeyboardAvoider } from './KeyboardAvoider';
import { useEntranceProgress } from './useEntranceProgress';
import { useScreenPadding } from './useScreenPadding';
import { useWindowClass } from './useWindowClass';

const ENTRANCE_DISTANCE = 320;

interface BottomSheetProps {
  title: string;
  message?: string;
  /** Called by the scrim and the back button. Without it, only an action closes the sheet. */
  onDismiss?: () => void;
  children?: ReactNode;
  /** Stays visible while the content scrolls. */
  footer?: ReactNode;
}

/** A modal sheet that is open while mounted. */
export function BottomSheet({
  title,
  message,
  onDismiss,
  children,
  footer,
}: BottomSheetProps): ReactElement {
  const { paddingTop, paddingBottom } = useScreenPadding();
  const { isLandscape } = useWindowClass();
  const progress = useEntranceProgress(durations.standard);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.value }));
  const sheetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.value) * ENTRANCE_DISTANCE }],
  }));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={isLandscape ? ['portrait', 'landscape'] : ['portrait']}
      onRequestClose={() => onDismiss?.()}
    >
      <Animated.View style={[styles.scrim, scrimStyle]}>
        {onDismiss && (
          <Pressable
            role="button"
            aria-label="Dismiss"
            onPress={onDismiss}
            style={StyleSheet.absoluteFill}
          />
        )}
      </Animated.View>
      <KeyboardAvoider
        keyboardVerticalOffset={spacing.md - paddingBottom}
        style={[styles.container, { paddingTop }]}
      >
        <Animated.View
          onAccessibilityEscape={onDismiss}
          style={[styles.sheet, { paddingBottom }, sheetStyle]}
        >
          <View style={styles.handle} />
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <AppText variant="sheetTitle" role="heading">
              {title}
            </AppText>
            {message !== undefined && <AppText color={colors.dataText}>{message}</AppText>}
            {children}
          </ScrollView>
          {footer}
        </Animated.View>
      </KeyboardAvoider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { ...StyleSheet.absoluteFillObject, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    alignSelf: 'center',
    backgroundColor: colors.raised,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    flexShrink: 1,
    maxWidth: sizes.maxContentWidth,
    width: '100%',
  },
  handle: {
    alignSelf: 'center',
    backgroundColor: colors.strongBorder,
    borderRadius: radii.pill,
    height: 4,
    marginVertical: spacing.sm,
    width: 36,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
