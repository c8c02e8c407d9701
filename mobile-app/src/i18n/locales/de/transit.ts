import type { Messages } from '../en';

export const transit: Messages['transit'] = {
  toward: 'Richtung %{name}',
  via: '%{terminusName} über %{viaName}',
  from: '%{name} (von %{originName})',
  loop: { clockwise: 'Ring, im Uhrzeigersinn', counterclockwise: 'Ring, gegen den Uhrzeigersinn' },
  platformCode: 'Steig %{code}',
  stopCount: { one: '%{count} Halt', other: '%{count} Halte' },
  modes: {
    subway: 'U-Bahn',
    suburban: 'S-Bahn',
    tram: 'Tram',
    regional: 'Regionalzug',
    ferry: 'Fähre',
    bus: 'Bus',
  },
  reportTypes: {
    disruption: 'Störung',
    delay: 'Verspätung',
    crowding: 'Andrang',
    inspection: 'Kontrolle',
  },
};
