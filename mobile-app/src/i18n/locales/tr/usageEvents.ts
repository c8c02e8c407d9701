import type { UsageEventLabels } from '@gleisfunk/domain';

import { transit } from './transit';

export const usageEvents: UsageEventLabels = {
  deviceActive: {
    title: 'Günün ilk açılışı',
    language: {
      de: 'Almanca',
      en: 'İngilizce',
      es: 'İspanyolca',
      tr: 'Türkçe',
    },
    platform: { ios: 'iOS', android: 'Android' },
  },
  screenViewed: {
    title: 'Ekran açıldı',
    screen: {
      onboarding: 'Karşılama',
      map: 'Harita',
      search: 'Arama',
      station: 'İstasyon sayfası',
      line: 'Hat sayfası',
      inspectionHistory: 'Kontrol geçmişi',
      pickReportLocation: 'Bildirim yeri',
      newReport: 'Yeni bildirim',
      reportDetail: 'Bildirim',
      startTrip: 'Yolculuğu başlat',
      trip: 'Yolculuk',
      changeLine: 'Hat değiştir',
      saved: 'Kayıtlı',
      recentAlerts: 'Son uyarılar',
      badges: 'Rozetler',
      account: 'Hesap',
      signIn: 'Giriş',
      eventNotice: 'Etkinlik duyurusu',
      settings: 'Ayarlar',
      notificationSettings: 'Uyarı ayarları',
      usageStatistics: 'Kullanım istatistikleri',
      usageCatalog: 'Neler sayılıyor',
      about: 'Hakkında ve yasal',
      admin: 'Moderasyon',
    },
  },
  searchCompleted: {
    title: 'Arama yapıldı',
    outcome: { result: 'Sonuç var', noResult: 'Sonuç yok' },
  },
  reportStarted: {
    title: 'Bildirime başlandı',
    source: {
      map: 'Harita',
      station: 'İstasyon sayfası',
      line: 'Hat sayfası',
      trip: 'Yolculuk',
    },
  },
  reportSubmitted: { title: 'Bildirim gönderildi', type: transit.reportTypes },
  reportRefused: {
    title: 'Bildirim kabul edilmedi',
    reason: {
      rateLimited: 'Saatlik sınır',
      tooOld: 'Çok eski',
      rejected: 'Başka neden',
    },
  },
  reportWithdrawn: { title: 'Bildirim geri çekildi' },
  voteSubmitted: {
    title: 'Bildirime oy verildi',
    kind: {
      confirm: 'Onaylandı',
      deny: 'Artık geçerli değil',
      flag: 'Şikâyet edildi',
    },
  },
  outboxEntrySent: {
    title: 'Bildirim veya oy iletildi',
    entry: { report: 'Bildirim', vote: 'Oy' },
    delivery: { immediate: 'Hemen', delayed: 'Sonradan' },
  },
  outboxEntryDropped: {
    title: 'Bildirim veya oy iletilemedi',
    entry: { report: 'Bildirim', vote: 'Oy' },
  },
  tripStarted: {
    title: 'Yolculuk başladı',
    source: { station: 'İstasyon sayfası', recent: 'Son yolculuk' },
    exit: { chosen: 'Varış seçili', open: 'Varış seçili değil' },
  },
  tripBoarded: {
    title: 'Araca binildi',
    source: { location: 'Algılandı', tap: 'Dokunarak' },
  },
  tripEnded: {
    title: 'Yolculuk bitti',
    reason: {
      manual: 'Elle bitirildi',
      arrived: 'Varıldı',
      timeout: 'Süre doldu',
      replaced: 'Yeni yolculuk başladı',
    },
  },
  lineChanged: {
    title: 'Hat değiştirildi',
    kind: {
      planned: 'Planlı',
      unplanned: 'Plansız',
      replacementBus: 'Yedek otobüs',
    },
  },
  alertRaised: {
    title: 'Uyarı gösterildi',
    source: { trip: 'Yolculuk', follow: 'Kayıtlı' },
  },
  alertOpened: {
    title: 'Uyarı açıldı',
    source: { trip: 'Yolculuk', follow: 'Kayıtlı' },
  },
  permissionAnswered: {
    title: 'İzin yanıtlandı',
    permission: { location: 'Konum', notifications: 'Uyarılar' },
    outcome: { granted: 'Verildi', denied: 'Verilmedi' },
  },
  followChanged: {
    title: 'Takip değişti',
    target: { station: 'Bir istasyon', line: 'Bir hat' },
    action: { followed: 'Takip edildi', unfollowed: 'Takip bırakıldı' },
  },
  accountChanged: {
    title: 'Hesap işlemi',
    action: {
      created: 'Oluşturuldu',
      signedIn: 'Giriş yapıldı',
      signedInWithCode: 'Kodla giriş yapıldı',
      signedOut: 'Çıkış yapıldı',
    },
  },
  tierReached: { title: 'Rozet kazanıldı' },
  weeklyOptInChanged: {
    title: 'Haftalık liste',
    choice: { on: 'Katıldın', off: 'Ayrıldın' },
  },
};
