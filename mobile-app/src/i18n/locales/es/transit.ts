import type { Messages } from '../en';

export const transit: Messages['transit'] = {
  toward: 'hacia %{name}',
  via: '%{terminusName} por %{viaName}',
  from: '%{name} (desde %{originName})',
  loop: {
    clockwise: 'Circular, sentido horario',
    counterclockwise: 'Circular, sentido antihorario',
  },
  platformCode: 'Andén %{code}',
  stopCount: { one: '%{count} parada', other: '%{count} paradas' },
  modes: {
    subway: 'U-Bahn',
    suburban: 'S-Bahn',
    tram: 'Tranvía',
    regional: 'Tren regional',
    ferry: 'Ferri',
    bus: 'Bus',
  },
  reportTypes: {
    disruption: 'Incidencia',
    delay: 'Retraso',
    crowding: 'Mucha gente',
    inspection: 'Control',
  },
};
