import { MAX_ITEM_COUNT, MAX_TEXT_LENGTH } from './checklist';

const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;
/** A bullet, a number or a checkbox. "-18° bag" and "1.5 kg flour" start with none of them. */
const LIST_MARKERS =
  /^(?:(?:[-*+–—]|\d{1,3}[.)])(?:\s+|$)|(?:[•◦▪●○·☐☑☒✓✔✅]\uFE0F?|\[[ xX]?\])\s*)+/;

export function normalizeText(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Counts code points, as the server does. */
function isTooLong(text: string): boolean {
  return [...text].length > MAX_TEXT_LENGTH;
}

export function truncateText(text: string, maxLength: number): string {
  return [...text].slice(0, maxLength).join('');
}

/** Returns why `text` cannot be a title or an item, or null if it can. */
export function describeInvalidText(text: string, emptyMessage: string): string | null {
  const line = normalizeText(text);
  if (line === '') return emptyMessage;
  return isTooLong(line) ? `That can be up to ${MAX_TEXT_LENGTH} characters.` : null;
}

export function countLines(input: string): number {
  return input.split(LINE_BREAK).length;
}

interface ParsedLines {
  texts: string[];
  /** The lines that cannot be added, for the reason in `error`. */
  remainder: string;
  error: string | null;
}

/** Splits typed or pasted `input` into the items to add to a list that has `itemCount`. */
export function parseItemLines(input: string, itemCount: number): ParsedLines {
  const texts: string[] = [];
  const rejectedLines: string[] = [];
  let error: string | null = null;
  for (const line of input.split(LINE_BREAK)) {
    const text = normalizeText(line).replace(LIST_MARKERS, '');
    if (text === '') continue;
    const isFull = itemCount + texts.length >= MAX_ITEM_COUNT;
    if (!isFull && !isTooLong(text)) {
      texts.push(text);
      continue;
    }
    rejectedLines.push(text);
    error = isFull
      ? `A list can hold up to ${MAX_ITEM_COUNT} items.`
      : `An item can be up to ${MAX_TEXT_LENGTH} characters.`;
  }
  return { texts, remainder: rejectedLines.join('\n'), error };
}
