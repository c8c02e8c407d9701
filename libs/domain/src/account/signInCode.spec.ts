import { formatSignInCode, isCompleteSignInCode, normalizeSignInCode } from './signInCode';

it.each([
  '7KQ2-M9XD-401B',
  '7kq2m9xd401b',
  ' 7KQ2 M9XD – 4OlB\n',
  '7kq2-m9xd-4oıb',
  '7KQ2M9XD40İB',
])('normalizes %j', (text) => {
  expect(normalizeSignInCode(text)).toBe('7KQ2M9XD401B');
});

it.each([
  ['7kq2', '7KQ2'],
  ['7kq2m', '7KQ2-M'],
  ['7kq2m9xd401bzz', '7KQ2-M9XD-401B'],
])('formats %j as %j', (text, expected) => {
  expect(formatSignInCode(text)).toBe(expected);
});

it.each([
  ['7KQ2-M9XD-401', false],
  ['7KQ2-M9XD-401B', true],
])('isCompleteSignInCode of %j is %s', (text, expected) => {
  expect(isCompleteSignInCode(text)).toBe(expected);
});
