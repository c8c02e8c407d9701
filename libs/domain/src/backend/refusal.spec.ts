import { getRefusalReason } from './refusal';

it("returns the reason in the error's details", () => {
  const error = Object.assign(new Error('Refused'), { details: { reason: 'invalidCode' } });
  expect(getRefusalReason(error)).toBe('invalidCode');
});

it.each([new Error('Timeout'), { details: { reason: 'ofNewerServer' } }, undefined])(
  'returns null for %p',
  (error) => {
    expect(getRefusalReason(error)).toBeNull();
  },
);
