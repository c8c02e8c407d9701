import type { Messages } from '../en';

export const trip: Messages['trip'] = {
  minutes: '%{minutes} min',
  aboutMinutes: 'unos %{minutes} min',
  estimated: 'estimada',
  fromStation: 'Desde %{station}',
  walk: '%{distance} a pie hasta %{station}',
  replacementBus: 'Bus de sustitución',
  quickReport: 'Avisar: %{type}',
  home: {
    subtitle: '¿Dónde subes?',
    featuresTitle: 'Durante el viaje',
    features: {
      reports: {
        title: 'Alertas de tu ruta',
        message:
          'Entérate de los avisos en tu línea, en las próximas paradas y en los transbordos.',
      },
      reminder: {
        title: 'No te pases de parada',
        message: 'Te lo recordamos una parada antes, incluso en el túnel.',
      },
      privacy: {
        title: 'Tu ubicación se queda contigo',
        message: 'Nunca se guarda ni se envía.',
      },
    },
  },
  recent: {
    title: 'Viajes recientes',
    footnote: 'Solo se guardan en este móvil. Un viaje usa tu ubicación y las notificaciones.',
    then: 'luego %{line}',
    clear: 'Borrar',
    clearTitle: '¿Borrar los viajes recientes?',
    clearMessage: 'Se eliminan de este móvil.',
    clearAction: 'Borrar viajes',
  },
  start: {
    title: 'Iniciar viaje',
    pickPlatform: 'Elige línea y sentido',
    pickExit: 'Empieza ya o indica dónde bajas',
    permissions:
      'La ubicación sigue tus paradas, solo en este móvil; las notificaciones te alertan con la pantalla bloqueada.',
    empty: {
      title: 'Aquí no hay salidas',
      message: 'El horario no tiene ninguna línea que salga de esta estación.',
      action: 'Buscar otra estación',
    },
  },
  plan: {
    impaired: 'Problemas en la línea',
    editLine: 'Elegir otra línea',
    exit: 'Dónde bajas',
    exitHint: 'Elige una parada y te lo recordamos',
    editExit: 'Elegir otra parada',
    noExit: 'Decidir más tarde',
    change: 'Transbordo',
    addChange: 'Añadir una línea',
    addChangeHint: 'Recibe sus alertas antes del transbordo',
    noChange: 'Sin transbordo',
  },
  replace: {
    title: '¿Sustituir el viaje en curso?',
    message: 'Se terminará tu viaje en %{line}.',
    action: 'Iniciar nuevo viaje',
    cancel: 'Mantener el actual',
  },
  hero: {
    next: 'Próxima parada',
    exit: 'Baja aquí',
    change: 'Haz transbordo aquí',
    passed: 'Te has pasado de parada',
    estimated: 'estimada, sin GPS',
  },
  bar: {
    label: 'Tu viaje',
    next: 'Próxima: %{station}',
    exit: 'Baja en %{station}',
    change: 'Transbordo en %{station}',
    passed: 'Has dejado atrás %{station}',
  },
  prompt: {
    waiting: 'Esperando en %{station}',
    waitingHint: 'Toca cuando arranque',
    board: 'Ya he subido',
    change: 'Cambiar a %{line}',
    arrivalHint: '¿Aún no? Toca la parada en la que estás.',
  },
  deviation: {
    action: 'Ajustar viaje',
    offRoute: {
      title: '¿No vas por esta ruta?',
      message: 'Tu ubicación está en otro sitio. ¿Sentido equivocado o un desvío?',
    },
    pastExit: {
      title: 'Has dejado atrás %{station}',
      message: 'Baja en la próxima parada y vuelve atrás.',
    },
  },
  arrival: {
    title: '¿Has llegado a %{station}?',
    message: 'Tu viaje termina y se detienen la ubicación y las alertas.',
    action: 'He llegado',
    cancel: 'Todavía no',
  },
  question: {
    skip: 'No lo sé',
    thanks: 'Gracias, ayudas a los demás.',
  },
  timeline: {
    passed: {
      one: '%{count} parada pasada',
      other: '%{count} paradas pasadas',
    },
    now: 'ahora',
    exit: 'baja aquí',
    change: 'transbordo',
    stopHint: 'Marca esta parada como tu posición',
    footnote:
      'Los tiempos son aproximados. Toca una parada para corregir tu posición. Un punto rojo marca una línea con incidencias o retrasos.',
  },
  sections: {
    nextLeg: 'Tras el transbordo',
    elsewhere: 'En otros puntos de tu línea',
  },
  actions: {
    station: 'Detalles de la estación',
    alerts: 'Ajustes de alertas',
  },
  change: {
    title: 'Cambiar de línea',
    currentStation: 'Estás aquí',
    estimatedStation: 'Posición estimada',
    correctStation: 'Cambiar la estación actual',
    whereAreYou: '¿Dónde estás?',
    planned: 'Transbordo previsto en %{station}',
    replacementBus: 'Seguir en bus de sustitución',
    replacementBusHint: 'Mismas paradas, con tiempos de bus',
    findLine: 'Buscar una línea',
    unavailable: 'No disponibles aquí',
    doesNotServe: 'No para en %{station}',
    endsHere: 'Termina en %{station}',
    noLine: {
      title: 'Línea no encontrada',
      message: 'Prueba con un nombre como U2, S41 o M29.',
    },
    ended: {
      title: 'Tu viaje ha terminado',
      message: 'Inicia otro viaje para seguir en otra línea.',
      action: 'Planear un viaje',
    },
  },
  end: {
    action: 'Terminar viaje',
    actionShort: 'Terminar',
    title: '¿Terminar el viaje?',
    message: 'Se detienen la ubicación y las alertas de este viaje.',
    cancel: 'Continuar el viaje',
  },
  summary: {
    arrived: 'Has llegado',
    manual: 'Viaje terminado',
    timeout: 'Viaje terminado tras 3 horas',
    stopped: 'Se han detenido la ubicación y las alertas del viaje.',
    minutes: {
      one: 'minuto',
      other: 'minutos',
    },
    stops: {
      one: 'parada',
      other: 'paradas',
    },
    alerts: {
      one: 'alerta',
      other: 'alertas',
    },
  },
};
