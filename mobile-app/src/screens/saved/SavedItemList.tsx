import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useFeedLoading } from '../../components/report/useFeedLoading';
import { useRankedReports } from '../../components/report/useRankedReports';
import { Section } from '../../components/Section';
import { useTranslation } from '../../i18n/useTranslation';
import type { NamedFollow } from '../../store/account/followList';
import { groupSavedItems, type SavedItem } from '../../store/account/savedItems';
import { useStores, useTimetable } from '../../store/hooks';
import { SavedItemCard } from './SavedItemCard';
import { useFollowedReports } from './useFollowedReports';

function getFollowKey({ targetType, targetId }: NamedFollow): string {
  return `${targetType} ${targetId}`;
}

function renderSavedItem(item: SavedItem): ReactElement {
  return <SavedItemCard key={getFollowKey(item.follow)} {...item} />;
}

export function SavedItemList({ follows }: { follows: readonly NamedFollow[] }): ReactElement {
  const { t } = useTranslation();
  const isFeedLoading = useFeedLoading();
  const rankedReports = useRankedReports(useFollowedReports());
  const groups = groupSavedItems(follows, rankedReports, useTimetable());

  return (
    <>
      {groups.withReports.length > 0 && (
        <Section title={t('saved.sections.active')}>
          {groups.withReports.map(renderSavedItem)}
        </Section>
      )}
      {groups.withoutReports.length > 0 && (
        <Section title={t(isFeedLoading ? 'common.loading' : 'common.noReports')}>
          {groups.withoutReports.map(renderSavedItem)}
        </Section>
      )}
      {groups.unavailable.length > 0 && (
        <Section title={t('saved.sections.unavailable')}>
          {groups.unavailable.map((follow) => (
            <UnavailableItem key={getFollowKey(follow)} follow={follow} />
          ))}
        </Section>
      )}
    </>
  );
}

function UnavailableItem({ follow }: { follow: NamedFollow }): ReactElement {
  const { t } = useTranslation();
  const { follows } = useStores();
  const name = follow.name ?? t(`saved.unavailable.${follow.targetType}`);

  return (
    <Card isList>
      <ListRow
        title={name}
        subtitle={t('saved.unavailable.message')}
        trailing={
          <IconButton
            icon="trash-outline"
            label={t('saved.unavailable.remove', { name })}
            variant="plain"
            color="statusError"
            onPress={() => follows.getState().setFollowed(follow, false)}
          />
        }
      />
    </Card>
  );
}
