/** The pool is small so that many riders share each emoji and none identifies a rider. */
// prettier-ignore
export const RIDER_EMOJIS = [
  '🦊', '🐙', '🦉', '🐢', '🌵', '🐻', '🐼', '🐨', '🦁', '🐯', '🐸', '🐧', '🦆', '🦋', '🐝', '🐞',
  '🐳', '🐬', '🦀', '🦔', '🐰', '🐹', '🦄', '🦒', '🌻', '🍀', '🍄', '🍋', '🍉', '🥨', '🎈', '🚀',
] as const;

/** Replaces the emoji on the reports of a deleted account. */
export const NEUTRAL_EMOJI = '👤';

/** `randomFraction` is in the range [0, 1). */
export function selectRiderEmoji(randomFraction: number): string {
  return RIDER_EMOJIS[Math.floor(randomFraction * RIDER_EMOJIS.length)] ?? RIDER_EMOJIS[0];
}
