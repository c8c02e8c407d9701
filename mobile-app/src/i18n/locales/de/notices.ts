import type { Messages } from '../en';

export const notices: Messages['notices'] = {
  title: 'Veranstaltung',
  bannerReminder: 'Es wird voll. Fahr mit gültigem Ticket.',
  moreNotices: {
    one: '%{count} weitere Ankündigung',
    other: '%{count} weitere Ankündigungen',
  },
  period: 'Ganztägig, für den Heimweg bis 4 Uhr',
  ticketDetail: 'Gleisfunk ist kein Ticket.',
  affectedStations: 'Betroffene Stationen',
  alsoToday: 'Außerdem heute',
  ended: {
    title: 'Diese Ankündigung gilt nicht mehr',
    message: 'Die Veranstaltung ist vorbei oder die Ankündigung wurde entfernt.',
  },
};
