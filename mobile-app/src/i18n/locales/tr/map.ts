import type { Messages } from '../en';

export const map: Messages['map'] = {
  locateMe: 'Konumumu bul',
  report: 'Bildir',
  markers: {
    cluster: '%{name} çevresi',
    platform: '%{name}, %{lines} peronu',
  },
  signInRefused: {
    title: 'Oturum açılamadı',
    message: 'Bildirimleri okuyabilirsin ama şu an gönderemez ya da onaylayamazsın.',
  },
  sheet: {
    title: 'Şu anda',
    live: 'Canlı',
    pending: 'Henüz gönderilmedi',
    expand: 'Daha fazla bildirim göster',
    collapse: 'Haritayı daha çok göster',
    filter: 'Türe göre filtrele',
    removeFilter: 'Filtreyi kaldır',
    allTypes: 'Tümü',
    emptyFilterMessage: 'Şu an bu türde bildirim yok.',
    distanceFrom: '%{name} istasyonuna %{distance}',
  },
  pickLocation: {
    title: 'Nerede?',
    pickOnMap: 'Haritadan nokta seç',
    pickOnMapDetail: 'İstasyonlar arasındaki durumlar için',
    instruction: 'Haritayı kaydır',
    rounding: 'Yalnızca yaklaşık 100 metreye yuvarlanmış nokta gönderilir.',
    outsideNetwork: 'Bu nokta ağın dışında.',
    confirm: 'Bu noktayı kullan',
  },
  noReportsMessage: 'Bir şey mi gördün? Diğer yolculara haber ver.',
};
