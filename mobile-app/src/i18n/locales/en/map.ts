export const map = {
  locateMe: 'Locate me',
  report: 'Report',
  markers: {
    cluster: 'Around %{name}',
    platform: '%{name}, platform for %{lines}',
  },
  signInRefused: {
    title: 'Couldn’t sign you in',
    message: 'You can read reports, but can’t post or confirm any right now.',
  },
  sheet: {
    title: 'Happening now',
    live: 'Live',
    pending: 'Not sent yet',
    expand: 'Show more reports',
    collapse: 'Show more of the map',
    filter: 'Filter by type',
    removeFilter: 'Remove filter',
    allTypes: 'All',
    emptyFilterMessage: 'Nobody has reported this right now.',
    distanceFrom: '%{distance} from %{name}',
  },
  pickLocation: {
    title: 'Where is it?',
    pickOnMap: 'Pick a point on the map',
    pickOnMapDetail: 'For something between stations',
    instruction: 'Move the map',
    rounding: 'Only a point rounded to about 100 m is sent.',
    outsideNetwork: 'This point is outside the network.',
    confirm: 'Use this point',
  },
  noReportsMessage: 'Seen something? Let other riders know.',
};
