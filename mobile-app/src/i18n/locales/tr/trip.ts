import type { Messages } from '../en';

export const trip: Messages['trip'] = {
  minutes: '%{minutes} dk',
  aboutMinutes: 'yaklaşık %{minutes} dk',
  estimated: 'tahmini',
  fromStation: 'Kalkış: %{station}',
  walk: '%{station}, yürüyerek %{distance}',
  replacementBus: 'Yedek otobüs',
  quickReport: 'Bildir: %{type}',
  home: {
    subtitle: 'Nereden biniyorsun?',
    featuresTitle: 'Yolculukta',
    features: {
      reports: {
        title: 'Güzergâhın için uyarılar',
        message:
          'Hattındaki, ilerideki duraklardaki ve aktarmalardaki bildirimlerden haberin olsun.',
      },
      reminder: {
        title: 'Durağını kaçırma',
        message: 'Tünelde bile bir durak önce hatırlatırız.',
      },
      privacy: {
        title: 'Konumun sende kalır',
        message: 'Asla kaydedilmez veya gönderilmez.',
      },
    },
  },
  recent: {
    title: 'Son yolculuklar',
    footnote: 'Yalnızca bu telefonda saklanır. Yolculuk, konumunu ve telefon uyarılarını kullanır.',
    then: 'sonra %{line}',
    clear: 'Temizle',
    clearTitle: 'Son yolculuklar temizlensin mi?',
    clearMessage: 'Bu telefondan silinirler.',
    clearAction: 'Yolculukları temizle',
  },
  start: {
    title: 'Yolculuğu başlat',
    pickPlatform: 'Hattını ve yönünü seç',
    pickExit: 'Hemen başla ya da ineceğin durağı seç',
    permissions:
      'Konum, duraklarını yalnızca bu telefonda izler; telefon uyarıları kilit ekranında görünür.',
    empty: {
      title: 'Buradan kalkış yok',
      message: 'Tarifede bu istasyondan kalkan bir hat yok.',
      action: 'Başka istasyon bul',
    },
  },
  plan: {
    impaired: 'Bu hatta sorun var',
    editLine: 'Başka hat seç',
    exit: 'İneceğin durak',
    exitHint: 'Hatırlatma için bir durak seç',
    editExit: 'Başka durak seç',
    noExit: 'Sonra karar ver',
    change: 'Aktarma',
    addChange: 'Hat ekle',
    addChangeHint: 'Uyarılarını aktarmadan önce al',
    noChange: 'Aktarma yapma',
  },
  replace: {
    title: 'Mevcut yolculuk değiştirilsin mi?',
    message: '%{line} yolculuğun sona erer.',
    action: 'Yeni yolculuk başlat',
    cancel: 'Mevcut yolculuk kalsın',
  },
  hero: {
    next: 'Sonraki durak',
    exit: 'Burada in',
    change: 'Burada aktarma yap',
    passed: 'Kaçırılan durak',
    estimated: 'tahmini, GPS yok',
  },
  bar: {
    label: 'Yolculuğun',
    next: 'Sonraki: %{station}',
    exit: 'İniş: %{station}',
    change: 'Aktarma: %{station}',
    passed: 'Kaçırdın: %{station}',
  },
  prompt: {
    waiting: 'Biniş: %{station}',
    waitingHint: 'Kalkışta dokun',
    board: 'Bindim',
    change: '%{line} hattına geç',
    arrivalHint: 'Henüz varmadın mı? Bulunduğun durağa dokun.',
  },
  deviation: {
    action: 'Yolculuğu güncelle',
    offRoute: {
      title: 'Bu güzergâhta değil misin?',
      message: 'Konumun başka bir yerde. Ters yöne mi bindin, güzergâh mı değişti?',
    },
    pastExit: {
      title: '%{station} durağını geçtin',
      message: 'Sonraki durakta in ve geri dön.',
    },
  },
  arrival: {
    title: '%{station} durağına vardın mı?',
    message: 'Yolculuğun biter, konum ve uyarılar durur.',
    action: 'Vardım',
    cancel: 'Henüz değil',
  },
  question: {
    skip: 'Bilmiyorum',
    thanks: 'Teşekkürler, diğer yolculara yardımcı oldun.',
  },
  timeline: {
    passed: {
      one: '%{count} durak geçildi',
      other: '%{count} durak geçildi',
    },
    now: 'şimdi',
    exit: 'iniş',
    change: 'aktarma',
    stopHint: 'Bu durağı konumun olarak ayarlar',
    footnote:
      'Süreler yaklaşıktır. Konumunu düzeltmek için bir durağa dokun. Kırmızı nokta, aksaklık veya gecikme olan hattı gösterir.',
  },
  sections: {
    nextLeg: 'Aktarmadan sonra',
    elsewhere: 'Hattının başka yerlerinde',
  },
  actions: {
    station: 'İstasyon ayrıntıları',
    alerts: 'Uyarı ayarları',
  },
  change: {
    title: 'Hat değiştir',
    currentStation: 'Buradasın',
    estimatedStation: 'Tahmini konum',
    correctStation: 'Bulunduğun istasyonu değiştir',
    whereAreYou: 'Neredesin?',
    planned: 'Planlanan aktarma: %{station}',
    replacementBus: 'Yedek otobüsle devam et',
    replacementBusHint: 'Aynı duraklar, otobüs süreleriyle',
    findLine: 'Hat ara',
    unavailable: 'Burada seçilemez',
    doesNotServe: '%{station} istasyonunda durmaz',
    endsHere: '%{station} istasyonunda biter',
    noLine: {
      title: 'Hat bulunamadı',
      message: 'U2, S41 veya M29 gibi bir ad dene.',
    },
    ended: {
      title: 'Yolculuğun bitti',
      message: 'Başka bir hatla devam etmek için yeni bir yolculuk başlat.',
      action: 'Yolculuk planla',
    },
  },
  end: {
    action: 'Yolculuğu bitir',
    actionShort: 'Bitir',
    title: 'Yolculuk bitirilsin mi?',
    message: 'Bu yolculuk için konum ve uyarılar durur.',
    cancel: 'Yola devam',
  },
  summary: {
    arrived: 'Vardın',
    manual: 'Yolculuk bitti',
    timeout: 'Yolculuk 3 saat sonra bitti',
    stopped: 'Konum ve yolculuk uyarıları kapalı.',
    minutes: {
      one: 'dakika',
      other: 'dakika',
    },
    stops: {
      one: 'durak',
      other: 'durak',
    },
    alerts: {
      one: 'uyarı',
      other: 'uyarı',
    },
  },
};
