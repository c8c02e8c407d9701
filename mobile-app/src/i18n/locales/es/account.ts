import type { Messages } from '../en';

export const account: Messages['account'] = {
  title: 'Cuenta',
  signIn: 'Iniciar sesión',
  createAccount: 'Crear cuenta',
  anonymous: {
    title: 'Sin cuenta',
    message: 'El mapa, los avisos y los viajes funcionan igual.',
  },
  emojiHint: 'Los demás solo ven tu emoji.',
  emojiLabel: 'Tu emoji: %{emoji}',
  signedIn: 'Sesión iniciada',
  benefits: {
    title: 'Qué te da una cuenta',
    follows: {
      title: 'Sigue líneas y estaciones',
      message: 'Recibe una alerta en la app cuando haya un aviso.',
    },
    badges: {
      title: 'Gana insignias',
      message: 'Los avisos que otros confirman te dan puntos.',
    },
    devices: {
      title: 'Úsala en cualquier móvil',
      message: 'Tus guardados e insignias van contigo.',
    },
  },
  form: {
    mode: 'Iniciar sesión o crear una cuenta',
    signIn: {
      title: 'Hola de nuevo',
      subtitle: 'Tus líneas e insignias te esperan.',
    },
    createAccount: {
      title: 'Únete',
      subtitle: 'Conservas tus avisos y puntos.',
    },
    code: {
      title: 'Escribe tu código',
      subtitle:
        'En el móvil con la sesión iniciada, abre Cuenta en Ajustes y toca «Entrar en otro móvil».',
    },
    email: 'Correo electrónico',
    password: 'Contraseña',
    passwordHint: 'Al menos %{minLength} caracteres',
    showPassword: 'Mostrar contraseña',
    hidePassword: 'Ocultar contraseña',
    forgotPassword: '¿Has olvidado tu contraseña?',
    codeLabel: 'Código de acceso',
    useCode: 'Entrar con un código',
    useEmail: 'Entrar con el correo',
    anonymousPoints: 'Los puntos ganados sin cuenta se pierden.',
    privacy: 'Tu correo solo sirve para iniciar sesión. Nadie más lo ve.',
  },
  reset: {
    title: 'Restablecer contraseña',
    message: 'Te enviaremos un enlace para elegir otra.',
    send: 'Enviar enlace',
    sentTitle: 'Mira tu correo',
    sent: 'Si %{email} tiene una cuenta, el enlace va de camino. Revisa también el spam.',
  },
  code: {
    title: 'Entrar en otro móvil',
    subtitle: 'Con un código de un solo uso',
    instructions: 'En el otro móvil, toca «Iniciar sesión» y luego «Entrar con un código».',
    warning: 'El código sirve una vez y abre tu cuenta. No se lo des a nadie.',
    remaining: 'Caduca en %{time}',
    expired: 'Este código ha caducado',
    copy: 'Copiar código',
    copied: 'Copiado',
    renew: 'Pedir otro código',
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message: 'Tus guardados e insignias se quitan de este móvil. Vuelven cuando inicies sesión.',
    unsentChanges: 'Hay cambios sin enviar. Si cierras sesión ahora, se perderán.',
  },
  deletion: {
    registered: {
      action: 'Eliminar cuenta',
      title: '¿Eliminar tu cuenta?',
      message:
        'Se borran para siempre tu perfil, guardados, votos, insignias y puntos semanales, y la app se restablece en este móvil.',
    },
    anonymous: {
      action: 'Eliminar mis datos',
      title: '¿Eliminar tus datos?',
      message:
        'Se borran para siempre tu perfil anónimo, tus votos y tus puntos, y la app se restablece en este móvil.',
    },
    reports: 'Tus avisos se quedan, con un emoji neutro y sin vínculo contigo.',
    passwordHint: 'Escríbela para confirmar que eres tú.',
    confirm: 'Eliminar para siempre',
  },
  results: {
    created: 'Tu cuenta está lista',
    signedIn: 'Has iniciado sesión',
    signedInWithCode: 'Has iniciado sesión en este móvil',
    signedOut: 'Has cerrado sesión',
    deleted: 'Tus datos se han eliminado',
  },
  failures: {
    emailMissing: 'Escribe tu correo.',
    emailInvalid: 'Eso no parece un correo electrónico.',
    emailInUse: 'Este correo ya tiene una cuenta. Inicia sesión.',
    passwordMissing: 'Escribe tu contraseña.',
    passwordWeak: 'Usa al menos %{minLength} caracteres.',
    passwordRejected: 'Elige una contraseña más segura, con mayúsculas, números y símbolos.',
    passwordWrong: 'La contraseña no es correcta.',
    credentialsWrong: 'El correo o la contraseña no son correctos.',
    codeIncomplete: 'El código tiene %{codeLength} caracteres.',
    codeInvalid: 'El código es incorrecto, ya se usó o ha caducado.',
    accountDisabled: 'Esta cuenta está desactivada.',
    sessionExpired: 'Tu sesión ha caducado. Vuelve a iniciarla.',
    tooManyAttempts: 'Demasiados intentos. Espera unos minutos.',
    unavailable: 'Las cuentas no están disponibles ahora. Inténtalo más tarde.',
    offline: 'Sin conexión. Inténtalo cuando vuelvas a tenerla.',
    signOutOffline: 'Conéctate para cerrar sesión. Así este móvil dejará de recibir tus alertas.',
    unknown: 'No ha funcionado. Inténtalo en un momento.',
  },
};
