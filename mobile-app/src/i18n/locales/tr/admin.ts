import type { Messages } from '../en';

export const admin: Messages['admin'] = {
  title: 'Moderasyon',
  detail: 'Şikâyetler ve etkinlik duyuruları',
  statistics: 'İstatistikler',
  offlineList: 'Çevrimdışı – liste güncel olmayabilir',
  queue: {
    title: 'Şikâyetler',
    count: {
      one: 'İncelenecek %{count} bildirim',
      other: 'İncelenecek %{count} bildirim',
    },
    hiddenGroup: '%{flagCount} şikâyetten sonra gizlenenler',
    visibleGroup: 'Yolcuların hâlâ gördükleri',
    flags: {
      one: '%{count} şikâyet',
      other: '%{count} şikâyet',
    },
    denials: '%{count}× artık değil',
    hoursAgo: '%{hours} sa önce',
    daysAgo: {
      one: '%{count} gün önce',
      other: '%{count} gün önce',
    },
    expired: 'Süresi doldu. “Kalsın” desen de yolculara yeniden gösterilmez.',
    hide: 'Gizle',
    keep: 'Kalsın',
    empty: {
      title: 'Şikâyet yok',
      message: 'Yolcular bir bildirimi şikâyet ettiğinde hemen burada görünür.',
    },
  },
  hide: {
    title: 'Bildirim gizlensin mi?',
    message: 'Hemen herkes için kaybolur ve kontrol geçmişinde sayılmaz. Bu işlem geri alınamaz.',
    confirm: 'Bildirimi gizle',
    asModerator: 'Moderatör olarak gizle',
  },
  notices: {
    title: 'Duyurular',
    create: 'Yeni duyuru',
    active: 'Şu an yayında',
    upcoming: 'Yaklaşanlar',
    mapOnly: 'Yalnızca haritada',
    empty: {
      title: 'Duyuru yok',
      message:
        'Yolculara bir maçı, konseri ya da gösteriyi haber ver. Duyuru o gün haritada görünür.',
    },
  },
  editor: {
    editTitle: 'Duyuruyu düzenle',
    publish: 'Duyuruyu yayımla',
    date: 'Etkinlik günü',
    chooseDate: 'Gün seç',
    previousMonth: 'Önceki ay',
    nextMonth: 'Sonraki ay',
    dayWithNotice: 'Bu tarihte zaten duyuru var',
    text: 'Metin',
    fields: {
      title: 'Başlık',
      body: 'Ayrıntılar',
    },
    requiredLanguage: 'Almanca zorunludur. Bilet hatırlatması otomatik eklenir.',
    optionalLanguage: 'İsteğe bağlı. İki alanı da boş bırakırsan yolcular Almanca metni görür.',
    preview: 'Önizleme · %{language}',
    addStation: 'İstasyon ekle',
    removeStation: '%{name} istasyonunu kaldır',
    stationsHint: 'Duyuru bu istasyonlarda ve buralardan geçen yolculuklarda da görünür.',
    errors: {
      invalidDate: 'Bir gün seç.',
      pastDate: 'Bu tarih geçmişte kaldı. Başka bir gün seç.',
      distantDate: 'Önümüzdeki bir yıl içinden bir gün seç.',
      required: 'Bu alanı doldur.',
      tooLong: 'Metni %{maxCount} karaktere indir.',
      tooManyStations: 'Bir duyuruda en fazla %{maxCount} istasyon olabilir.',
    },
    discard: {
      title: 'Değişiklikler silinsin mi?',
      message: 'Girdiklerin henüz kaydedilmedi.',
    },
    delete: {
      label: 'Duyuruyu sil',
      title: 'Duyuru silinsin mi?',
      message: 'Yolcular artık görmeyecek. Bu işlem geri alınamaz.',
    },
  },
  results: {
    hidden: 'Bildirim gizlendi',
    kept: 'Bildirim korundu. Yolcular görebilir.',
    keptEnded: 'Bildirim korundu ama zaten sona ermişti.',
    noticeSaved: 'Duyuru kaydedildi',
    noticeDeleted: 'Duyuru silindi',
  },
  failures: {
    offline: 'Sunucuya ulaşılamıyor. Bağlantını kontrol edip tekrar dene.',
    moderatorRequired: 'Artık moderatör değilsin.',
    reportNotFound: 'Bu bildirim artık yok.',
    alreadyReviewed: 'Başka bir moderatör bu bildirimi zaten gizledi.',
    invalidNotice: 'Duyuru kabul edilmedi. Günü ve istasyonları kontrol et.',
    unknown: 'Olmadı. Tekrar dene.',
  },
};
