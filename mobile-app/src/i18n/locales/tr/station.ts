import type { Messages } from '../en';

export const station: Messages['station'] = {
  reports: 'Yolcu bildirimleri · resmî değil',
  moreReports: {
    one: '%{count} bildirim daha göster',
    other: '%{count} bildirim daha göster',
  },
  platforms: 'Peronlar ve duraklar',
  morePlatforms: {
    one: '%{count} peron daha göster',
    other: '%{count} peron daha göster',
  },
  noDepartures: 'Burası son durak, kalkış yok. Yakındaki bir istasyondan binebilirsin.',
  boardingHint: 'Bu hatta yolculuk başlatır',
  lines: 'Hatlar',
  walkingTransfers: 'Yürüme mesafesinde',
  newReport: 'Yeni bildirim',
  startTrip: 'Yola çık',
  unknown: {
    title: 'İstasyon bulunamadı',
    message: 'Güncel tarifede yok. Adı değişmiş ya da kapanmış olabilir.',
  },
};
