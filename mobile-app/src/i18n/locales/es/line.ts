import type { Messages } from '../en';

export const line: Messages['line'] = {
  noReportsMessage: 'Ahora mismo nadie ha avisado de nada en esta línea.',
  direction: 'Dirección',
  stopCount: {
    one: '%{count} parada',
    other: '%{count} paradas',
  },
  unknown: {
    title: 'Línea no encontrada',
    message: 'No está en el horario actual. Puede que ya no circule.',
  },
};
