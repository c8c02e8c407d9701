import { getElement } from '@gleisfunk/timetable';

import { isTimeZone, type CityConfig } from '../cityConfig';
import type { FeedReader } from './feedReader';

/** The app opens the URL, which fails without a scheme. */
const WEB_URL_PATTERN = /^https?:\/\//i;

export interface Publisher {
  /** Selects the whole feed and changes no names. */
  defaultCity: CityConfig;
  startDate: Date | null;
}

/** Credits the publisher in `feed_info.txt`, or else all agencies. */
export async function readPublisher(reader: FeedReader): Promise<Publisher> {
  const agencies: { name: string; url: string; timeZone: string }[] = [];
  await reader.readRows('agency.txt', ['agency_name', 'agency_timezone'], (row) => {
    const timeZone = row.getText('agency_timezone');
    if (timeZone !== agencies[0]?.timeZone && !isTimeZone(timeZone)) {
      throw row.createError('agency_timezone', 'an IANA time zone');
    }
    agencies.push({
      name: row.getText('agency_name'),
      url: row.getOptionalText('agency_url'),
      timeZone,
    });
  });
  const agency = getElement(agencies, 0);

  const agencyNames = [...new Set(agencies.map(({ name }) => name))];
  let publisherName: string | undefined;
  let url = agencyNames.length === 1 ? agency.url : '';
  let startDate: Date | null = null;
  await reader.readRows('feed_info.txt', ['feed_publisher_name'], (row) => {
    publisherName = row.getText('feed_publisher_name');
    url = row.getOptionalText('feed_publisher_url');
    startDate = row.getOptionalText('feed_start_date') ? row.getDate('feed_start_date') : null;
  });

  return {
    startDate,
    defaultCity: {
      cityName: publisherName ?? agency.name,
      timeZone: agency.timeZone,
      attribution: {
        publisher: publisherName ?? agencyNames.join(', '),
        publisherUrl: WEB_URL_PATTERN.test(url) ? url : null,
        license: null,
        licenseUrl: null,
      },
    },
  };
}
