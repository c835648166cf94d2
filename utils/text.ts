/** `1 ride`, `3 rides` */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** `Maya`, `Maya and Leo`, `Maya, Leo and Sam` */
export function formatList(items: readonly string[]): string {
  if (items.length <= 1) return items[0] ?? '';
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Joins the non-empty `parts` of a secondary line. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function getFirstName(name: string): string {
  return name.trim().split(/\s+/)[0] ?? '';
}

/** The first code point, so that an emoji or a supplementary-plane letter stays whole. */
export function getInitial(name: string): string {
  return ([...name.trim()][0] ?? '').toUpperCase();
}
