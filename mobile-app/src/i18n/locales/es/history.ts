import type { Messages } from '../en';

export const history: Messages['history'] = {
  title: 'Historial de controles',
  total: '%{count} avisos confirmados en las últimas %{weekCount} semanas',
  byHour: 'Por hora del día',
  byWeekday: 'Por día de la semana',
  hourRange: '%{start}:00–%{end}:00',
  peak: '%{title}. Más avisos: %{labels}, con %{count}.',
  notEnoughData: {
    title: 'No hay datos suficientes',
    message:
      'El historial aparece cuando hay %{minCount} avisos confirmados en %{weekCount} semanas. Puede haber controles en cualquier momento.',
  },
  countsOnly: 'Solo recuentos, de avisos anónimos.',
  weekdays: {
    monday: {
      long: 'Lunes',
      short: 'Lun',
    },
    tuesday: {
      long: 'Martes',
      short: 'Mar',
    },
    wednesday: {
      long: 'Miércoles',
      short: 'Mié',
    },
    thursday: {
      long: 'Jueves',
      short: 'Jue',
    },
    friday: {
      long: 'Viernes',
      short: 'Vie',
    },
    saturday: {
      long: 'Sábado',
      short: 'Sáb',
    },
    sunday: {
      long: 'Domingo',
      short: 'Dom',
    },
  },
};
