import type { Messages } from '../en';

export const notices: Messages['notices'] = {
  title: 'Etkinlik duyurusu',
  bannerReminder: 'Kalabalık olacak. Geçerli biletle bin.',
  moreNotices: {
    one: '%{count} duyuru daha',
    other: '%{count} duyuru daha',
  },
  period: 'Gün boyu, dönüş için 04:00’e kadar',
  ticketDetail: 'Gleisfunk bilet yerine geçmez.',
  affectedStations: 'Etkilenen istasyonlar',
  alsoToday: 'Bugün ayrıca',
  ended: {
    title: 'Bu duyuru sona erdi',
    message: 'Etkinlik bitti ya da duyuru kaldırıldı.',
  },
};
