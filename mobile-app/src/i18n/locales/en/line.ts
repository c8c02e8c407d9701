export const line = {
  direction: 'Direction',
  unknown: {
    title: 'Line not found',
    message: 'It isn’t in the current timetable. It may no longer run.',
  },
};
