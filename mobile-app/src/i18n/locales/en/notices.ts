export const notices = {
  title: 'Event notice',
  bannerReminder: 'Expect crowds. Carry a valid ticket.',
  moreNotices: {
    one: '%{count} more notice',
    other: '%{count} more notices',
  },
  period: 'All day, until 04:00 for the ride home',
  ticketDetail: 'Gleisfunk is not a ticket.',
  affectedStations: 'Affected stations',
  alsoToday: 'Also today',
  ended: {
    title: 'This notice has ended',
    message: 'The event is over, or the notice was removed.',
  },
};
