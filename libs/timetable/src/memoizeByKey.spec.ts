import { memoizeByKey } from './memoizeByKey';

it('returns the same value for the same key', () => {
  const getValue = memoizeByKey((key: string) => ({ key }));

  expect(getValue('U8')).toBe(getValue('U8'));
});

it('creates a separate value for another key', () => {
  const getValue = memoizeByKey((key: string) => ({ key }));
  getValue('U8');

  expect(getValue('U1')).toEqual({ key: 'U1' });
});
