import type { Messages } from '../en';

export const history: Messages['history'] = {
  title: 'Kontrol geçmişi',
  total: 'Son %{weekCount} haftada %{count} onaylı bildirim',
  byHour: 'Saate göre',
  byWeekday: 'Güne göre',
  hourRange: '%{start}:00–%{end}:00',
  peak: '%{title}. En çok bildirim: %{labels}, %{count} adet.',
  notEnoughData: {
    title: 'Yeterli veri yok',
    message:
      'Geçmiş, %{weekCount} haftada %{minCount} onaylı bildirim olunca görünür. Kontrol her an olabilir.',
  },
  countsOnly: 'Yalnızca anonim bildirimlerin sayıları.',
  weekdays: {
    monday: {
      long: 'Pazartesi',
      short: 'Pzt',
    },
    tuesday: {
      long: 'Salı',
      short: 'Sal',
    },
    wednesday: {
      long: 'Çarşamba',
      short: 'Çar',
    },
    thursday: {
      long: 'Perşembe',
      short: 'Per',
    },
    friday: {
      long: 'Cuma',
      short: 'Cum',
    },
    saturday: {
      long: 'Cumartesi',
      short: 'Cmt',
    },
    sunday: {
      long: 'Pazar',
      short: 'Paz',
    },
  },
};
