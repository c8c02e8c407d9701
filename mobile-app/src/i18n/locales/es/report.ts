import type { Messages } from '../en';

export const report: Messages['report'] = {
  inspection: 'Control de billetes',
  delay: '%{minutes} min de retraso',
  age: {
    justNow: 'Ahora',
    minutesAgo: 'hace %{minutes} min',
    unit: 'min atrás',
    posted: 'publicado',
  },
  confirmed: {
    one: '%{count}\u00a0confirmación',
    other: '%{count}\u00a0confirmaciones',
  },
  notConfirmed: 'Sin confirmar',
  origin: {
    station: 'Estación',
    mapPoint: 'En el mapa',
    label: 'origen',
  },
  location: {
    wholeStation: 'Toda la estación',
    nearTheStation: 'Cerca de la estación',
    near: 'Cerca de %{name}',
    point: 'Punto en el mapa',
    unknownStation: 'Estación desconocida',
  },
  headline: {
    atLocation: '%{title} · %{location}',
    onLine: '%{title} en %{line}',
  },
  feed: {
    offline: 'Sin conexión: datos de las %{time}',
    offlineWithoutData: 'Sin conexión: los avisos se cargarán al conectarte',
    error: 'No se han podido actualizar los avisos.',
  },
  pending: {
    title: 'Pendiente de envío',
    message: 'Se enviará si recuperas la conexión en %{minutes} minutos.',
    withdrawMessage:
      'No se enviará. Si ya había llegado, lo quitaremos en cuanto la app vuelva a tener conexión.',
    withdrawDelayed:
      'El aviso que retiraste ya se había enviado y sigue visible. Seguiremos intentando quitarlo.',
  },
  overdue: {
    title: 'Envío sin confirmar',
    message:
      'Pasados %{minutes} minutos ya no se envía. Cuando tengas conexión, comprobaremos si llegó.',
  },
  form: {
    title: '¿Qué pasa?',
    typeLabel: 'Tipo de aviso',
    typeMissing: 'Elige qué está pasando.',
    where: 'Dónde',
    chooseLocation: 'Elige estación o punto',
    locationMissing: 'Elige dónde está pasando.',
    line: 'Línea y sentido · opcional',
    direction: 'Sentido',
    delay: 'Minutos de retraso · opcional',
    otherDelay: 'Otro',
    delayField: 'Minutos',
    delayInvalid: 'Escribe un número entero de %{min} a %{max}.',
    comment: 'Añade un comentario',
    commentTooLong: 'Acorta tu comentario a %{max} caracteres.',
    privacy: 'Aparece como %{emoji}, sin nombre ni posición GPS',
    send: 'Enviar aviso',
    sendAnyway: 'Enviar otro',
    equalTitle: 'Ya hay un aviso: %{title}',
    equalQueued: 'Ya has avisado de esto. Está pendiente de envío.',
    equalConfirm: 'Confirmarlo',
    discardTitle: '¿Descartar el aviso?',
    discardMessage: 'Se perderá tu comentario.',
    sent: 'Aviso enviado. ¡Gracias!',
    queued: 'Guardado. Se enviará en cuanto tengas conexión.',
  },
  detail: {
    title: 'Aviso',
    confirmations: {
      one: 'confirmación',
      other: 'confirmaciones',
    },
    remaining: {
      one: 'Visible 1 minuto más',
      other: 'Visible %{count} minutos más',
    },
    extension: 'Cada confirmación añade %{minutes} minutos.',
    maxLifetime: 'Ningún aviso dura más de %{minutes} minutos.',
    denials: {
      one: '1 persona dice que ya no es así.',
      other: '%{count} personas dicen que ya no es así.',
    },
    author: 'Aviso de una persona que aparece como %{emoji}',
    question: '¿Sigue siendo así?',
    confirm: 'Confirmar',
    deny: 'Ya no',
    flag: 'Denunciar',
    own: 'Este aviso es tuyo',
    confirmedByYou: 'Lo has confirmado. ¡Gracias!',
    deniedByYou: 'Has dicho que ya no es así',
    votePending: 'Tu respuesta se enviará en cuanto tengas conexión.',
    flagTitle: '¿Denunciar este aviso?',
    flagMessage:
      'Denuncia avisos ofensivos o inventados. Dejarás de verlo y el equipo de moderación lo revisará.',
    withdraw: 'Retirar aviso',
    withdrawTitle: '¿Retirar tu aviso?',
    withdrawMessage: 'Desaparecerá al instante para todo el mundo.',
    withdrawFailed: 'No ha funcionado. Revisa tu conexión e inténtalo de nuevo.',
  },
  ended: {
    expired: {
      title: 'Este aviso ha caducado',
      message: 'Los avisos desaparecen si nadie los confirma durante un rato.',
    },
    resolved: {
      title: 'Ya no está vigente',
      message: 'Según otras personas, ya ha pasado.',
    },
    removed: {
      title: 'Este aviso ya no está disponible',
      message: 'Se ha eliminado o está pendiente de revisión.',
    },
    flagged: {
      title: 'Gracias por denunciarlo',
      message: 'No volverás a ver este aviso.',
    },
    withdrawn: {
      title: 'Aviso retirado',
      message: 'Ya no lo ve nadie.',
    },
  },
  refusals: {
    rateLimited: 'Espera un poco antes de volver a avisar',
    tooOld: 'Tu aviso no se ha podido enviar en 15 minutos y se ha descartado.',
    voteTooOld: 'Tu respuesta no se ha podido enviar en 15 minutos y se ha descartado.',
    rejected: 'Tu aviso no se ha aceptado. Inténtalo de nuevo.',
    alreadyVoted: 'Ya has valorado este aviso.',
    ownReport: 'No puedes valorar tu propio aviso.',
    reportEnded: 'Este aviso ya ha terminado.',
    accountChanged:
      'Has cambiado de cuenta. Puede que un aviso o una respuesta pendiente no se haya enviado.',
    unconfirmed: 'Puede que un aviso o una respuesta de hace más de una semana no se haya enviado.',
    notSaved: 'No se ha podido guardar. Libera espacio en el móvil e inténtalo de nuevo.',
  },
};
