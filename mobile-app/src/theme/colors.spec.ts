import { REPORT_TYPES } from '@gleisfunk/domain';

import { getContrast } from './testing/getContrast';
import { DARK_THEME, LIGHT_THEME } from './themes';

const LAYERS = ['background', 'surface', 'surfaceMuted'];
const TEXT_COLORS = ['text', 'textMuted', 'textSubtle', 'accent', 'statusSuccess', 'statusError'];
const TINTED_COLORS = ['accent', 'statusSuccess', 'statusError', ...REPORT_TYPES];

const TEXT_AND_FILL_PAIRS = [
  ...[...TEXT_COLORS, ...REPORT_TYPES].flatMap((text) => LAYERS.map((fill) => [text, fill])),
  ...TINTED_COLORS.flatMap((color) => [
    [color, `${color}Container`],
    ['text', `${color}Container`],
    ['textMuted', `${color}Container`],
    ['onStatus', color],
  ]),
  ['onAccent', 'accent'],
  ['onHighlight', 'highlight'],
  ['onInverse', 'inverse'],
  ['onHero', 'hero'],
  ['onHero', 'heroOverlay'],
  ['onHeroMuted', 'hero'],
  ['highlight', 'hero'],
];

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('the %s theme', (_name, { colors }) => {
  it('has a contrast of 4.5 for every pair of text and fill', () => {
    const illegiblePairs = TEXT_AND_FILL_PAIRS.filter(
      ([text, fill]) => getContrast(colors[text], colors[fill]) < 4.5,
    );

    expect(illegiblePairs).toEqual([]);
  });
});
