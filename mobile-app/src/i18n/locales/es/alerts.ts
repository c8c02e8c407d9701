import type { Messages } from '../en';

export const alerts: Messages['alerts'] = {
  delayMinutes: 'Retraso de %{minutes} min',
  reasons: {
    platform: '%{event} en tu parada',
    line: '%{event} en tu línea',
    nextLine: '%{event} en tu próxima línea, %{line}',
    stopAhead: '%{event} en una próxima parada',
    oppositeDirection: '%{event} en sentido contrario',
    nextLineOppositeDirection: '%{event} en la línea %{line}, en sentido contrario',
    transfer: '%{event} en un transbordo',
    transferLine: '%{event} en el transbordo a %{line}',
  },
  locations: {
    onRoute: 'en tu ruta',
    nearStop: 'a pocos pasos de %{station}',
    elsewhere: 'en otro punto de la línea',
  },
  groupTitle: {
    trip: '%{count} avisos en tu viaje',
    follow: '%{count} avisos nuevos de lo que sigues',
  },
  more: 'y %{count} más',
  reminder: {
    exit: 'Baja en la próxima parada',
    change: 'Haz transbordo en la próxima parada',
  },
  tracking: {
    title: 'Tu viaje está en curso',
    body: 'Tu ubicación se queda en este móvil.',
  },
  channels: {
    alerts: 'Avisos en tu viaje',
    reminders: 'Recordatorios para bajar',
  },
  dismiss: 'Cerrar alerta',
  settings: {
    title: 'Durante un viaje',
    footnote: 'Una alerta por aviso. Lo que desactives aquí sigue apareciendo en tu viaje.',
    reminder: 'Recordatorio para bajar',
    reminderHint: 'Una parada antes de bajar o cambiar',
  },
  permissions: {
    allow: {
      location: 'Permitir ubicación',
      notifications: 'Permitir notificaciones',
    },
    notificationsTitle: 'Las notificaciones están desactivadas',
    notifications:
      'Solo recibes alertas dentro de la app. Permite las notificaciones para verlas en la pantalla de bloqueo.',
    keepOpenTitle: 'Deja la app abierta para recibir alertas',
    location: 'Sin ubicación, la app no funciona con el móvil bloqueado. Tu posición es estimada.',
    trackingFailed: 'La ubicación no está disponible. Comprueba que esté activada.',
    foregroundOnly: 'Esta versión de la app no funciona con el móvil bloqueado.',
  },
};
