import type { Messages } from '../en';

export const account: Messages['account'] = {
  title: 'Hesap',
  signIn: 'Giriş yap',
  createAccount: 'Hesap oluştur',
  anonymous: {
    title: 'Hesabın yok',
    message: 'Harita, bildirimler ve yolculuklar hesapsız da çalışır.',
  },
  emojiHint: 'Diğer yolcular yalnızca emojini görür.',
  emojiLabel: 'Emojin: %{emoji}',
  signedIn: 'Giriş yapıldı',
  benefits: {
    title: 'Hesapla neler kazanırsın',
    follows: {
      title: 'Hatları ve istasyonları takip et',
      message: 'Orada bir şey bildirilince uygulamada uyarı al.',
    },
    badges: {
      title: 'Rozet kazan',
      message: 'Başkalarının onayladığı bildirimler puan kazandırır.',
    },
    devices: {
      title: 'Her telefonda yanında',
      message: 'Kaydettiklerin ve rozetlerin seninle gelir.',
    },
  },
  form: {
    mode: 'Giriş yap veya hesap oluştur',
    signIn: {
      title: 'Tekrar hoş geldin',
      subtitle: 'Kayıtlı hatların ve rozetlerin seni bekliyor.',
    },
    createAccount: {
      title: 'Aramıza katıl',
      subtitle: 'Şimdiye kadarki bildirimlerin ve puanların korunur.',
    },
    code: {
      title: 'Kodunu gir',
      subtitle:
        'Giriş yaptığın telefonda Ayarlar’dan Hesap’ı aç ve “Başka telefonda giriş yap”a dokun.',
    },
    email: 'E-posta',
    password: 'Şifre',
    passwordHint: 'En az %{minLength} karakter',
    showPassword: 'Şifreyi göster',
    hidePassword: 'Şifreyi gizle',
    forgotPassword: 'Şifreni mi unuttun?',
    codeLabel: 'Giriş kodu',
    useCode: 'Kodla giriş yap',
    useEmail: 'E-postayla giriş yap',
    anonymousPoints: 'Hesapsız kazanılan puanlar aktarılmaz.',
    privacy: 'E-postanı yalnızca giriş için kullanırız. Başka yolcular göremez.',
  },
  reset: {
    title: 'Şifreyi sıfırla',
    message: 'Yeni şifre seçmen için bir bağlantı göndeririz.',
    send: 'Bağlantı gönder',
    sentTitle: 'Gelen kutuna bak',
    sent: '%{email} adresine ait bir hesap varsa bağlantı yolda. Spam klasörüne de bak.',
  },
  code: {
    title: 'Başka telefonda giriş yap',
    subtitle: 'Tek kullanımlık kodla, şifresiz',
    instructions: 'Diğer telefonda “Giriş yap”a, sonra “Kodla giriş yap”a dokun.',
    warning: 'Kod bir kez geçerlidir ve hesabını açar. Kimseyle paylaşma.',
    remaining: 'Kalan süre %{time}',
    expired: 'Bu kodun süresi doldu',
    copy: 'Kodu kopyala',
    copied: 'Kopyalandı',
    renew: 'Yeni kod al',
  },
  signOut: {
    action: 'Çıkış yap',
    title: 'Çıkış yapılsın mı?',
    message: 'Kaydettiklerin ve rozetlerin bu telefondan kaldırılır. Giriş yapınca geri gelir.',
    unsentChanges: 'Bazı değişiklikler henüz gönderilmedi. Şimdi çıkarsan kaybolur.',
  },
  deletion: {
    registered: {
      action: 'Hesabı sil',
      title: 'Hesabın silinsin mi?',
      message:
        'Profilin, kaydettiklerin, oyların, rozetlerin ve haftalık puanların kalıcı olarak silinir; bu telefondaki uygulama sıfırlanır.',
    },
    anonymous: {
      action: 'Verilerimi sil',
      title: 'Verilerin silinsin mi?',
      message:
        'Anonim profilin, oyların ve puanların kalıcı olarak silinir; bu telefondaki uygulama sıfırlanır.',
    },
    reports: 'Bildirimlerin nötr bir emojiyle, seninle bağlantısı olmadan kalır.',
    passwordHint: 'Sen olduğunu doğrulamak için gir.',
    confirm: 'Kalıcı olarak sil',
  },
  results: {
    created: 'Hesabın hazır',
    signedIn: 'Giriş yaptın',
    signedInWithCode: 'Bu telefonda giriş yaptın',
    signedOut: 'Çıkış yaptın',
    deleted: 'Verilerin silindi',
  },
  failures: {
    emailMissing: 'E-posta adresini gir.',
    emailInvalid: 'Bu bir e-posta adresine benzemiyor.',
    emailInUse: 'Bu adresle zaten bir hesap var. Giriş yap.',
    passwordMissing: 'Şifreni gir.',
    passwordWeak: 'En az %{minLength} karakter kullan.',
    passwordRejected: 'Büyük harf, rakam ve sembol içeren daha güçlü bir şifre seç.',
    passwordWrong: 'Şifre yanlış.',
    credentialsWrong: 'E-posta veya şifre yanlış.',
    codeIncomplete: 'Kod %{codeLength} karakterden oluşur.',
    codeInvalid: 'Kod yanlış, kullanılmış veya süresi dolmuş.',
    accountDisabled: 'Bu hesap devre dışı bırakıldı.',
    sessionExpired: 'Oturumun sona erdi. Yeniden giriş yap.',
    tooManyAttempts: 'Çok fazla deneme yaptın. Birkaç dakika bekle.',
    unavailable: 'Hesaplar şu an kullanılamıyor. Daha sonra tekrar dene.',
    offline: 'Bağlantı yok. Çevrimiçi olunca tekrar dene.',
    signOutOffline: 'Bu telefona uyarıların gelmemesi için çevrimiçi olup çıkış yap.',
    unknown: 'Olmadı. Birazdan tekrar dene.',
  },
};
