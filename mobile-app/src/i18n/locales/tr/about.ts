import type { Messages } from '../en';

export const about: Messages['about'] = {
  title: 'Gleisfunk hakkında',
  version: 'Sürüm %{version}',
  publisher: 'Yayıncı',
  contact: 'İletişim',
  linkHint: 'Başka bir uygulama açar',
  linkFailure: 'Bu telefonda bağlantıyı açabilecek bir uygulama yok.',
  disclaimers: {
    ticket: {
      title: 'Bilet değildir',
      body: 'Yalnızca durum bilgisi verir. Her zaman geçerli bir biletle yolculuk et.',
    },
    independence: {
      title: 'Resmî değil, bağımsız',
      body: 'Bildirimler ulaşım idaresinden ya da işletmecilerden değil, yolculardan gelir.',
    },
    account: {
      title: 'Hesap gerekmez',
      body: 'GPS konumun telefonunda kalır.',
    },
  },
  timetable: {
    title: 'Tarife verileri',
    source: 'Kaynak',
    license: 'Lisans',
    dataDate: 'Veri tarihi',
    modified: 'Değiştirildi',
    modification:
      'Gleisfunk için değiştirildi: adlar kısaltıldı, duraklar birleştirildi, seyrek güzergâhlar çıkarıldı. Kaynağın bu uygulamayla bir bağı yoktur.',
  },
  licenses: {
    title: 'Açık kaynak lisansları',
    introduction:
      'Gleisfunk %{packageCount} açık kaynak paketi kullanıyor. Emek veren herkese teşekkürler.',
  },
  privacy: {
    title: 'Gizlilik',
    introduction: 'Ad yok, GPS konumu yok, reklam yok. Gleisfunk şunları saklar.',
    groups: {
      device: 'Yalnızca telefonunda',
      server: 'Sunucumuzda',
    },
    topics: {
      location: {
        title: 'Konumun',
        body: 'GPS yalnızca sen istediğinde ya da başlattığın bir yolculuk sırasında kullanılır. Bildirimde sadece bir istasyon ya da yaklaşık 100 m’ye yuvarlanmış bir nokta yer alır.',
        retention: 'Asla saklanmaz ve gönderilmez',
      },
      localData: {
        title: 'Yolculuklar ve aramalar',
        body: 'Şimdiki ve son yolculukların, son istasyonların, uyarıların ve yolculuk ayarların burada kalır. Gönderilmemiş bildirimler ve tüneller için son bildirimlerin bir kopyası da öyle.',
        retention: 'Verilerini ya da uygulamayı silene kadar',
      },
      reports: {
        title: 'Bildirimler ve yanıtlar',
        body: 'Bildirimin içeriğini, saatini, oy sayılarını ve tüm bildirimlerinde aynı olan emojini herkes görür. Hangi rastgele kimliğin yazdığı, değerlendirdiği ya da şikâyet ettiği ayrı saklanır; bunu ne yolcular ne de moderatörler görebilir.',
        retention: 'Bildirim bittikten %{reportDays} gün sonra silinir',
      },
      profile: {
        title: 'Rastgele kimliğin',
        body: 'Hesabın olmasa da rastgele bir kimliğin olur. Emojin, dilin, uyarı ve paylaşım tercihlerin, puanların, son girişin ve saatlik sınır için son altı bildiriminin saatleri buna bağlıdır. Uygulamayı kaldırmak bunları silmez.',
        retention: 'Verilerini silene kadar; haftalık puanlar %{weeklyScoreDays} gün',
      },
      account: {
        title: 'Hesap açarsan',
        body: 'Rastgele kimliğine şunlar eklenir: e-posta adresin, şifrenin ve giriş kodunun özetleri, takip ettiklerin ve anlık uyarı alan her telefon için bir adres. Haftalık liste emojini ve puanını yalnızca katılırsan gösterir.',
        retention: 'Hesabını silene kadar',
      },
      inspections: {
        title: 'Kontrol geçmişi',
        body: 'Onaylanmış kontrol bildirimlerinin istasyon ve saate göre sayısı; hiçbir yolcuyla ilişkilendirilmez.',
        retention: '%{inspectionWeeks} hafta saklanır',
      },
      usage: {
        title: 'Kullanım istatistikleri',
        body: 'Yalnızca izninle: başlatılan yolculuklar gibi, tüm yolcuların günlük toplamları. Yer, hat, metin ya da kimlik içermez. Kötüye kullanıma karşı, kimliğinden gelen gönderim sayısı iki gün ayrı tutulur.',
        retention: 'Toplamlar %{usageMonths} ay saklanır',
      },
      moderation: {
        title: 'Moderasyon kaydı',
        body: 'Hangi moderatörün ne zaman bir bildirimi gizlediği, tuttuğu ya da bir duyuruyu düzenlediği. Bildirimin içeriğini ve yazarını içermez.',
        retention: '%{moderationLogDays} gün saklanır',
      },
    },
    providers: {
      title: 'Hizmet sağlayıcılar',
      body: 'Giriş, veritabanı ve sunucu Google Firebase üzerinde çalışır; uygulama bağlanırken IP adresini ve yazılım sürümlerini görür, sunucu çağrılarının IP adresini 30 gün kaydeder. Harita iPhone’da Apple’dan, Android’de Google’dan gelir; hangi bölgeye baktığını, haritayı konumuna getirdiğinde çevreni de görürler.',
    },
    deletion: {
      title: 'Verilerini silme',
      body: 'Hesabın olsun olmasın, verilerini istediğin zaman silebilirsin. Bildirimlerin olağan silinme zamanına kadar nötr bir emojiyle ve seninle bağı olmadan kalır. Kimliğin bir gün daha engel listesinde tutulur. Otomatik silme, belirtilenden yaklaşık bir gün uzun sürebilir.',
      action: 'Hesaba git',
    },
  },
};
