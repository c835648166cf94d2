import { FeedError } from './FeedError';

export type Component = {
  name: string;
  /** The component's own unfolded content lines, each preceded by a line feed. */
  content: string;
  children: Component[];
  /** The fraction of the feed that has been read when the component ends. */
  progress: number;
};

const CHUNK_LENGTH = 100_000;
const TOP_LEVEL_NAMES = ['VEVENT', 'VTIMEZONE', 'VTODO', 'VJOURNAL', 'VFREEBUSY', 'VAVAILABILITY'];
const NESTED_NAMES = ['VALARM', 'STANDARD', 'DAYLIGHT', 'VLOCATION', 'VRESOURCE', 'PARTICIPANT'];

// Only known names count, so that an unfolded note such as "End: noon" closes nothing.
const BOUNDARY_PATTERN = new RegExp(
  `\\n(BEGIN|END) ?: ?(${['VCALENDAR', ...TOP_LEVEL_NAMES, ...NESTED_NAMES].join('|')}|X-[\\w-]+)`,
  'gi',
);
const HTML_PATTERN = /^(?:<\?xml[^>]*>\s*)?<(?:!doctype\s+html|html|head|body)\b/i;
const HTML_FRAGMENT_PATTERN = /<(?:html|body|div|script|meta|title|h1|p|a)[\s>]/i;

/** Returns the content lines of `text` unfolded, each preceded by one line feed. */
export function unfoldLines(text: string): string {
  let lines = `\n${text}`.replace(/[\r\n]+/g, '\n');
  if (/\n[ \t]+BEGIN:VEVENT\n/.test(lines)) {
    // The feed was written from an indented template: this whitespace is not line folding.
    lines = lines.replace(/\n[ \t]+(?=[A-Z-]+[;:])/g, '\n');
  }
  return lines.replace(/\n[ \t]/g, '');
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
 * Yields each VCALENDAR header, event and zone in `text`, with their properties unparsed. A component
 * that lacks its END line ends where the next one begins.
 *
 * @throws FeedError when `text` is not a complete calendar.
 */
export function* readComponents(text: string): Generator<Component> {
  let component: Component | undefined;
  let isComplete = false;

  for (const { lines, progress } of splitIntoChunks(extractCalendarText(text))) {
    // After the leading text, `parts` repeats: keyword, name, content up to the next boundary.
    const parts = lines.split(BOUNDARY_PATTERN);
    for (let index = 1; index < parts.length; index += 3) {
      const isBegin = parts[index]?.toUpperCase() === 'BEGIN';
      const name = parts[index + 1]?.toUpperCase() ?? '';
      const content = parts[index + 2] ?? '';

      if (name === 'VCALENDAR' || TOP_LEVEL_NAMES.includes(name)) {
        if (component) yield component;
        component = isBegin ? { name, content, children: [], progress } : undefined;
        isComplete = !isBegin && name === 'VCALENDAR';
      } else if (isBegin) {
        component?.children.push({ name, content, children: [], progress });
      } else if (component) {
        component.content += content;
      }
    }
  }
  if (!isComplete) throw new FeedError('truncated');
}
