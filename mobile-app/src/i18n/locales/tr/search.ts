import type { Messages } from '../en';

export const search: Messages['search'] = {
  label: 'İstasyon ara',
  placeholder: 'İstasyon veya hat',
  clear: 'Aramayı temizle',
  stations: 'İstasyonlar',
  lines: 'Hatlar',
  noResults: {
    title: 'Sonuç bulunamadı',
    message: 'Yazımı kontrol et ya da adın bir kısmını dene.',
  },
  mainStations: 'Başlıca istasyonlar',
  recent: {
    title: 'Son aramalar',
    clear: 'Tümünü sil',
    remove: 'Son aramalardan kaldır: %{name}',
  },
  nearby: {
    title: 'Yakınında',
    action: 'Yakındaki istasyonları göster',
    reason: 'Konumun bir kez kullanılır ve telefonunda kalır.',
    refresh: 'Konumu güncelle',
  },
  location: {
    denied: {
      title: 'Konum kapalı',
      message: 'İstasyonu adıyla arayabilir ya da haritadan seçebilirsin.',
    },
    unavailable: {
      title: 'Konumun bulunamadı',
      message: 'Yer altında bu sık olur. Tekrar dene ya da istasyonu adıyla ara.',
    },
    outsideNetwork: {
      title: 'Yakınında istasyon yok',
      message: 'Ağın dışında görünüyorsun. Bunun yerine istasyonu adıyla ara.',
    },
  },
  meters: '%{distance} m',
  kilometers: '%{distance} km',
};
