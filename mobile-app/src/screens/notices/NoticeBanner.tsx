import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import type { Translate } from '../../i18n/translator';
import { FONT_FAMILIES, createStyles } from '../../theme';

interface NoticeBannerProps {
  title: string;
  /** A parameter, because the editor previews the banner in the language being edited. */
  t: Translate;
  /** Further notices that have no banner of their own. */
  overflowCount?: number;
  /** Omitted in the preview. */
  onPress?: () => void;
}

export function NoticeBanner({
  title,
  t,
  overflowCount = 0,
  onPress,
}: NoticeBannerProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      <Icon name="megaphone" color="onHighlight" />
      <View style={styles.text}>
        <AppText
          variant="label"
          color="onHighlight"
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {title}
        </AppText>
        <AppText variant="caption" color="onHighlight" maxFontSizeMultiplier={1.5}>
          {t('notices.bannerReminder')}
        </AppText>
      </View>
      {overflowCount > 0 && (
        <AppText
          variant="label"
          color="highlight"
          style={styles.overflowCount}
          aria-label={t('notices.moreNotices', { count: overflowCount })}
        >
          +{overflowCount}
        </AppText>
      )}
      <Icon name="chevron-forward" size={18} color="onHighlight" />
    </>
  );

  return onPress ? (
    <AppPressable onPress={onPress} style={styles.banner}>
      {content}
    </AppPressable>
  ) : (
    <View style={styles.banner}>{content}</View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  banner: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: radii.card,
    backgroundColor: colors.highlight,
  },
  text: { flex: 1 },
  overflowCount: {
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: radii.tile,
    overflow: 'hidden',
    backgroundColor: colors.onHighlight,
  },
  title: { fontFamily: FONT_FAMILIES.bold },
}));
