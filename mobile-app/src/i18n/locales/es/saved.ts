import type { Messages } from '../en';

export const saved: Messages['saved'] = {
  sections: {
    active: 'Avisos activos',
    unavailable: 'Ya no disponible',
  },
  empty: {
    title: 'Sigue una línea o estación para verla aquí.',
    message: 'Recibirás una alerta cuando alguien avise de algo allí.',
    signedOut: 'Con una cuenta gratis, recibes una alerta cuando alguien avisa de algo allí.',
    search: 'Buscar una estación',
  },
  notSynchronized: 'No se han cargado los cambios de tus otros móviles.',
  unavailable: {
    station: 'Una estación que seguías',
    line: 'Una línea que seguías',
    message: 'No está en el horario actual',
    remove: 'Quitar %{name}',
  },
  follow: {
    action: 'Seguir',
    active: 'Siguiendo',
    gateTitle: 'Sigue con una cuenta',
    notSaved: 'No se ha guardado el cambio. Inténtalo de nuevo.',
  },
  recentAlerts: {
    title: 'Alertas recientes',
    emptyTitle: 'Aún no hay alertas',
    emptyMessage: 'Las alertas de tus viajes y de lo que sigues se quedan aquí un día.',
    settings: 'Ajustes de alertas',
    clear: 'Vaciar la lista',
    current: 'Siguen activas',
    earlier: 'Anteriores',
    sources: {
      trip: 'En tu viaje',
      follow: 'De Guardado',
    },
  },
  alertSettings: {
    title: 'Líneas y estaciones que sigues',
    signedOut: 'Inicia sesión para seguir líneas y estaciones',
    push: 'Notificaciones push',
    pushHint: 'También con la app cerrada',
    inAppOnly: 'En este móvil, estas alertas aparecen con la app abierta.',
    quietHours: 'Horas de silencio',
    quietHoursHint: 'Sin alertas de lo que sigues, hora de %{city}',
    startHour: 'Desde',
    endHour: 'Hasta',
  },
};
