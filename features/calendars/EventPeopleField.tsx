import type { ReactElement } from 'react';

import { buildUpdate } from '@/lib/sync/edits';
import type { Row } from '@/lib/sync/entities';
import { useRow, useSync } from '@/lib/sync/hooks';
import { showErrorToast } from '@/lib/toast';

import { haveSamePeople } from './audience';
import { useSeriesChoice } from './events/useSeriesChoice';
import { PeopleField } from './PeopleField';

/** Shows and saves the people of any event. Choosing the source's people clears the override. */
export function EventPeopleField({ event }: { event: Row<'event'> }): ReactElement | null {
  const sync = useSync();
  const source = useRow('calendarSource', event.sourceId);
  const { applyToSeries, seriesSheet } = useSeriesChoice(event);
  if (!source) return null;

  const savePeople = (selectedIds: string[]): void => {
    const personIds = haveSamePeople(selectedIds, source.personIds) ? null : selectedIds;
    applyToSeries({
      title: 'Change which dates?',
      apply: (events) =>
        sync.enqueue(...events.map(({ id }) => buildUpdate('event', id, { personIds }))),
    }).catch(showErrorToast);
  };

  return (
    <>
      <PeopleField
        label="Who’s going"
        scopeId={source.scopeId}
        personIds={event.personIds ?? source.personIds}
        onChange={savePeople}
      />
      {seriesSheet}
    </>
  );
}
