import type { Messages } from '../en';

export const settings: Messages['settings'] = {
  account: 'Cuenta',
  withoutAccount: 'Viajas sin cuenta',
  language: 'Idioma',
  appearance: 'Apariencia',
  appearances: {
    system: 'Sistema',
    light: 'Claro',
    dark: 'Oscuro',
  },
  preferences: 'Alertas y datos',
  notifications: 'Notificaciones',
  notificationsDetail: 'De tus viajes y lo que sigues',
  usageStatistics: 'Estadísticas de uso',
  on: 'Activadas',
  off: 'Desactivadas',
  aboutDetail: 'No es oficial ni es un billete',
  privacyDetail: 'Qué se guarda y cuánto tiempo',
};
