import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView, View, useWindowDimensions } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, createStyles } from '../theme';
import { AppText } from './AppText';
import { useBottomBarRegistration } from './bottomBarHeights';
import { Hero, HeroStatusBarFill } from './Hero';
import { ScreenHeader } from './ScreenHeader';
import { useBottomInset, useIsTabScreen } from './useBottomInset';

/** Leaves room for the error text below a focused field. */
const KEYBOARD_MARGIN = 32;
/** With large text, a taller footer scrolls, so that it leaves room for the content. */
const MAX_FOOTER_HEIGHT_RATIO = 0.45;

interface ScreenProps {
  /** Shown in the header bar. */
  title?: string;
  /** Shown above the content, and scrolls with it. */
  largeTitle?: string;
  subtitle?: string;
  trailing?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Content of a `Hero` that replaces the header bar. */
  hero?: ReactNode;
  heroColor?: string;
  /** Shows a close button in place of the back button, for a screen that slides up. */
  isModal?: boolean;
  /** Defaults to true outside the tabs. */
  hasBackButton?: boolean;
  onBack?: () => void;
  /** If false, `children` fill the screen without margins, as a virtualized list needs. */
  isScrollable?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  testID?: string;
  children?: ReactNode;
}

export function Screen({
  title,
  largeTitle,
  subtitle,
  trailing,
  footer,
  hero,
  heroColor,
  isModal = false,
  hasBackButton,
  onBack,
  isScrollable = true,
  scrollRef,
  testID,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isTabScreen = useIsTabScreen();
  const maxFooterHeight = useWindowDimensions().height * MAX_FOOTER_HEIGHT_RATIO;
  const [footerHeight, setFooterHeight] = useState(0);
  const visibleFooterHeight = footer ? footerHeight : 0;
  useBottomBarRegistration(visibleFooterHeight);

  const hasHeader = !hero && (hasBackButton ?? !isTabScreen);

  const heading = (
    <>
      {hero ? <Hero color={heroColor}>{hero}</Hero> : null}
      {largeTitle !== undefined && (
        <View style={[styles.heading, !hasHeader && styles.headingWithoutHeader]}>
          <View style={styles.headingText}>
            <AppText role="heading" variant="largeTitle">
              {largeTitle}
            </AppText>
            {subtitle !== undefined && (
              <AppText variant="callout" color="textMuted">
                {subtitle}
              </AppText>
            )}
          </View>
          {!hasHeader && trailing}
        </View>
      )}
    </>
  );

  return (
    <View testID={testID} style={[styles.screen, !hero && { paddingTop: insets.top }]}>
      {hasHeader && (
        <ScreenHeader title={title} trailing={trailing} isModal={isModal} onBack={onBack} />
      )}
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={visibleFooterHeight + KEYBOARD_MARGIN}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={[styles.scrollContent, !footer && { paddingBottom: bottomInset }]}
        >
          {heading}
          <View style={[styles.content, hero ? styles.contentBelowHero : null]}>{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          {heading}
          <View style={styles.fill}>{children}</View>
        </KeyboardAvoidingView>
      )}
      {hero ? <HeroStatusBarFill color={heroColor} /> : null}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { maxHeight: maxFooterHeight }]}
            contentContainerStyle={[styles.footerContent, { paddingBottom: bottomInset + 12 }]}
          >
            {footer}
          </ScrollView>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: 6,
  },
  headingText: { flex: 1, gap: 2 },
  headingWithoutHeader: { paddingTop: 16 },
  content: {
    flexGrow: 1,
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 4,
    paddingBottom: SCREEN_MARGIN,
  },
  contentBelowHero: { paddingTop: SCREEN_MARGIN },
  footer: { flexGrow: 0, backgroundColor: colors.background },
  footerContent: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 12 },
}));
