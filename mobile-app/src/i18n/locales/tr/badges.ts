import type { Messages } from '../en';

export const badges: Messages['badges'] = {
  title: 'Rozetlerim',
  tiers: {
    anchor: 'Çapa',
    buoy: 'Şamandıra',
    harbor_crane: 'Liman Vinci',
    landmark_hall: 'Simge Yapı',
  },
  currentTier: 'Seviyen',
  noTier: 'Yolun başı',
  points: {
    one: '%{count} güvenilir bildirim',
    other: '%{count} güvenilir bildirim',
  },
  remaining: {
    one: '%{tier} için %{count} tane daha',
    other: '%{tier} için %{count} tane daha',
  },
  highestTier: 'En yüksek seviyeye ulaştın. Teşekkürler!',
  threshold: '%{points} puan',
  earnedLabel: '%{tier}, %{date} tarihinde kazanıldı',
  lockedLabel: '%{tier}, %{points} puanda açılır',
  signedOut: {
    title: 'İyi bildirimler değerlidir',
    message: 'Puanlarını görmek ve rozet kazanmak için hesap oluştur.',
  },
  offline: 'Çevrimdışı – puanların güncel olmayabilir.',
  notUpdated: 'Puanların güncellenemedi.',
  rules: {
    title: 'Nasıl puan kazanılır',
    report: {
      title: 'Gördüğünü bildir',
      message: 'Her bildirim türü aynı değerdedir.',
    },
    confirm: {
      title: '%{confirmCount} yolcu onaylasın',
      message: 'Başkaları artık geçerli değil demeden önce.',
    },
    point: {
      title: 'Bir puan kazan',
      message: 'Her bildirim için bir kez. Puanlar silinmez.',
    },
  },
  celebration: {
    title: 'Yeni rozet!',
    message: '%{points} bildirimin diğer yolcular tarafından onaylandı. Yardımın için teşekkürler!',
  },
  weekly: {
    title: 'Bu haftanın en yardımseverleri',
    footnote: 'Pazartesiden beri kazanılan puanlar. Yalnızca katılmak isteyenler listelenir.',
    you: 'Sen',
    entry: {
      one: '%{rank}. sıra, %{rider}, %{count} puan',
      other: '%{rank}. sıra, %{rider}, %{count} puan',
    },
    emptyTitle: 'Henüz kimse yok',
    emptyMessage: 'Liste her pazartesi sıfırlanır.',
    optIn: 'Haftalık listede görün',
    optInHint: 'Yalnızca emojin ve puanın',
    optInSignedOut: 'Hesap gerekir',
  },
};
