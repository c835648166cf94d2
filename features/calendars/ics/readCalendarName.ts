import { createPropertyParser, getText } from './parseProperties';
import { unfoldLines } from './readComponents';

const parseNameProperties = createPropertyParser(['X-WR-CALNAME', 'NAME']);

/** Returns the name in the calendar's header, or null when it has none. */
export function readCalendarName(text: string): string | null {
  const firstEventIndex = text.search(/BEGIN:VEVENT/i);
  const header = firstEventIndex < 0 ? text : text.slice(0, firstEventIndex);
  const properties = parseNameProperties(unfoldLines(header));
  return getText(properties, 'x-wr-calname') || getText(properties, 'name') || null;
}
