export const search = {
  label: 'Search stations',
  placeholder: 'Station or line',
  clear: 'Clear search',
  stations: 'Stations',
  lines: 'Lines',
  noResults: {
    title: 'Nothing found',
    message: 'Check the spelling or try just part of the name.',
  },
  mainStations: 'Main stations',
  recent: {
    title: 'Recent searches',
    clear: 'Clear all',
    remove: 'Remove %{name} from recent searches',
  },
  nearby: {
    title: 'Near you',
    action: 'Show nearby stations',
    reason: 'Uses your location once. It stays on your phone.',
    refresh: 'Update location',
  },
  location: {
    denied: {
      title: 'Location is off',
      message: 'You can search for a station by name or pick it on the map.',
    },
    unavailable: {
      title: 'Couldn’t find your location',
      message: 'That often happens underground. Try again, or search for a station by name.',
    },
    outsideNetwork: {
      title: 'No stations near you',
      message: 'You seem to be outside the network. Search for a station by name instead.',
    },
  },
  meters: '%{distance} m',
  kilometers: '%{distance} km',
};
