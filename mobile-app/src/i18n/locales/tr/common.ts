import type { Messages } from '../en';

export const common: Messages['common'] = {
  appName: 'Gleisfunk',
  dismiss: 'Gizle',
  back: 'Geri',
  close: 'Kapat',
  cancel: 'Vazgeç',
  retry: 'Tekrar dene',
  done: 'Tamam',
  save: 'Kaydet',
  delete: 'Sil',
  change: 'Değiştir',
  continue: 'Devam',
  openSettings: 'Ayarları aç',
  loading: 'Yükleniyor',
  outdatedList: 'Liste güncellenemedi.',
  optional: 'isteğe bağlı',
  discard: 'Sil',
  keepEditing: 'Düzenlemeye devam et',
  showValues: 'Değerleri göster',
  hideValues: 'Değerleri gizle',
  tabs: {
    Map: 'Harita',
    Trip: 'Yolculuk',
    Saved: 'Kayıtlı',
    Badges: 'Rozetler',
    Settings: 'Ayarlar',
  },
  error: {
    title: 'Yüklenemedi',
    message: 'Biraz bekleyip tekrar dene.',
  },
  offline: {
    title: 'Çevrimdışısın',
    message: 'Bağlantını kontrol edip tekrar dene.',
  },
  recovery: {
    title: 'Bir sorun oluştu',
    message:
      'Gleisfunk bu ekranı gösteremedi. Yolculuğun ve gönderilmemiş bildirimlerin hâlâ kayıtlı.',
  },
  ticketReminder: 'Her zaman geçerli bir biletle yolculuk et.',
  noReports: 'Bildirim yok',
  hasReports: 'bildirim var',
  reportCount: {
    one: '%{count} bildirim',
    other: '%{count} bildirim',
  },
  moreLines: {
    one: '%{count} hat daha',
    other: '%{count} hat daha',
  },
};
