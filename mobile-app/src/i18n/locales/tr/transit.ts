import type { Messages } from '../en';

export const transit: Messages['transit'] = {
  toward: '%{name} yönü',
  via: '%{terminusName} (%{viaName} üzerinden)',
  from: '%{name} (%{originName} çıkışlı)',
  loop: { clockwise: 'Ring, saat yönünde', counterclockwise: 'Ring, saat yönünün tersine' },
  platformCode: 'Peron %{code}',
  stopCount: { one: '%{count} durak', other: '%{count} durak' },
  modes: {
    subway: 'U-Bahn',
    suburban: 'S-Bahn',
    tram: 'Tramvay',
    regional: 'Bölgesel tren',
    ferry: 'Vapur',
    bus: 'Otobüs',
  },
  reportTypes: {
    disruption: 'Aksaklık',
    delay: 'Gecikme',
    crowding: 'Kalabalık',
    inspection: 'Kontrol',
  },
};
