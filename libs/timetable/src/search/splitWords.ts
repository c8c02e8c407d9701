function collapseLetters(text: string): string {
  return text.replace(/([aou])e+/g, '$1').replace(/([a-z])\1+/g, '$1');
}

/**
 * Returns the words of `text` in a folded spelling, for comparison only. It equates upper and
 * lower case, ö with oe and o, ß with ss, the Turkish İ and ı with i, and a doubled letter with a
 * single one. Apostrophes are dropped.
 */
export function splitWords(text: string): string[] {
  const plainText = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/ı/g, 'i')
    .replace(/ß/g, 's');
  return collapseLetters(plainText)
    .split(/[^\p{L}\p{N}]+/u)
    .filter((word) => word !== '');
}

/** Returns the folded spelling of `text` without separators. */
export function foldText(text: string): string {
  return collapseLetters(splitWords(text).join(''));
}
