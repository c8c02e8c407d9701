import type { LocatedReport, Locale, ReportType } from '@gleisfunk/domain';
import type { TimetableIndex } from '@gleisfunk/timetable';

import type { PushPayload } from './PushSender';

interface PushTexts {
  reportTypes: Record<ReportType, string>;
  bus: string;
  minutes: string;
  reportedByRider: string;
}

const PUSH_TEXTS: Record<Locale, PushTexts> = {
  de: {
    reportTypes: {
      disruption: 'Störung',
      delay: 'Verspätung',
      crowding: 'Andrang',
      inspection: 'Kontrolle',
    },
    bus: 'Bus',
    minutes: 'Min.',
    reportedByRider: 'Von einem Fahrgast gemeldet',
  },
  en: {
    reportTypes: {
      disruption: 'Disruption',
      delay: 'Delay',
      crowding: 'Crowding',
      inspection: 'Inspection',
    },
    bus: 'Bus',
    minutes: 'min',
    reportedByRider: 'Reported by a rider',
  },
  es: {
    reportTypes: {
      disruption: 'Incidencia',
      delay: 'Retraso',
      crowding: 'Mucha gente',
      inspection: 'Control',
    },
    bus: 'Bus',
    minutes: 'min',
    reportedByRider: 'Aviso de un viajero',
  },
  tr: {
    reportTypes: {
      disruption: 'Aksaklık',
      delay: 'Gecikme',
      crowding: 'Kalabalık',
      inspection: 'Kontrol',
    },
    bus: 'Otobüs',
    minutes: 'dk',
    reportedByRider: 'Bir yolcu bildirdi',
  },
};

/** Names come from the timetable, so no text that the author typed reaches a lock screen. */
export function composePushPayload(
  report: LocatedReport,
  locale: Locale,
  timetableIndex: TimetableIndex,
): PushPayload {
  const texts = PUSH_TEXTS[locale];
  const line = report.lineId === null ? undefined : timetableIndex.getLine(report.lineId);
  const station =
    report.resolvedStationId === null
      ? undefined
      : timetableIndex.getStation(report.resolvedStationId);
  // A replacement bus can have the name of a rail line.
  const lineName = line?.mode === 'bus' ? `${texts.bus} ${line.shortName}` : line?.shortName;
  const delay = report.delayMin === null ? undefined : `+${report.delayMin} ${texts.minutes}`;
  return {
    reportId: report.id,
    title: joinParts([texts.reportTypes[report.type], lineName, delay]),
    body: joinParts([station?.name, texts.reportedByRider]),
  };
}

function joinParts(parts: (string | undefined)[]): string {
  return parts.filter((part) => part !== undefined).join(' · ');
}
