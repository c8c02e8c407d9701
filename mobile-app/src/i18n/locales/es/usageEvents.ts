import type { UsageEventLabels } from '@gleisfunk/domain';

import { transit } from './transit';

export const usageEvents: UsageEventLabels = {
  deviceActive: {
    title: 'Primer uso del día',
    language: {
      de: 'Alemán',
      en: 'Inglés',
      es: 'Español',
      tr: 'Turco',
    },
    platform: { ios: 'iOS', android: 'Android' },
  },
  screenViewed: {
    title: 'Pantalla abierta',
    screen: {
      onboarding: 'Bienvenida',
      map: 'Mapa',
      search: 'Búsqueda',
      station: 'Página de estación',
      line: 'Página de línea',
      inspectionHistory: 'Historial de controles',
      pickReportLocation: 'Lugar de un aviso',
      newReport: 'Nuevo aviso',
      reportDetail: 'Aviso',
      startTrip: 'Iniciar viaje',
      trip: 'Viaje',
      changeLine: 'Cambiar de línea',
      saved: 'Guardados',
      recentAlerts: 'Alertas recientes',
      badges: 'Insignias',
      account: 'Cuenta',
      signIn: 'Iniciar sesión',
      eventNotice: 'Anuncio de evento',
      settings: 'Ajustes',
      notificationSettings: 'Notificaciones',
      usageStatistics: 'Estadísticas de uso',
      usageCatalog: 'Qué se cuenta',
      about: 'Información legal',
      admin: 'Moderación',
    },
  },
  searchCompleted: {
    title: 'Búsqueda realizada',
    outcome: { result: 'Con resultados', noResult: 'Sin resultados' },
  },
  reportStarted: {
    title: 'Aviso iniciado',
    source: {
      map: 'Mapa',
      station: 'Página de estación',
      line: 'Página de línea',
      trip: 'Viaje',
    },
  },
  reportSubmitted: { title: 'Aviso enviado', type: transit.reportTypes },
  reportRefused: {
    title: 'Aviso no aceptado',
    reason: {
      rateLimited: 'Límite por hora',
      tooOld: 'Demasiado antiguo',
      rejected: 'Otro motivo',
    },
  },
  reportWithdrawn: { title: 'Aviso retirado' },
  voteSubmitted: {
    title: 'Voto en un aviso',
    kind: {
      confirm: 'Confirmado',
      deny: 'Ya no es así',
      flag: 'Denunciado',
    },
  },
  outboxEntrySent: {
    title: 'Aviso o voto entregado',
    entry: { report: 'Aviso', vote: 'Voto' },
    delivery: { immediate: 'Al instante', delayed: 'Más tarde' },
  },
  outboxEntryDropped: {
    title: 'Aviso o voto no entregado',
    entry: { report: 'Aviso', vote: 'Voto' },
  },
  tripStarted: {
    title: 'Viaje iniciado',
    source: { station: 'Página de estación', recent: 'Viaje reciente' },
    exit: { chosen: 'Con destino', open: 'Sin destino' },
  },
  tripBoarded: {
    title: 'Subida a bordo',
    source: { location: 'Detectada', tap: 'Con un toque' },
  },
  tripEnded: {
    title: 'Viaje terminado',
    reason: {
      manual: 'Terminado a mano',
      arrived: 'Llegada',
      timeout: 'Tiempo agotado',
      replaced: 'Otro viaje iniciado',
    },
  },
  lineChanged: {
    title: 'Cambio de línea',
    kind: {
      planned: 'Previsto',
      unplanned: 'Imprevisto',
      replacementBus: 'Bus de sustitución',
    },
  },
  alertRaised: {
    title: 'Alerta mostrada',
    source: { trip: 'Viaje', follow: 'Guardados' },
  },
  alertOpened: {
    title: 'Alerta abierta',
    source: { trip: 'Viaje', follow: 'Guardados' },
  },
  permissionAnswered: {
    title: 'Permiso respondido',
    permission: { location: 'Ubicación', notifications: 'Notificaciones' },
    outcome: { granted: 'Permitido', denied: 'Denegado' },
  },
  followChanged: {
    title: 'Seguimiento cambiado',
    target: { station: 'Una estación', line: 'Una línea' },
    action: { followed: 'Seguir', unfollowed: 'Dejar de seguir' },
  },
  accountChanged: {
    title: 'Uso de la cuenta',
    action: {
      created: 'Creada',
      signedIn: 'Sesión iniciada',
      signedInWithCode: 'Sesión con código',
      signedOut: 'Sesión cerrada',
    },
  },
  tierReached: { title: 'Insignia conseguida' },
  weeklyOptInChanged: {
    title: 'Lista semanal',
    choice: { on: 'Activada', off: 'Desactivada' },
  },
};
