import type { Messages } from '../en';

export const alerts: Messages['alerts'] = {
  delayMinutes: '%{minutes} dk gecikme',
  reasons: {
    platform: 'Durağında: %{event}',
    line: 'Hattında: %{event}',
    nextLine: 'Sonraki hattın %{line}: %{event}',
    stopAhead: 'İlerideki durakta: %{event}',
    oppositeDirection: 'Karşı yönde: %{event}',
    nextLineOppositeDirection: '%{line} hattında, karşı yönde: %{event}',
    transfer: 'Aktarma noktasında: %{event}',
    transferLine: '%{line} aktarmasında: %{event}',
  },
  locations: {
    onRoute: 'güzergâhında',
    nearStop: '%{station} yakınında',
    elsewhere: 'hattın başka bir yerinde',
  },
  groupTitle: {
    trip: 'Yolculuğunda %{count} bildirim',
    follow: 'Takip ettiklerinde %{count} yeni bildirim',
  },
  more: 've %{count} tane daha',
  reminder: {
    exit: 'Sonraki durakta in',
    change: 'Sonraki durakta aktarma yap',
  },
  tracking: {
    title: 'Yolculuğun sürüyor',
    body: 'Konumun bu telefonda kalır.',
  },
  channels: {
    alerts: 'Yolculuğundaki bildirimler',
    reminders: 'İniş hatırlatmaları',
  },
  dismiss: 'Uyarıyı kapat',
  settings: {
    title: 'Yolculuk sırasında',
    footnote: 'Her bildirim için tek uyarı. Burada kapattıkların yolculuğunda yine görünür.',
    reminder: 'İniş hatırlatması',
    reminderHint: 'İnmeden veya aktarmadan bir durak önce',
  },
  permissions: {
    allow: {
      location: 'Konuma izin ver',
      notifications: 'Telefon uyarılarına izin ver',
    },
    notificationsTitle: 'Telefon uyarıları kapalı',
    notifications:
      'Uyarıları yalnızca uygulamada alırsın. Kilit ekranında görmek için telefon uyarılarına izin ver.',
    keepOpenTitle: 'Uyarılar için uygulamayı açık tut',
    location:
      'Konum olmadan uygulama telefon kilitliyken çalışamaz. Bulunduğun durak tahmin edilir.',
    trackingFailed: 'Konum kullanılamıyor. Konum servislerinin açık olduğundan emin ol.',
    foregroundOnly: 'Uygulamanın bu sürümü telefon kilitliyken çalışamaz.',
  },
};
