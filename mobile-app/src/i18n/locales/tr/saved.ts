import type { Messages } from '../en';

export const saved: Messages['saved'] = {
  sections: {
    active: 'Güncel bildirimler',
    unavailable: 'Artık yok',
  },
  empty: {
    title: 'Burada görmek için bir hattı veya istasyonu takip et.',
    message: 'Orada bir şey bildirilince uyarı alırsın.',
    signedOut: 'Ücretsiz bir hesapla, orada bir şey bildirilince uyarı alırsın.',
    search: 'İstasyon ara',
  },
  notSynchronized: 'Diğer telefonlarındaki değişiklikler yüklenemedi.',
  unavailable: {
    station: 'Takip ettiğin bir istasyon',
    line: 'Takip ettiğin bir hat',
    message: 'Güncel tarifede yok',
    remove: 'Kaldır: %{name}',
  },
  follow: {
    action: 'Takip et',
    active: 'Takipte',
    gateTitle: 'Hesapla takip et',
    notSaved: 'Değişiklik kaydedilemedi. Tekrar dene.',
  },
  recentAlerts: {
    title: 'Son uyarılar',
    emptyTitle: 'Henüz uyarı yok',
    emptyMessage: 'Yolculukların ve takip ettiklerinle ilgili uyarılar bir gün burada kalır.',
    settings: 'Uyarı ayarları',
    clear: 'Listeyi temizle',
    current: 'Hâlâ geçerli',
    earlier: 'Daha önce',
    sources: {
      trip: 'Yolculuğunda',
      follow: 'Takip ettiklerinden',
    },
  },
  alertSettings: {
    title: 'Takip ettiğin hatlar ve istasyonlar',
    signedOut: 'Hat ve istasyon takip etmek için giriş yap',
    push: 'Anlık uyarılar',
    pushHint: 'Uygulama kapalıyken de',
    inAppOnly: 'Bu telefonda bu uyarılar uygulama açıkken görünür.',
    quietHours: 'Sessiz saatler',
    quietHoursHint: 'Bu uyarıları duraklatır (%{city} saati)',
    startHour: 'Başlangıç',
    endHour: 'Bitiş',
  },
};
