/** Crockford's base 32: no I, L, O or U, so no two characters look alike. */
export const SIGN_IN_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
/** 12 characters of 5 bits each give 60 bits. */
export const SIGN_IN_CODE_LENGTH = 12;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 5;

export const MAX_SIGN_IN_ATTEMPT_COUNT = 5;
export const SIGN_IN_ATTEMPT_WINDOW_MINUTES = 15;

/** Ignores case and separators, and reads the letters O, I and L as the digits they resemble. */
export function normalizeSignInCode(text: string): string {
  return text
    .toUpperCase()
    .replace(/O/g, '0')
    .replace(/[IİL]/g, '1')
    .replace(/[^0-9A-Z]/g, '');
}

export function isCompleteSignInCode(text: string): boolean {
  return normalizeSignInCode(text).length === SIGN_IN_CODE_LENGTH;
}

/** Returns groups of four, such as "7KQ2-M9XD-40TB". Accepts a partly typed code. */
export function formatSignInCode(text: string): string {
  return normalizeSignInCode(text)
    .slice(0, SIGN_IN_CODE_LENGTH)
    .replace(/(.{4})(?=.)/g, '$1-');
}
