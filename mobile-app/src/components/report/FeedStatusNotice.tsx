import type { ReactElement } from 'react';

import { formatLastUpdate } from '../../i18n/formatLastUpdate';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppStore, useStores } from '../../store/hooks';
import { InlineNotice } from '../InlineNotice';

/** Says that the listed reports are not live. Renders nothing while they are. */
export function FeedStatusNotice(): ReactElement | null {
  const { t, locale } = useTranslation();
  const { clock, feed } = useStores();
  const status = useAppStore('feed', (state) => state.status);
  const offlineSince = useAppStore('feed', (state) =>
    state.status === 'offline' ? state.lastUpdatedAt : null,
  );

  if (status === 'error') {
    const action = { label: t('common.retry'), onPress: feed.getState().retry };
    return <InlineNotice variant="error" message={t('report.feed.error')} action={action} />;
  }
  if (status !== 'offline') {
    return null;
  }
  const message =
    offlineSince === null
      ? t('report.feed.offlineWithoutData')
      : t('report.feed.offline', {
          time: formatLastUpdate(offlineSince, clock.getState().now, locale),
        });
  return <InlineNotice variant="offline" message={message} />;
}
