import type { Messages } from '../en';
import { usageEvents } from './usageEvents';

export const usage: Messages['usage'] = {
  title: 'Estadísticas de uso',
  share: 'Compartir estadísticas',
  seeCatalog: 'Ver qué se cuenta',
  onSince: 'Activado desde el %{date}',
  off: 'Desactivado. No se cuenta nada.',
  purpose:
    'Si quieres, Gleisfunk cuenta cuántas veces se usa cada función para saber qué mejorar. La app funciona igual en ambos casos.',
  footnote:
    'Solo guardamos totales diarios. Al desactivarlo, se deja de contar al instante y se borra lo pendiente.',
  saveFailed:
    'No se ha podido guardar tu elección en este móvil. Revísala al volver a abrir la app.',
  neverIncluded: {
    title: 'Nunca se incluye',
    location: 'Ubicación',
    stations: 'Estaciones',
    lines: 'Líneas',
    searchText: 'Búsquedas',
    comments: 'Comentarios',
    deviceId: 'ID del móvil',
  },
  pending: { title: 'Pendiente en este móvil', empty: 'No hay nada pendiente de envío.' },
  catalog: {
    link: 'Todo lo que se puede contar',
    title: 'Qué se cuenta',
    handling:
      'Tu móvil suma estos recuentos por día y los envía con tu sesión, que solo usamos para evitar abusos. Guardamos los totales diarios de todos juntos, sin tu cuenta, y los borramos a los %{monthCount} meses.',
  },
  prompt: {
    title: '¿Seguir compartiendo estadísticas?',
    message:
      'Lo que cuenta Gleisfunk ha cambiado desde que aceptaste. No se cuenta nada a menos que vuelvas a aceptar.',
    accept: 'Compartir',
    decline: 'No compartir',
  },
  properties: {
    language: 'Idioma de la app',
    platform: 'Sistema',
    screen: 'Qué pantalla, nunca su contenido',
    outcome: 'Resultado',
    source: 'Desde',
    type: 'Tipo',
    reason: 'Motivo',
    kind: 'Tipo',
    entry: 'Qué',
    delivery: 'Cuándo',
    exit: 'Solo si hay un destino',
    permission: 'Permiso',
    target: 'Solo el tipo, nunca el nombre',
    action: 'Acción',
    choice: 'Elección',
  },
  events: usageEvents,
};
