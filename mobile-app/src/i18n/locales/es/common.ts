import type { Messages } from '../en';

export const common: Messages['common'] = {
  appName: 'Gleisfunk',
  dismiss: 'Ocultar',
  back: 'Atrás',
  close: 'Cerrar',
  cancel: 'Cancelar',
  retry: 'Reintentar',
  done: 'Listo',
  save: 'Guardar',
  delete: 'Eliminar',
  change: 'Cambiar',
  continue: 'Continuar',
  openSettings: 'Abrir ajustes',
  loading: 'Cargando',
  outdatedList: 'No se ha podido actualizar la lista.',
  optional: 'opcional',
  discard: 'Descartar',
  keepEditing: 'Seguir editando',
  showValues: 'Ver valores',
  hideValues: 'Ocultar valores',
  tabs: {
    Map: 'Mapa',
    Trip: 'Viaje',
    Saved: 'Guardados',
    Badges: 'Insignias',
    Settings: 'Ajustes',
  },
  error: {
    title: 'No se ha podido cargar',
    message: 'Espera un momento e inténtalo de nuevo.',
  },
  offline: {
    title: 'Estás sin conexión',
    message: 'Revisa tu conexión e inténtalo de nuevo.',
  },
  recovery: {
    title: 'Algo ha fallado',
    message:
      'Gleisfunk no ha podido mostrar esta pantalla. Tu viaje y tus avisos sin enviar siguen guardados.',
  },
  ticketReminder: 'Viaja siempre con un billete válido.',
  noReports: 'Sin avisos',
  hasReports: 'con avisos',
  reportCount: {
    one: '%{count} aviso',
    other: '%{count} avisos',
  },
  moreLines: {
    one: '%{count} línea más',
    other: '%{count} líneas más',
  },
};
