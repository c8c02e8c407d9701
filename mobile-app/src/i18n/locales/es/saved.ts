import type { Messages } from '../en';

export const saved: Messages['saved'] = {
  sections: {
    active: 'Avisos activos',
    unavailable: 'Ya no disponible',
  },
  empty: {
    title: 'Sigue una línea o estación para verla aquí.',
    message: 'Recibirás una alerta cuando haya un aviso.',
    signedOut: 'Con una cuenta gratuita, recibes una alerta cuando hay un aviso.',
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
    gateTitle: 'Necesitas una cuenta',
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
      follow: 'De lo que sigues',
    },
  },
  alertSettings: {
    title: 'Líneas y estaciones que sigues',
    signedOut: 'Inicia sesión para seguir líneas y estaciones',
    push: 'Notificaciones push',
    pushHint: 'También con la app cerrada',
    inAppOnly: 'En este móvil, estas alertas aparecen con la app abierta.',
    quietHours: 'Horas de silencio',
    quietHoursHint: 'Pausa estas alertas (hora de %{city})',
    startHour: 'Desde',
    endHour: 'Hasta',
  },
};
