import type { LocatedReport } from '@gleisfunk/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyStateView } from '../../components/EmptyStateView';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useAgeMinutes } from '../../components/report/useAgeMinutes';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { formatLastUpdate } from '../../i18n/formatLastUpdate';
import { formatReliability } from '../../i18n/formatReport';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/routeParams';
import type { RecentAlert } from '../../store/alerts/alert';
import { useAppStore, useStores } from '../../store/hooks';
import { REPORT_TYPE_ICONS } from '../../theme';

export function RecentAlertsScreen({ navigation }: ScreenProps<'RecentAlerts'>): ReactElement {
  const { t } = useTranslation();
  const { clearRecentAlerts } = useStores().alerts.getState();
  const recentAlerts = useAppStore('alerts', (state) => state.recentAlerts);
  const reports = useAppStore('reports', (state) => state.reports);

  const rows = recentAlerts.map((alert) => ({
    alert,
    report: reports.find(({ id }) => id === alert.reportId),
  }));
  const sections = [
    { name: 'current', rows: rows.filter(({ report }) => report !== undefined) },
    { name: 'earlier', rows: rows.filter(({ report }) => report === undefined) },
  ] as const;

  return (
    <Screen
      title={t('saved.recentAlerts.title')}
      trailing={
        <IconButton
          icon="options-outline"
          label={t('saved.recentAlerts.settings')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
    >
      {sections
        .filter((section) => section.rows.length > 0)
        .map((section) => (
          <Section key={section.name} title={t(`saved.recentAlerts.${section.name}`)}>
            <Card isList>
              {section.rows.map((row) => (
                <AlertRow key={row.alert.reportId} {...row} />
              ))}
            </Card>
          </Section>
        ))}
      {rows.length === 0 ? (
        <EmptyStateView
          icon="notifications"
          title={t('saved.recentAlerts.emptyTitle')}
          message={t('saved.recentAlerts.emptyMessage')}
        />
      ) : (
        <Button label={t('saved.recentAlerts.clear')} variant="muted" onPress={clearRecentAlerts} />
      )}
    </Screen>
  );
}

/** `report` is absent once it has ended. */
function AlertRow({ alert, report }: { alert: RecentAlert; report?: LocatedReport }): ReactElement {
  const { t, locale } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useStores();
  const { reportId, reportType, source, raisedAt } = alert;

  return (
    <ListRow
      icon={REPORT_TYPE_ICONS[reportType]}
      tone={report === undefined ? 'neutral' : reportType}
      title={alert.texts[locale].title}
      subtitle={alert.texts[locale].body}
      onPress={() => navigation.navigate('ReportDetail', { reportId })}
    >
      <AppText variant="caption" color="textSubtle">
        {report === undefined ? (
          `${formatLastUpdate(raisedAt, clock.getState().now, locale)} · ${t(`saved.recentAlerts.sources.${source}`)}`
        ) : (
          <Reliability report={report} />
        )}
      </AppText>
    </ListRow>
  );
}

function Reliability({ report }: { report: LocatedReport }): string {
  const { t } = useTranslation();
  return formatReliability(report, useAgeMinutes(report), t);
}
