import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { Screen } from '../../components/Screen';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/routeParams';
import { NoticeList } from './NoticeList';
import { ReviewQueue } from './ReviewQueue';

export function AdminScreen({ navigation }: ScreenProps<'Admin'>): ReactElement {
  const { t } = useTranslation();
  const [section, setSection] = useState<'queue' | 'notices'>('queue');

  return (
    <Screen
      largeTitle={t('admin.title')}
      trailing={
        <Button
          label={t('admin.statistics')}
          icon="stats-chart"
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate('UsageDashboard')}
        />
      }
      footer={
        section === 'notices' && (
          <Button
            label={t('admin.notices.create')}
            icon="add"
            onPress={() => navigation.navigate('NoticeEditor', {})}
          />
        )
      }
    >
      <ChoiceGroup
        label={t('admin.title')}
        options={[
          { value: 'queue', label: t('admin.queue.title'), icon: 'flag' },
          { value: 'notices', label: t('admin.notices.title'), icon: 'megaphone' },
        ]}
        value={section}
        onChange={setSection}
        isStretched
      />
      {section === 'queue' ? <ReviewQueue /> : <NoticeList />}
    </Screen>
  );
}
