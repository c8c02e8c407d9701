import type { Messages } from '../en';

export const notices: Messages['notices'] = {
  title: 'Anuncio de evento',
  bannerReminder: 'Habrá mucha gente. Lleva billete válido.',
  moreNotices: {
    one: '%{count} anuncio más',
    other: '%{count} anuncios más',
  },
  period: 'Todo el día, hasta las 4:00 para la vuelta',
  ticketDetail: 'Gleisfunk no es un billete.',
  affectedStations: 'Estaciones afectadas',
  alsoToday: 'También hoy',
  ended: {
    title: 'Este anuncio ha terminado',
    message: 'El evento ha terminado o se ha retirado el anuncio.',
  },
};
