import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../i18n/useTranslation';
import { createStyles } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function TicketReminder({ detail }: { detail?: string }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View accessible style={styles.reminder}>
      <Icon name="ticket" size={24} color="onHighlight" />
      <View style={styles.text}>
        <AppText variant="bodyStrong" color="onHighlight">
          {t('common.ticketReminder')}
        </AppText>
        {detail !== undefined && (
          <AppText variant="callout" color="onHighlight">
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  reminder: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 14,
    borderRadius: radii.card,
    backgroundColor: colors.highlight,
  },
  text: { flex: 1 },
}));
