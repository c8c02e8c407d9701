import { instantSchema } from './instant';

it.each([
  ['a timestamp', { toMillis: () => 1234 }],
  ['epoch milliseconds', 1234],
])('parses %s', (_name, value) => {
  expect(instantSchema.parse(value)).toBe(1234);
});

it.each([null, '2026-07-06', {}, { toMillis: 1234 }])('rejects %j', (value) => {
  expect(instantSchema.safeParse(value).success).toBe(false);
});
