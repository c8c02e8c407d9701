export const about = {
  title: 'About Gleisfunk',
  version: 'Version %{version}',
  publisher: 'Publisher',
  contact: 'Contact',
  linkHint: 'Opens another app',
  linkFailure: 'No app on this phone can open that link.',
  disclaimers: {
    ticket: {
      title: 'Not a ticket',
      body: 'Status information only. Always travel with a valid ticket.',
    },
    independence: {
      title: 'Unofficial and independent',
      body: 'Reports come from riders, not from the transport authority or operators.',
    },
    account: {
      title: 'No account needed',
      body: 'Your GPS position stays on your phone.',
    },
  },
  timetable: {
    title: 'Timetable data',
    source: 'Source',
    license: 'License',
    dataDate: 'Data date',
    modified: 'Modified',
    modification:
      'Modified for Gleisfunk: names are shortened, stops merged and rare routes left out. The source does not endorse this app.',
  },
  licenses: {
    title: 'Open-source licenses',
    introduction:
      'Gleisfunk is built on %{packageCount} open-source packages. Thanks to everyone who maintains them.',
  },
  privacy: {
    title: 'Privacy',
    introduction: 'No name, no GPS position, no ads. Here is what Gleisfunk stores.',
    groups: {
      device: 'Only on your phone',
      server: 'On our server',
    },
    topics: {
      location: {
        title: 'Your position',
        body: 'GPS is used only when you ask for it or during a trip you started. A report carries just a station or a map point rounded to about 100 m.',
        retention: 'Never stored or sent',
      },
      localData: {
        title: 'Trips and searches',
        body: 'Your current and recent trips, recent stations, alerts and trip settings stay here. So do unsent reports and a copy of the latest reports for tunnels.',
        retention: 'Until you delete your data or the app',
      },
      reports: {
        title: 'Reports and answers',
        body: 'Everyone can see a report’s details, time and vote counts, and your emoji, which is the same on all your reports. Which random ID wrote, confirmed, denied or flagged it is stored separately, and neither riders nor moderators can see it.',
        retention: 'Deleted %{reportDays} days after the report ends',
      },
      profile: {
        title: 'Your random ID',
        body: 'Even without an account you get a random ID. It holds your emoji, language, alert and sharing choices, points, last sign-in, and the times of your last six reports for the hourly limit. Removing the app doesn’t delete any of this.',
        retention: 'Until you delete your data; weekly scores for %{weeklyScoreDays} days',
      },
      account: {
        title: 'If you create an account',
        body: 'Added to your random ID: your email address, hashes of your password and of a sign-in code, what you follow, and a push address for each phone that gets push alerts. The weekly list shows your emoji and score only if you join it.',
        retention: 'Until you delete your account',
      },
      inspections: {
        title: 'Inspection history',
        body: 'Counts of confirmed inspection reports per station and hour, with no link to any rider.',
        retention: 'Kept for %{inspectionWeeks} weeks',
      },
      usage: {
        title: 'Usage statistics',
        body: 'Only with your consent: daily totals of all riders, such as trips started. They hold no place, line, text or ID. To prevent abuse, the number of uploads from your ID is kept apart for two days.',
        retention: 'Totals are kept for %{usageMonths} months',
      },
      moderation: {
        title: 'Moderation log',
        body: 'Which moderator hid or kept a report or edited a notice, and when. It holds neither the report’s content nor its author.',
        retention: 'Kept for %{moderationLogDays} days',
      },
    },
    providers: {
      title: 'Who else is involved',
      body: 'Sign-in, database and server run on Google Firebase, which sees your IP address and software versions when the app connects, and logs the IP address of server calls for 30 days. The map comes from Apple on iPhone and from Google on Android; they see which area you look at, including the one around you after “Locate me”.',
    },
    deletion: {
      title: 'Deleting your data',
      body: 'You can delete your data at any time, with or without an account. Your reports stay until their regular deletion, with a neutral emoji and no link to you. Your ID is kept for one more day on a block list. Automatic deletion can take about a day longer than stated here.',
      action: 'Go to Account',
    },
  },
};
