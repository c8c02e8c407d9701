import type { Messages } from '../en';

export const line: Messages['line'] = {
  direction: 'Yön',
  stopCount: {
    one: '%{count} durak',
    other: '%{count} durak',
  },
  unknown: {
    title: 'Hat bulunamadı',
    message: 'Güncel tarifede yok. Artık çalışmıyor olabilir.',
  },
};
