export const line = {
  direction: 'Direction',
  stopCount: {
    one: '%{count} stop',
    other: '%{count} stops',
  },
  unknown: {
    title: 'Line not found',
    message: 'It isn’t in the current timetable. It may no longer run.',
  },
};
