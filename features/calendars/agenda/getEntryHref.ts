import type { Href } from 'expo-router';

import type { AgendaEntry } from './entries';

export function getEntryHref(entry: AgendaEntry): Href {
  return entry.kind === 'event' ? `/events/${entry.id}` : entry.drive.href;
}
