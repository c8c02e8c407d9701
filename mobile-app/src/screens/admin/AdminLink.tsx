import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppStore } from '../../store/hooks';

/** Renders nothing unless the rider is a moderator. */
export function AdminLink(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isModerator = useAppStore('session', (state) => state.isModerator);
  const flaggedCount = useAppStore('reviewQueue', (state) => state.reports.length);

  if (!isModerator) {
    return null;
  }
  return (
    <Card isList>
      <ListRow
        icon="shield-checkmark"
        tone="highlight"
        title={t('admin.title')}
        subtitle={
          flaggedCount > 0 ? t('admin.queue.count', { count: flaggedCount }) : t('admin.detail')
        }
        onPress={() => navigation.navigate('Admin')}
      />
    </Card>
  );
}
