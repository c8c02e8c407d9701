import type { Messages } from '../en';

export const line: Messages['line'] = {
  direction: 'Yön',
  unknown: {
    title: 'Hat bulunamadı',
    message: 'Güncel tarifede yok. Artık çalışmıyor olabilir.',
  },
};
