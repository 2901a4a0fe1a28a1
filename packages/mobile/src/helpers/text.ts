// Small string helpers for display text.

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the parts that are present. */
export function joinTexts(
  parts: readonly (string | null | undefined | false)[],
  separator: string = ' · '
): string {
  return parts.filter(Boolean).join(separator);
}

/** "Marina da Silva Alves" gives "MA". */
export function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word)[0]);
  return joinTexts(
    [initials[0], initials.length > 1 && initials.at(-1)],
    ''
  ).toUpperCase();
}
