import { FeedError } from './FeedError';

export type Component = {
  name: string;
  /** The component's own unfolded content lines, each preceded by a line feed. */
  content: string;
  children: Component[];
};

const CHUNK_LENGTH = 100_000;
const TOP_LEVEL_NAMES = ['VEVENT', 'VTIMEZONE', 'VTODO', 'VJOURNAL', 'VFREEBUSY', 'VAVAILABILITY'];
const NESTED_NAMES = ['VALARM', 'STANDARD', 'DAYLIGHT', 'VLOCATION', 'VRESOURCE', 'PARTICIPANT'];

// Only known names count, so that an unfolded note such as "End: noon" closes nothing.
const BOUNDARY_PATTERN = new RegExp(
  `\\n(BEGIN|END) ?: ?(${['VCALENDAR', ...TOP_LEVEL_NAMES, ...NESTED_NAMES].join('|')}|X-[\\w-]+)`,
  'gi',
);
const INDENTED_EVENT_PATTERN = /\n[ \t]+BEGIN:VEVENT[\r\n]/;
const HTML_PATTERN = /^(?:<\?xml[^>]*>\s*)?<(?:!doctype\s+html|html|head|body)\b/i;
const HTML_FRAGMENT_PATTERN = /<(?:html|body|div|script|meta|title|h1|p|a)[\s>]/i;

/** Returns the content lines of `text` unfolded, each preceded by a line feed. */
export function unfoldLines(text: string): string {
  let lines = `\n${text}`.replace(/\r(?!\n)/g, '\n');
  if (INDENTED_EVENT_PATTERN.test(lines)) {
    // The feed was written from an indented template: this whitespace is not line folding.
    lines = lines.replace(/\n[ \t]+(?=[A-Z-]+[;:])/g, '\n');
  }
  // A fold may follow a blank line. An unbounded quantifier would be quadratic on many of them,
  // and an optional one is more than twice as slow as this alternation without a JIT.
  return lines.replace(/\r?\n(?:[ \t]|[\r\n]{1,5}[ \t])/g, '');
}

/** Drops what precedes the calendar, such as a byte order mark or a server's warning. */
function extractCalendarText(text: string): string {
  const trimmedText = text.trim();
  if (trimmedText === '') throw new FeedError('empty_body');
  if (HTML_PATTERN.test(trimmedText)) throw new FeedError('html_page');

  const startIndex = trimmedText.search(/BEGIN ?: ?VCALENDAR[ \t]*(?:[\r\n]|$)/i);
  if (startIndex >= 0) return trimmedText.slice(startIndex);
  throw new FeedError(HTML_FRAGMENT_PATTERN.test(trimmedText) ? 'html_page' : 'not_a_calendar');
}

/** Splits `text` before BEGIN lines, so that no single step over a large feed blocks the UI. */
function* splitIntoChunks(text: string): Generator<{ lines: string; progress: number }> {
  const chunkEndPattern = /[\r\n]BEGIN:/gi;
  let startIndex = 0;
  while (startIndex < text.length) {
    chunkEndPattern.lastIndex = startIndex + CHUNK_LENGTH;
    const endIndex = chunkEndPattern.exec(text)?.index ?? text.length;
    yield {
      lines: unfoldLines(text.slice(startIndex, endIndex)),
      progress: endIndex / text.length,
    };
    startIndex = endIndex;
  }
}

/**
 * Yields the VCALENDAR headers, events and zones of `text` in batches, with their properties
 * unparsed and the fraction of `text` that has been read. A component that lacks its END line
 * ends where the next one begins.
 *
 * @throws FeedError when `text` is not a complete calendar.
 */
export function* readComponents(
  text: string,
): Generator<{ components: Component[]; progress: number }> {
  let component: Component | undefined;
  let isComplete = false;

  for (const { lines, progress } of splitIntoChunks(extractCalendarText(text))) {
    const components: Component[] = [];
    // After the leading text, `parts` repeats: keyword, name, content up to the next boundary.
    const parts = lines.split(BOUNDARY_PATTERN);
    for (let index = 1; index < parts.length; index += 3) {
      const isBegin = parts[index]?.toUpperCase() === 'BEGIN';
      const name = parts[index + 1]?.toUpperCase() ?? '';
      const content = parts[index + 2] ?? '';

      if (name === 'VCALENDAR' || TOP_LEVEL_NAMES.includes(name)) {
        if (component) components.push(component);
        component = isBegin ? { name, content, children: [] } : undefined;
        isComplete = !isBegin && name === 'VCALENDAR';
      } else if (isBegin) {
        component?.children.push({ name, content, children: [] });
      } else if (component) {
        component.content += content;
      }
    }
    yield { components, progress };
  }
  if (!isComplete) throw new FeedError('truncated');
}
