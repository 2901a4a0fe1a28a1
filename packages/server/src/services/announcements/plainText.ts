// Prepares an announcement's text for mail clients and notification trays.

const UNPRINTABLE_CHARACTER = /(?![\n\t])[\p{Control}\p{Bidi_Control}]/gu;

/** Keeps line breaks and tabs. */
export function removeControlCharacters(text: string): string {
  return text.replace(UNPRINTABLE_CHARACTER, '');
}

/** One line of at most `maxBytes` UTF-8 bytes, plus an ellipsis when cut. */
export function buildExcerpt(text: string, maxBytes: number): string {
  const line = removeControlCharacters(text).replace(/\s+/g, ' ');
  let excerpt = '';
  for (const { segment } of new Intl.Segmenter().segment(line)) {
    if (Buffer.byteLength(excerpt + segment) > maxBytes) {
      return `${excerpt.trimEnd()}…`;
    }
    excerpt += segment;
  }
  return excerpt;
}
