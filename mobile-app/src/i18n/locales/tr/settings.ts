import type { Messages } from '../en';

export const settings: Messages['settings'] = {
  account: 'Hesap',
  withoutAccount: 'Hesapsız kullanıyorsun',
  language: 'Dil',
  appearance: 'Görünüm',
  appearances: {
    system: 'Sistem',
    light: 'Açık',
    dark: 'Koyu',
  },
  preferences: 'Uyarılar ve paylaşım',
  notifications: 'Uyarılar',
  notificationsDetail: 'Yolculukların ve takip ettiklerin için',
  usageStatistics: 'Kullanım istatistikleri',
  on: 'Açık',
  off: 'Kapalı',
  aboutDetail: 'Resmî değil, bilet de değil',
  privacyDetail: 'Neler, ne kadar süre saklanır',
};
