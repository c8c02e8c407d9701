import type { Messages } from '../en';

export const station: Messages['station'] = {
  reports: 'Avisos de viajeros · no oficiales',
  moreReports: {
    one: 'Ver %{count} aviso más',
    other: 'Ver %{count} avisos más',
  },
  platforms: 'Andenes y paradas',
  morePlatforms: {
    one: 'Ver %{count} andén más',
    other: 'Ver %{count} andenes más',
  },
  noDepartures: 'Es final de trayecto y no hay salidas. Puedes subir en una estación cercana.',
  boardingHint: 'Inicia un viaje en esta línea',
  lines: 'Líneas',
  walkingTransfers: 'A pocos pasos',
  newReport: 'Nuevo aviso',
  startTrip: 'Iniciar viaje',
  unknown: {
    title: 'Estación no encontrada',
    message: 'No está en el horario actual. Puede que haya cambiado de nombre o cerrado.',
  },
};
