import type { Messages } from '../en';

export const account: Messages['account'] = {
  title: 'Konto',
  signIn: 'Anmelden',
  createAccount: 'Konto erstellen',
  anonymous: {
    title: 'Ohne Konto',
    message: 'Karte, Meldungen und Fahrten gehen auch so.',
  },
  emojiHint: 'Andere sehen nur dein Emoji.',
  emojiLabel: 'Dein Emoji: %{emoji}',
  signedIn: 'Angemeldet',
  benefits: {
    title: 'Das bringt dir ein Konto',
    follows: {
      title: 'Linien und Stationen folgen',
      message: 'Die App sagt dir Bescheid, wenn dort etwas gemeldet wird.',
    },
    badges: {
      title: 'Abzeichen sammeln',
      message: 'Für Meldungen, die andere bestätigen, gibt es Punkte.',
    },
    devices: {
      title: 'Auf jedem Handy dabei',
      message: 'Gemerktes und Abzeichen kommen mit.',
    },
  },
  form: {
    mode: 'Anmelden oder Konto erstellen',
    signIn: {
      title: 'Willkommen zurück',
      subtitle: 'Deine Linien und Abzeichen warten schon.',
    },
    createAccount: {
      title: 'Mach mit',
      subtitle: 'Deine bisherigen Meldungen und Punkte bleiben dir.',
    },
    code: {
      title: 'Code eingeben',
      subtitle:
        'Öffne auf deinem angemeldeten Handy in den Einstellungen das Konto und tippe auf „Auf anderem Handy anmelden“.',
    },
    email: 'E-Mail',
    password: 'Passwort',
    passwordHint: 'Mindestens %{minLength} Zeichen',
    showPassword: 'Passwort anzeigen',
    hidePassword: 'Passwort verbergen',
    forgotPassword: 'Passwort vergessen?',
    codeLabel: 'Anmeldecode',
    useCode: 'Mit Code anmelden',
    useEmail: 'Mit E-Mail anmelden',
    anonymousPoints: 'Punkte ohne Konto verfallen beim Anmelden.',
    privacy: 'Deine E-Mail dient nur der Anmeldung. Andere sehen sie nie.',
  },
  reset: {
    title: 'Passwort zurücksetzen',
    message: 'Wir schicken dir einen Link für ein neues Passwort.',
    send: 'Link senden',
    sentTitle: 'Schau in dein Postfach',
    sent: 'Wenn es zu %{email} ein Konto gibt, ist der Link unterwegs. Schau auch im Spam nach.',
  },
  code: {
    title: 'Auf anderem Handy anmelden',
    subtitle: 'Mit Einmalcode, ohne Passwort',
    instructions: 'Tippe auf dem anderen Handy auf „Anmelden“ und dann auf „Mit Code anmelden“.',
    warning: 'Der Code gilt einmal und öffnet dein Konto. Gib ihn niemandem weiter.',
    remaining: 'Noch %{time} gültig',
    expired: 'Dieser Code ist abgelaufen',
    copy: 'Code kopieren',
    copied: 'Kopiert',
    renew: 'Neuen Code holen',
  },
  signOut: {
    action: 'Abmelden',
    title: 'Abmelden?',
    message:
      'Gemerktes und Abzeichen verschwinden von diesem Handy. Nach dem Anmelden ist alles wieder da.',
    unsentChanges:
      'Einige Änderungen sind noch nicht gesendet. Wenn du dich jetzt abmeldest, gehen sie verloren.',
  },
  deletion: {
    registered: {
      action: 'Konto löschen',
      title: 'Konto löschen?',
      message:
        'Profil, Gemerktes, Stimmen, Abzeichen und Wochenpunkte werden endgültig gelöscht. Die App auf diesem Handy wird zurückgesetzt.',
    },
    anonymous: {
      action: 'Meine Daten löschen',
      title: 'Deine Daten löschen?',
      message:
        'Dein anonymes Profil, deine Stimmen und Punkte werden endgültig gelöscht. Die App auf diesem Handy wird zurückgesetzt.',
    },
    reports: 'Deine Meldungen bleiben, mit neutralem Emoji und ohne Bezug zu dir.',
    passwordHint: 'Damit bestätigst du, dass du es bist.',
    confirm: 'Endgültig löschen',
  },
  results: {
    created: 'Dein Konto ist eingerichtet',
    signedIn: 'Du bist angemeldet',
    signedInWithCode: 'Du bist auf diesem Handy angemeldet',
    signedOut: 'Du bist abgemeldet',
    deleted: 'Deine Daten wurden gelöscht',
  },
  failures: {
    emailMissing: 'Gib deine E-Mail-Adresse ein.',
    emailInvalid: 'Das sieht nicht nach einer E-Mail-Adresse aus.',
    emailInUse: 'Zu dieser Adresse gibt es schon ein Konto. Melde dich an.',
    passwordMissing: 'Gib dein Passwort ein.',
    passwordWeak: 'Nimm mindestens %{minLength} Zeichen.',
    passwordRejected:
      'Wähle ein stärkeres Passwort, mit Großbuchstaben, Ziffern und Sonderzeichen.',
    passwordWrong: 'Das Passwort stimmt nicht.',
    credentialsWrong: 'E-Mail oder Passwort stimmt nicht.',
    codeIncomplete: 'Der Code hat %{codeLength} Zeichen.',
    codeInvalid: 'Der Code ist falsch, benutzt oder abgelaufen.',
    accountDisabled: 'Dieses Konto wurde gesperrt.',
    sessionExpired: 'Deine Sitzung ist abgelaufen. Melde dich neu an.',
    tooManyAttempts: 'Zu viele Versuche. Warte ein paar Minuten.',
    unavailable: 'Konten sind gerade nicht verfügbar. Versuch es später noch mal.',
    offline: 'Keine Verbindung. Versuch es noch mal, wenn du online bist.',
    signOutOffline:
      'Geh zum Abmelden online, damit dieses Handy deine Hinweise nicht mehr bekommt.',
    unknown: 'Das hat nicht geklappt. Versuch es gleich noch mal.',
  },
};
