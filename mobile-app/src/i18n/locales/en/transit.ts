export const transit = {
  toward: 'toward %{name}',
  via: '%{terminusName} via %{viaName}',
  from: '%{name} (from %{originName})',
  loop: { clockwise: 'Ring, clockwise', counterclockwise: 'Ring, counterclockwise' },
  platformCode: 'Platform %{code}',
  stopCount: { one: '%{count} stop', other: '%{count} stops' },
  modes: {
    subway: 'U-Bahn',
    suburban: 'S-Bahn',
    tram: 'Tram',
    regional: 'Regional train',
    ferry: 'Ferry',
    bus: 'Bus',
  },
  reportTypes: {
    disruption: 'Disruption',
    delay: 'Delay',
    crowding: 'Crowding',
    inspection: 'Inspection',
  },
};
