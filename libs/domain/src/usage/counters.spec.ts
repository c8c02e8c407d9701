import type { UsageEvent } from './catalog';
import { getUsageCounterKey, USAGE_COUNTERS } from './counters';

describe('getUsageCounterKey', () => {
  it('joins the name and the values in catalog order', () => {
    expect(getUsageCounterKey({ platform: 'ios', language: 'de', name: 'deviceActive' })).toBe(
      'deviceActive:de:ios',
    );
  });

  it('is the name for an event without properties', () => {
    expect(getUsageCounterKey({ name: 'tierReached' })).toBe('tierReached');
  });

  it('ignores a property that the catalog does not list', () => {
    const event = { name: 'screenViewed', screen: 'station', stationId: 'de:11000:900100003' };
    expect(getUsageCounterKey(event as UsageEvent)).toBe('screenViewed:station');
  });

  it.each([
    ['a station as a value', { name: 'screenViewed', screen: 'Alexanderplatz' }],
    ['a missing property', { name: 'screenViewed' }],
    ['an unknown name', { name: 'positionChanged' }],
  ])('throws for %s', (_description, event) => {
    expect(() => getUsageCounterKey(event as UsageEvent)).toThrow(RangeError);
  });
});

describe('USAGE_COUNTERS', () => {
  it('has one counter for each combination of values', () => {
    const keys = USAGE_COUNTERS.map(({ key }) => key);
    expect(keys.filter((key) => key.startsWith('permissionAnswered'))).toEqual([
      'permissionAnswered:location:granted',
      'permissionAnswered:location:denied',
      'permissionAnswered:notifications:granted',
      'permissionAnswered:notifications:denied',
    ]);
  });

  it('has keys of letters only, which leaves no room for an id or a coordinate', () => {
    expect(USAGE_COUNTERS.filter(({ key }) => !/^[a-z]+(:[a-z]+)*$/i.test(key))).toEqual([]);
  });
});
