import { decodeTimetable } from '@gleisfunk/timetable';
import snapshot from '@gleisfunk/timetable/data/berlin.json';

import { getHeroColors, getLineColors, getLineStrokeColor } from './lineColors';
import { getContrast } from './testing/getContrast';
import { DARK_THEME, LIGHT_THEME } from './themes';

const CHANNEL_VALUES = ['00', '22', '44', '66', '88', 'aa', 'cc', 'ff'];
/** An imported feed can hold any color. */
const SAMPLED_COLORS = CHANNEL_VALUES.flatMap((red) =>
  CHANNEL_VALUES.flatMap((green) => CHANNEL_VALUES.map((blue) => `#${red}${green}${blue}`)),
);
const BERLIN_COLORS = [...new Set(decodeTimetable(snapshot).lines.map((line) => line.color))];

describe.each([
  ['Berlin line color', BERLIN_COLORS],
  ['sampled color', SAMPLED_COLORS],
])('every %s', (_name, lineColors) => {
  it('gives a badge whose text has a contrast of 4.5', () => {
    const badges = lineColors.map(getLineColors);

    expect(badges.filter(({ fill, text }) => getContrast(text, fill) < 4.5)).toEqual([]);
  });

  it.each([
    ['onHero', 'hero'],
    ['onHeroMuted', 'hero'],
    ['onHero', 'heroOverlay'],
  ])('gives a hero where %s on %s has a contrast of 4.5', (text, fill) => {
    const heroes = lineColors.map(getHeroColors);

    expect(heroes.filter((hero) => getContrast(hero[text], hero[fill]) < 4.5)).toEqual([]);
  });

  it('gives a stroke with a contrast of 3 on a dark surface', () => {
    const strokes = lineColors.map((color) => getLineStrokeColor(color, DARK_THEME));

    expect(strokes.filter((color) => getContrast(color, DARK_THEME.colors.surface) < 3)).toEqual(
      [],
    );
  });
});

it('keeps the blue of the U8 with white text', () => {
  expect(getLineColors('#224f86')).toEqual({ fill: '#224f86', text: '#ffffff' });
});

it('prefers white text on a darkened fill for the red of the U2', () => {
  expect(getLineColors('#da421e').text).toBe('#ffffff');
});

it('keeps the yellow of the U4 with black text', () => {
  expect(getLineColors('#f0d722')).toEqual({ fill: '#f0d722', text: '#000000' });
});

it('draws a line in its own color in the light theme', () => {
  expect(getLineStrokeColor('#224f86', LIGHT_THEME)).toBe('#224f86');
});
