import { NEUTRAL_EMOJI, RIDER_EMOJIS, selectRiderEmoji } from './emoji';
import { selectLocale } from './locale';

describe('selectRiderEmoji', () => {
  const emojis = Array.from({ length: 32 }, (_, index) => selectRiderEmoji(index / 32));

  it('reaches 32 different emojis', () => {
    expect(new Set(emojis).size).toBe(32);
  });

  it('never returns the neutral emoji', () => {
    expect(emojis).not.toContain(NEUTRAL_EMOJI);
  });

  it('returns the last emoji for the largest fraction', () => {
    expect(selectRiderEmoji(1 - Number.EPSILON)).toBe(RIDER_EMOJIS.at(-1));
  });
});

it.each([
  [['tr', 'de'], 'tr'],
  [['fr', 'es'], 'es'],
  [['fr'], 'en'],
  [[], 'en'],
])('selectLocale of %j is %s', (languageCodes, expected) => {
  expect(selectLocale(languageCodes)).toBe(expected);
});
