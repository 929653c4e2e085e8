/** Removes case and diacritics, so that "jose" matches "José". */
export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Spanish writes weekdays and months in lower case, so a label that starts with one needs this. */
export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Removes NUL and lone surrogates, which a paste can bring and the server refuses. */
export function removeInvalidCharacters(text: string): string {
  return text.replace(/[\0\ud800-\udfff]/gu, '');
}
