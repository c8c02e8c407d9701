import type { Messages } from '../en';

export const line: Messages['line'] = {
  direction: 'Sentido',
  unknown: {
    title: 'Línea no encontrada',
    message: 'No está en el horario actual. Puede que ya no circule.',
  },
};
