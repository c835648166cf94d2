import { useState, type ReactElement } from 'react';

import { Button, Icon, IconBadge, ListRow, RowGroup, Screen, ScreenTitle } from '@/components/ui';
import {
  buildDeviceConnection,
  findDeviceCalendar,
} from '@/features/calendars/import/deviceConnections';
import { suggestColor, suggestLabel } from '@/features/calendars/sources/sourceAppearance';
import { buildReconnect, buildSourceCreate } from '@/features/calendars/sources/sourceEdits';
import { goBack } from '@/lib/navigation';
import { useServices } from '@/lib/runtime';
import { useSession } from '@/lib/session/SessionContext';
import type { Edit } from '@/lib/sync/edits';
import type { Row } from '@/lib/sync/entities';
import { useRows } from '@/lib/sync/hooks';
import { showToast } from '@/lib/toast';
import type { DeviceCalendar } from '@/services/deviceCalendar/DeviceCalendarService';
import { generateId } from '@/utils/generateId';
import { formatCount, joinDetails } from '@/utils/text';

import { DeviceCalendarsGate } from './DeviceCalendarsGate';
import { useConnectSources } from './useConnectSources';
import type { DeviceCalendars } from './useDeviceCalendars';

const TITLE = 'From this phone';

export function AddDeviceScreen(): ReactElement {
  return (
    <DeviceCalendarsGate title={TITLE}>
      {(device) => <DeviceCalendarChoices {...device} />}
    </DeviceCalendarsGate>
  );
}

function DeviceCalendarChoices({ calendars, installationId }: DeviceCalendars): ReactElement {
  const { clock } = useServices();
  const { sync, userId } = useSession();
  const connections = useRows('calendarConnection');
  const connectSources = useConnectSources();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selectedCalendars = calendars.filter(({ id }) => selectedIds.includes(id));
  const selectionText = formatCount(selectedCalendars.length, 'calendar');

  function findConnection(calendar: DeviceCalendar): Row<'calendarConnection'> | undefined {
    return connections.find(
      (connection) => findDeviceCalendar(connection, calendars, installationId) === calendar,
    );
  }

  function toggleCalendar(calendarId: string): void {
    const otherIds = selectedIds.filter((id) => id !== calendarId);
    setSelectedIds(selectedIds.includes(calendarId) ? otherIds : [...otherIds, calendarId]);
  }

  /** A calendar that another installation added is reconnected, so its events keep their ids. */
  async function addCalendars(): Promise<void> {
    const usedColors = sync.getRows('calendarSource').map(({ color }) => color);
    const edits = new Map<string, Edit>();
    for (const calendar of selectedCalendars) {
      const connection = buildDeviceConnection(calendar, installationId);
      const existingId = findConnection(calendar)?.id;
      if (existingId) {
        edits.set(existingId, buildReconnect(existingId, connection));
        continue;
      }
      const sourceId = generateId();
      const color = suggestColor(usedColors);
      usedColors.push(color);
      const values = {
        type: 'device' as const,
        icon: 'phone' as const,
        label: suggestLabel(calendar.title),
        color,
        scopeId: userId,
        personIds: [userId],
        connection,
      };
      edits.set(sourceId, buildSourceCreate(sourceId, values, userId, clock.getNow()));
    }
    await connectSources(edits);
    showToast({ message: `${selectionText} added.` });
    goBack();
  }

  return (
    <Screen
      footer={
        <Button
          size="large"
          label={selectedCalendars.length === 0 ? 'Choose a calendar' : `Add ${selectionText}`}
          isDisabled={selectedCalendars.length === 0}
          onPress={addCalendars}
        />
      }
    >
      <ScreenTitle title={TITLE} subtitle="Only you see these, until you share one." />
      <RowGroup>
        {calendars.map((calendar) => {
          const boundId = findConnection(calendar)?.installationId;
          const isAdded = boundId === installationId;
          const isSelected = selectedIds.includes(calendar.id);
          const statusText = isAdded ? 'already added' : 'now syncs from another phone';
          return (
            <ListRow
              key={calendar.id}
              title={calendar.title}
              subtitle={joinDetails(calendar.accountName, boundId && statusText)}
              leading={<IconBadge icon="phone-portrait-outline" />}
              trailing={
                !isAdded &&
                !isSelected && <Icon name="ellipse-outline" size={28} color="control-border" />
              }
              selection={isAdded ? undefined : { role: 'checkbox', isSelected }}
              onPress={isAdded ? undefined : () => toggleCalendar(calendar.id)}
            />
          );
        })}
      </RowGroup>
    </Screen>
  );
}
