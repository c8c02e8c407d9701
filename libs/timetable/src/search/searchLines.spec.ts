import type { Line } from '../model';
import { searchLines } from './searchLines';

const LINES = [
  'subway:U2',
  'suburban:S41',
  'suburban:S42',
  'tram:M10',
  'tram:M1',
  'regional:FEX',
  'bus:U2',
].map((id): Line => ({
  id,
  shortName: id.split(':')[1] ?? '',
  mode: 'bus',
  color: '#000000',
  directions: [],
}));

describe('searchLines', () => {
  it.each([
    ['ignores case and spaces', 's 41', ['suburban:S41']],
    ['completes a prefix with a digit', 'S4', ['suburban:S41', 'suburban:S42']],
    ['puts an exact name first', 'm1', ['tram:M1', 'tram:M10']],
    ['keeps a rail line before its replacement bus', 'u2', ['subway:U2', 'bus:U2']],
    ['finds a name without a digit', 'fex', ['regional:FEX']],
    ['finds a name among other words', 'Tram M10', ['tram:M10']],
    ['finds nothing for a single letter', 's', []],
    ['finds nothing for an empty query', '', []],
  ])('%s', (_title, query, expectedIds) => {
    expect(searchLines(LINES, query).map(({ id }) => id)).toEqual(expectedIds);
  });
});
