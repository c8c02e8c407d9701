import type { Messages } from '../en';
import { usageEvents } from './usageEvents';

export const usage: Messages['usage'] = {
  title: 'Kullanım istatistikleri',
  share: 'Kullanım istatistiklerini paylaş',
  seeCatalog: 'Neler sayılıyor?',
  onSince: '%{date} tarihinden beri açık',
  off: 'Kapalı. Hiçbir şey sayılmıyor.',
  purpose:
    'İstersen Gleisfunk, neyi iyileştireceğimizi bilmemiz için özelliklerin ne sıklıkla kullanıldığını sayar. Uygulama her iki durumda da aynı çalışır.',
  footnote:
    'Yalnızca günlük toplamları saklarız. Kapattığında sayım hemen durur ve bekleyenler silinir.',
  saveFailed: 'Seçimin bu telefona kaydedilemedi. Uygulamayı yeniden açınca kontrol et.',
  neverIncluded: {
    title: 'Asla dahil edilmez',
    location: 'Konum',
    stations: 'İstasyonlar',
    lines: 'Hatlar',
    searchText: 'Arama metni',
    comments: 'Yorumlar',
    deviceId: 'Cihaz kimliği',
  },
  pending: { title: 'Bu telefonda bekleyenler', empty: 'Gönderilmeyi bekleyen bir şey yok.' },
  catalog: {
    link: 'Sayılabilecek her şey',
    title: 'Neler sayılıyor',
    handling:
      'Telefonun bu sayıları günlük olarak toplar ve oturumunla gönderir; oturumunu yalnızca kötüye kullanımı önlemek için kullanırız. Tüm yolcuların günlük toplamlarını hesabın olmadan, birlikte saklar ve %{monthCount} ay sonra sileriz.',
  },
  prompt: {
    title: 'İstatistik paylaşmaya devam edilsin mi?',
    message:
      'Onay verdiğinden beri Gleisfunk’un saydıkları değişti. Yeniden onay vermezsen hiçbir şey sayılmaz.',
    accept: 'Paylaş',
    decline: 'Paylaşma',
  },
  properties: {
    language: 'Uygulama dili',
    platform: 'Sistem',
    screen: 'Yalnızca ekranın adı, içeriği değil',
    outcome: 'Sonuç',
    source: 'Kaynak',
    type: 'Tür',
    reason: 'Neden',
    kind: 'Tür',
    entry: 'Ne',
    delivery: 'Ne zaman',
    exit: 'Yalnızca varış seçilip seçilmediği',
    permission: 'İzin',
    target: 'Yalnızca türü, adı değil',
    action: 'İşlem',
    choice: 'Seçim',
  },
  events: usageEvents,
};
