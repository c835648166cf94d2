/** A range [start, end) of the typed text. */
export interface Span {
  start: number;
  end: number;
}

/** Stands in for recognized characters, so that later searches skip them and keep their indexes. */
export const MASK = '\u0000';

export function getMatchSpan(match: RegExpExecArray): Span {
  return { start: match.index, end: match.index + match[0].length };
}

export function maskSpan(text: string, span: Span | undefined, mask = MASK): string {
  if (!span) return text;
  return text.slice(0, span.start) + mask.repeat(span.end - span.start) + text.slice(span.end);
}
