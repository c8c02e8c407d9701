export const badges = {
  title: 'My badges',
  tiers: {
    anchor: 'Anchor',
    buoy: 'Buoy',
    harbor_crane: 'Harbor Crane',
    landmark_hall: 'Landmark Hall',
  },
  currentTier: 'Your tier',
  noTier: 'Just starting',
  points: {
    one: '%{count} reliable report',
    other: '%{count} reliable reports',
  },
  remaining: {
    one: '%{count} more to %{tier}',
    other: '%{count} more to %{tier}',
  },
  highestTier: 'You’ve reached the highest tier. Thank you!',
  threshold: '%{points} points',
  earnedLabel: '%{tier}, earned on %{date}',
  lockedLabel: '%{tier}, unlocks at %{points} points',
  signedOut: {
    title: 'Good reports count',
    message: 'Create an account to see your points and earn badges.',
  },
  offline: 'Offline – your points may be out of date.',
  notUpdated: 'Your points couldn’t be updated.',
  rules: {
    title: 'How you earn points',
    report: {
      title: 'Report what you see',
      message: 'Every type of report counts the same.',
    },
    confirm: {
      title: '%{confirmCount} riders confirm it',
      message: 'Before others mark it as no longer true.',
    },
    point: {
      title: 'You get one point',
      message: 'Once per report. Points never expire.',
    },
  },
  celebration: {
    title: 'New badge!',
    message: '%{points} of your reports were confirmed by other riders. Thanks for helping!',
  },
  weekly: {
    title: 'Most helpful this week',
    footnote: 'Points earned since Monday. Only riders who opt in are listed.',
    you: 'You',
    entry: {
      one: 'Rank %{rank}, %{rider}, %{count} point',
      other: 'Rank %{rank}, %{rider}, %{count} points',
    },
    emptyTitle: 'Nobody here yet',
    emptyMessage: 'The list starts fresh every Monday.',
    optIn: 'Show me in the weekly list',
    optInHint: 'Only your emoji and score',
    optInSignedOut: 'Needs an account',
  },
};
