import {
  normalizeEmail,
  validateCurrentPassword,
  validateEmail,
  validateNewPassword,
} from './credentials';

it('ignores capitals and surrounding spaces in an address', () => {
  expect(normalizeEmail(' Rider@Example.COM ')).toBe('rider@example.com');
});

it.each(['rider@example.com', 'rider+tram@example.co.uk', 'rider@müller.example'])(
  'accepts the address %s',
  (email) => {
    expect(validateEmail(email)).toBeNull();
  },
);

it.each([
  ['', 'emailMissing'],
  ['  ', 'emailMissing'],
  ['rider', 'emailInvalid'],
  ['rider@', 'emailInvalid'],
  ['ri der@example.com', 'emailInvalid'],
])('refuses the address "%s" as %s', (email, expectedFailure) => {
  expect(validateEmail(email)).toBe(expectedFailure);
});

it('requires 8 characters of a new password', () => {
  expect(['1234567', '12345678'].map(validateNewPassword)).toEqual(['passwordWeak', null]);
});

it('requires only that a current password is not empty', () => {
  expect(['', '123456'].map(validateCurrentPassword)).toEqual(['passwordMissing', null]);
});
