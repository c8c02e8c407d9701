import type { Messages } from '../en';

export const admin: Messages['admin'] = {
  title: 'Moderación',
  detail: 'Denuncias y anuncios de eventos',
  statistics: 'Estadísticas',
  offlineList: 'Sin conexión: la lista puede estar desactualizada',
  queue: {
    title: 'Denuncias',
    count: {
      one: '%{count} aviso por revisar',
      other: '%{count} avisos por revisar',
    },
    hiddenGroup: 'Ocultos tras %{flagCount} denuncias',
    visibleGroup: 'Aún visibles para los viajeros',
    flags: {
      one: '%{count} denuncia',
      other: '%{count} denuncias',
    },
    denials: '%{count}× ya no',
    hoursAgo: 'hace %{hours} h',
    daysAgo: {
      one: 'hace %{count} día',
      other: 'hace %{count} días',
    },
    expired: 'Ya ha caducado. Mantenerlo no lo mostrará de nuevo.',
    hide: 'Ocultar',
    keep: 'Mantener',
    empty: {
      title: 'No hay denuncias',
      message: 'Cuando alguien denuncie un aviso, aparecerá aquí al momento.',
    },
  },
  hide: {
    title: '¿Ocultar este aviso?',
    message:
      'Desaparece al momento para todos y no contará en el historial de controles. No se puede deshacer.',
    confirm: 'Ocultar aviso',
    asModerator: 'Ocultar como moderador',
  },
  notices: {
    title: 'Anuncios',
    create: 'Nuevo anuncio',
    active: 'Visibles ahora',
    upcoming: 'Próximos',
    mapOnly: 'Solo en el mapa',
    empty: {
      title: 'No hay anuncios',
      message:
        'Avisa de un partido, un concierto o una manifestación. El anuncio sale en el mapa ese día.',
    },
  },
  editor: {
    editTitle: 'Editar anuncio',
    publish: 'Publicar anuncio',
    date: 'Día del evento',
    chooseDate: 'Elige un día',
    previousMonth: 'Mes anterior',
    nextMonth: 'Mes siguiente',
    dayWithNotice: 'Ya tiene un anuncio',
    text: 'Texto',
    fields: {
      title: 'Título',
      body: 'Detalles',
    },
    requiredLanguage:
      'El alemán es obligatorio. El recordatorio del billete se añade automáticamente.',
    optionalLanguage: 'Opcional. Si dejas los dos campos vacíos, se muestra el texto en alemán.',
    preview: 'Vista previa · %{language}',
    addStation: 'Añadir estación',
    removeStation: 'Quitar %{name}',
    stationsHint:
      'El anuncio también sale en estas estaciones y en los viajes que pasan por ellas.',
    errors: {
      invalidDate: 'Elige un día.',
      pastDate: 'Ese día ya ha pasado. Elige otro.',
      distantDate: 'Elige un día dentro del próximo año.',
      required: 'Rellena este campo.',
      tooLong: 'Acórtalo a %{maxCount} caracteres.',
      tooManyStations: 'Un anuncio admite hasta %{maxCount} estaciones.',
    },
    discard: {
      title: '¿Descartar los cambios?',
      message: 'Lo que has escrito no se ha guardado.',
    },
    delete: {
      label: 'Eliminar anuncio',
      title: '¿Eliminar este anuncio?',
      message: 'Los viajeros dejarán de verlo. No se puede deshacer.',
    },
  },
  results: {
    hidden: 'Aviso ocultado',
    kept: 'Se mantiene. Los viajeros lo ven.',
    keptEnded: 'Se mantiene. El aviso ya había terminado.',
    noticeSaved: 'Anuncio guardado',
    noticeDeleted: 'Anuncio eliminado',
  },
  failures: {
    offline: 'No se puede contactar con el servidor. Revisa tu conexión e inténtalo de nuevo.',
    moderatorRequired: 'Ya no tienes permisos de moderación.',
    reportNotFound: 'Este aviso ya no existe.',
    alreadyReviewed: 'Otro moderador ya ha ocultado este aviso.',
    invalidNotice: 'No se ha aceptado el anuncio. Revisa el día y las estaciones.',
    unknown: 'No ha funcionado. Inténtalo de nuevo.',
  },
};
