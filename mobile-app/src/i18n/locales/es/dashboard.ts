import type { Messages } from '../en';

export const dashboard: Messages['dashboard'] = {
  title: 'Uso',
  refresh: 'Actualizar',
  period: 'Periodo',
  days: '%{dayCount} días',
  consentNote:
    'Solo se cuenta a quienes aceptaron compartir. Los valores menores de %{minimum} aparecen como “<%{minimum}”.',
  reloadFailed: 'No se ha podido actualizar. Estas son las últimas cifras cargadas.',
  empty: {
    title: 'Sin datos en este periodo',
    message:
      'Las cifras aparecen unos minutos después de que use la app alguien que comparte estadísticas.',
  },
  denied: { title: 'Solo para moderación', message: 'Esta cuenta no puede ver las cifras de uso.' },
  series: {
    activeDevices: 'Dispositivos activos',
    trips: 'Viajes',
    reports: 'Avisos',
  },
  dailyAverage: 'al día de media',
  total: 'en total',
  today: 'Hoy',
  todaySoFar: 'hoy hasta ahora',
  change: '%{change} frente al periodo anterior',
  changeNote:
    'Las tendencias comparan días completos con el periodo anterior. Toca un gráfico para ver un día.',
  countOfTotal: '%{part} de %{total}',
  noRatio: 'datos insuficientes',
  sections: {
    funnels: 'Embudos',
    engagement: 'Alertas, búsqueda y permisos',
    audience: 'Público',
  },
  tripFunnel: {
    title: 'Embudo de viajes',
    started: 'Iniciados',
    boarded: 'A bordo',
    arrived: 'En destino',
  },
  reportFunnel: {
    title: 'Embudo de avisos',
    started: 'Iniciados',
    submitted: 'Enviados',
    published: 'Publicados',
  },
  alerts: {
    title: 'Tasa de apertura de alertas',
    trip: 'Del viaje',
    follow: 'De Guardados',
  },
  successRates: {
    search: 'Búsquedas con resultados',
    location: 'Ubicación permitida',
    notifications: 'Notificaciones permitidas',
  },
  breakdowns: {
    tripEndings: 'Cómo terminaron',
    reportRefusals: 'Motivos de rechazo',
    languages: 'Idiomas',
    platforms: 'Plataformas',
    screens: 'Pantallas más abiertas',
  },
};
