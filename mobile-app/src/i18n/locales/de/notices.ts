import type { Messages } from '../en';

export const notices: Messages['notices'] = {
  title: 'Veranstaltung',
  bannerReminder: 'Es wird voll. Fahr mit gültigem Ticket.',
  moreNotices: {
    one: '%{count} weiterer Hinweis',
    other: '%{count} weitere Hinweise',
  },
  period: 'Ganztägig, für den Heimweg bis 4 Uhr',
  ticketDetail: 'Gleisfunk ist kein Ticket.',
  affectedStations: 'Betroffene Stationen',
  alsoToday: 'Außerdem heute',
  ended: {
    title: 'Dieser Hinweis gilt nicht mehr',
    message: 'Die Veranstaltung ist vorbei oder der Hinweis wurde entfernt.',
  },
};
