import type { Messages } from '../en';

export const report: Messages['report'] = {
  inspection: 'Bilet kontrolü',
  delay: '%{minutes} dk gecikme',
  age: {
    justNow: 'Az önce',
    minutesAgo: '%{minutes} dk önce',
    unit: 'dk önce',
    posted: 'bildirildi',
  },
  confirmed: {
    one: '%{count}\u00a0onay',
    other: '%{count}\u00a0onay',
  },
  notConfirmed: 'Onay yok',
  origin: {
    station: 'İstasyon',
    mapPoint: 'Harita noktası',
    label: 'kaynak',
  },
  location: {
    wholeStation: 'Tüm istasyon',
    nearTheStation: 'İstasyon yakını',
    near: '%{name} yakını',
    point: 'Haritada bir nokta',
    unknownStation: 'Bilinmeyen istasyon',
  },
  headline: {
    atLocation: '%{title} · %{location}',
    onLine: '%{title}: %{line}',
  },
  feed: {
    offline: 'Çevrimdışı – son güncelleme %{time}',
    offlineWithoutData: 'Çevrimdışı – bağlanınca bildirimler yüklenir',
    error: 'Bildirimler güncellenemedi.',
  },
  pending: {
    title: 'Gönderilmeyi bekliyor',
    message: '%{minutes} dakika içinde bağlanırsan hemen gönderilir.',
    withdrawMessage:
      'Gönderilmeyecek. Daha önce ulaştıysa uygulama yeniden bağlanır bağlanmaz kaldıracağız.',
    withdrawDelayed:
      'Geri çektiğin bildirim zaten gönderilmişti ve hâlâ görünüyor. Kaldırmayı denemeye devam edeceğiz.',
  },
  overdue: {
    title: 'Gönderim belirsiz',
    message:
      '%{minutes} dakika geçtiği için artık gönderilmeyecek. Bağlandığında ulaşıp ulaşmadığına bakacağız.',
  },
  form: {
    title: 'Ne oluyor?',
    typeLabel: 'Bildirim türü',
    typeMissing: 'Ne olduğunu seç.',
    where: 'Nerede',
    chooseLocation: 'İstasyon veya nokta seç',
    locationMissing: 'Olayın yerini seç.',
    line: 'Hat ve yön · isteğe bağlı',
    direction: 'Yön',
    delay: 'Gecikme (dakika) · isteğe bağlı',
    otherDelay: 'Diğer',
    delayField: 'Dakika',
    delayInvalid: '%{min} ile %{max} arasında bir tam sayı gir.',
    comment: 'Yorum ekle',
    commentTooLong: 'Yorumunu %{max} karaktere indir.',
    privacy: 'Adın ve GPS konumun olmadan %{emoji} olarak görünür',
    send: 'Bildirimi gönder',
    sendAnyway: 'Yine de gönder',
    equalTitle: 'Zaten bildirilmiş: %{title}',
    equalQueued: 'Bunu zaten bildirdin. Gönderilmeyi bekliyor.',
    equalConfirm: 'Onayla',
    discardTitle: 'Bildirim silinsin mi?',
    discardMessage: 'Yorumun kaybolacak.',
    sent: 'Bildirim gönderildi. Teşekkürler!',
    queued: 'Kaydedildi. Bağlandığın anda gönderilecek.',
  },
  detail: {
    title: 'Bildirim',
    confirmations: {
      one: 'onay',
      other: 'onay',
    },
    remaining: {
      one: '1 dakika daha görünecek',
      other: '%{count} dakika daha görünecek',
    },
    extension: 'Her onay %{minutes} dakika ekler.',
    maxLifetime: 'Hiçbir bildirim %{minutes} dakikadan uzun kalmaz.',
    denials: {
      one: '1 yolcu artık geçerli olmadığını söylüyor.',
      other: '%{count} yolcu artık geçerli olmadığını söylüyor.',
    },
    author: '%{emoji} olarak görünen bir yolcu bildirdi',
    question: 'Hâlâ geçerli mi?',
    confirm: 'Onayla',
    deny: 'Artık değil',
    flag: 'Şikâyet et',
    own: 'Bu senin bildirimin',
    confirmedByYou: 'Bunu onayladın. Teşekkürler!',
    deniedByYou: 'Artık geçerli olmadığını söyledin',
    votePending: 'Yanıtın bağlandığın anda gönderilecek.',
    flagTitle: 'Bildirim şikâyet edilsin mi?',
    flagMessage:
      'Hakaret içeren veya uydurma bildirimleri şikâyet et. Onu bir daha görmezsin, bir moderatör de inceler.',
    withdraw: 'Bildirimi geri çek',
    withdrawTitle: 'Bildirimin geri çekilsin mi?',
    withdrawMessage: 'Herkes için hemen kaybolur.',
    withdrawFailed: 'Olmadı. Bağlantını kontrol edip tekrar dene.',
  },
  ended: {
    expired: {
      title: 'Bu bildirimin süresi doldu',
      message: 'Bir süre onaylanmayan bildirimler kaybolur.',
    },
    resolved: {
      title: 'Artık güncel değil',
      message: 'Yolculara göre bu durum sona erdi.',
    },
    removed: {
      title: 'Bu bildirim artık görüntülenemiyor',
      message: 'Kaldırıldı ya da incelenmeyi bekliyor.',
    },
    flagged: {
      title: 'Şikâyetin için teşekkürler',
      message: 'Bu bildirimi bir daha görmeyeceksin.',
    },
    withdrawn: {
      title: 'Bildirim geri çekildi',
      message: 'Diğer yolcular artık görmüyor.',
    },
  },
  refusals: {
    rateLimited: 'Yeniden bildirmeden önce lütfen biraz bekle',
    tooOld: 'Bildirimin 15 dakika içinde gönderilemediği için silindi.',
    voteTooOld: 'Yanıtın 15 dakika içinde gönderilemediği için silindi.',
    rejected: 'Bildirimin kabul edilmedi. Lütfen tekrar dene.',
    alreadyVoted: 'Bu bildirimi zaten değerlendirdin.',
    ownReport: 'Kendi bildirimini değerlendiremezsin.',
    reportEnded: 'Bu bildirim sona ermiş.',
    accountChanged:
      'Hesap değiştirdin. Bekleyen bir bildirimin veya yanıtın gönderilmemiş olabilir.',
    unconfirmed: 'Bir haftadan eski bir bildirimin veya yanıtın gönderilmemiş olabilir.',
    notSaved: 'Kaydedilemedi. Telefonunda yer açıp tekrar dene.',
  },
};
