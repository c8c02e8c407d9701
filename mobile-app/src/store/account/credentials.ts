import * as z from 'zod/mini';

import type { AccountFailure } from './accountFailure';

export const MIN_PASSWORD_LENGTH = 8;

/** The Unicode pattern accepts domains with umlauts. Firebase makes the final check. */
const emailSchema = z.email({ pattern: z.regexes.unicodeEmail });

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

export function validateEmail(email: string): AccountFailure | null {
  const normalizedEmail = normalizeEmail(email);
  if (normalizedEmail === '') {
    return 'emailMissing';
  }
  return emailSchema.safeParse(normalizedEmail).success ? null : 'emailInvalid';
}

/** Applies no minimum, because a password reset accepts passwords that are shorter than ours. */
export function validateCurrentPassword(password: string): AccountFailure | null {
  return password === '' ? 'passwordMissing' : null;
}

export function validateNewPassword(password: string): AccountFailure | null {
  return password.length < MIN_PASSWORD_LENGTH ? 'passwordWeak' : null;
}
