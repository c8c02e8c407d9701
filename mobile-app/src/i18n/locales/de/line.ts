import type { Messages } from '../en';

export const line: Messages['line'] = {
  direction: 'Richtung',
  unknown: {
    title: 'Linie nicht gefunden',
    message: 'Sie steht nicht im aktuellen Fahrplan. Vielleicht fährt sie nicht mehr.',
  },
};
