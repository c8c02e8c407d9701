import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, type ReactElement, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '../i18n/useTranslation';
import { MOTION_DURATION_MS, SCREEN_MARGIN, createStyles } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useOpenSheetRegistration } from './openSheetCount';
import { IsInsideCardContext } from './useLayerColor';

const ENTRY_OFFSET = 160;
const DISMISS_DISTANCE = 80;
const TIMING = { duration: MOTION_DURATION_MS };

interface SheetProps {
  isVisible: boolean;
  /** Called by the close button, the scrim, a downward drag, Android's back button and navigation. */
  onClose: () => void;
  title: string;
  footer?: ReactNode;
  children?: ReactNode;
}

/** A native modal window, so that it covers the tab bar and receives Android's back button. */
export function Sheet({ isVisible, ...panelProps }: SheetProps): ReactElement {
  const { onClose } = panelProps;
  // `undefined` for a sheet outside the navigators.
  const navigation = use(NavigationContext);
  useOpenSheetRegistration(isVisible);

  // On iOS the window would cover the next screen, such as one opened by a notification. Android
  // dismisses it without an event, so `isVisible` would stay true and the sheet could not reopen.
  useEffect(
    () => (isVisible ? navigation?.addListener('blur', onClose) : undefined),
    [isVisible, navigation, onClose],
  );

  return (
    <Modal
      visible={isVisible}
      onRequestClose={onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <IsInsideCardContext value={false}>
        <SheetPanel {...panelProps} />
      </IsInsideCardContext>
    </Modal>
  );
}

function SheetPanel({
  onClose,
  title,
  footer,
  children,
}: Omit<SheetProps, 'isVisible'>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, TIMING));
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0, TIMING));
      if (translationY > DISMISS_DISTANCE) {
        onClose();
      }
    });

  return (
    <GestureHandlerRootView style={styles.scrim}>
      {/* It fills the window, because it derives its padding from its own frame. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + 12 }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View
          aria-modal
          onAccessibilityEscape={onClose}
          style={[styles.panel, { paddingBottom: insets.bottom + 12 }, offsetStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.handle} />
              <View style={styles.titleRow}>
                <AppText role="heading" variant="title" style={styles.title}>
                  {title}
                </AppText>
                <IconButton icon="close" label={t('common.close')} onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    // On a dark scrim, only this edge separates a dark panel from the screen below.
    boxShadow: `0 -1px 0 ${colors.surfaceMuted}`,
  },
  header: { gap: 4, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    borderRadius: radii.full,
    backgroundColor: colors.textSubtle,
    opacity: 0.3,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
  content: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
  footer: { gap: 4, paddingHorizontal: SCREEN_MARGIN, paddingTop: 12 },
}));
