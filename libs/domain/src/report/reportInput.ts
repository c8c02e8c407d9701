export const MIN_DELAY_MINUTES = 1;
export const MAX_DELAY_MINUTES = 180;

/** In UTF-16 code units, as `TextInput` and firestore.rules count. */
export const MAX_COMMENT_LENGTH = 200;

export type ParsedInput<T> = { isValid: true; value: T } | { isValid: false };

/** Accepts a whole number in the allowed range. Blank `text` means that no delay is given. */
export function parseDelayMinutes(text: string): ParsedInput<number | null> {
  const digits = text.trim();
  if (digits === '') {
    return { isValid: true, value: null };
  }
  const minutes = Number(digits);
  const isInRange = minutes >= MIN_DELAY_MINUTES && minutes <= MAX_DELAY_MINUTES;
  return /^\d+$/.test(digits) && isInRange ? { isValid: true, value: minutes } : { isValid: false };
}

/** Trims `text`. Blank `text` means that no comment is given. */
export function parseComment(text: string): ParsedInput<string | null> {
  const comment = text.trim();
  if (comment.length > MAX_COMMENT_LENGTH) {
    return { isValid: false };
  }
  return { isValid: true, value: comment === '' ? null : comment };
}
