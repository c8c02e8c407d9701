import { listUsageProperties, LOCALES, USAGE_EVENT_NAMES } from '@gleisfunk/domain';

import { getTranslator } from '../../i18n/translator';
import { formatEventCounts, formatEventTitle, formatEventValue } from './formatUsage';

describe.each(LOCALES)('the catalog labels in %s', (locale) => {
  const t = getTranslator(locale);

  it('tell all events apart', () => {
    const titles = USAGE_EVENT_NAMES.map((name) => formatEventTitle(name, t));
    expect(new Set(titles).size).toBe(USAGE_EVENT_NAMES.length);
  });

  it('exist for every property and value', () => {
    const labels = USAGE_EVENT_NAMES.flatMap((name) =>
      listUsageProperties(name).flatMap(({ property, values }) => [
        t(`usage.properties.${property}`),
        ...values.map((value) => formatEventValue({ name, property, value }, t)),
      ]),
    );
    expect(labels.filter((label) => label.includes('[missing'))).toEqual([]);
  });
});

describe('formatEventCounts', () => {
  it('sums the counters of an event and lists their values', () => {
    const counts = { 'screenViewed:map': 2, 'screenViewed:station': 1, tierReached: 1 };
    expect(formatEventCounts(counts, getTranslator('en'))).toEqual([
      {
        name: 'screenViewed',
        title: 'Screen opened',
        details: 'Map\u00a0×2 · Station page',
        count: 3,
      },
      { name: 'tierReached', title: 'Badge earned', details: '', count: 1 },
    ]);
  });

  it('does not repeat the count of a single counter in the details', () => {
    expect(formatEventCounts({ 'screenViewed:map': 2 }, getTranslator('en'))).toMatchObject([
      { details: 'Map', count: 2 },
    ]);
  });
});
