import type { Messages } from '../en';

export const dashboard: Messages['dashboard'] = {
  title: 'Kullanım',
  refresh: 'Yenile',
  period: 'Dönem',
  days: '%{dayCount} gün',
  consentNote:
    'Yalnızca paylaşmayı kabul eden yolcular sayılır. %{minimum} altındaki değerler “<%{minimum}” olarak görünür.',
  reloadFailed: 'Yenilenemedi. Bunlar son yüklenen değerler.',
  empty: {
    title: 'Bu dönemde veri yok',
    message:
      'İstatistik paylaşan bir yolcu uygulamayı kullandıktan birkaç dakika sonra değerler görünür.',
  },
  denied: { title: 'Yalnızca moderatörler', message: 'Bu hesap kullanım değerlerini göremez.' },
  series: {
    activeDevices: 'Etkin cihazlar',
    trips: 'Yolculuklar',
    reports: 'Bildirimler',
  },
  dailyAverage: 'günlük ortalama',
  total: 'toplam',
  today: 'Bugün',
  todaySoFar: 'bugün şu ana kadar',
  change: 'Önceki döneme göre %{change}',
  changeNote:
    'Eğilimler tam günleri önceki dönemle karşılaştırır. Bir günü görmek için grafiğe dokun.',
  countOfTotal: '%{part} / %{total}',
  noRatio: 'veri yetersiz',
  sections: {
    funnels: 'Huniler',
    engagement: 'Uyarılar, arama ve izinler',
    audience: 'Kitle',
  },
  tripFunnel: {
    title: 'Yolculuk hunisi',
    started: 'Başlandı',
    boarded: 'Binildi',
    arrived: 'Varıldı',
  },
  reportFunnel: {
    title: 'Bildirim hunisi',
    started: 'Başlandı',
    submitted: 'Gönderildi',
    published: 'Yayımlandı',
  },
  alerts: {
    title: 'Uyarı açılma oranı',
    trip: 'Yolculuk uyarıları',
    follow: 'Takip edilen hat ve istasyonlar',
  },
  successRates: {
    search: 'Sonuç bulan aramalar',
    location: 'Konum izni verildi',
    notifications: 'Uyarı izni verildi',
  },
  breakdowns: {
    tripEndings: 'Yolculuklar nasıl bitti',
    reportRefusals: 'Ret nedenleri',
    languages: 'Diller',
    platforms: 'Platformlar',
    screens: 'En çok açılan ekranlar',
  },
};
