import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button, MissingScreen, OptionCard, Screen, ScreenTitle } from '@/components/ui';
import {
  buildDeviceConnection,
  findDeviceCalendar,
} from '@/features/calendars/import/deviceConnections';
import type { Source } from '@/features/calendars/sources/sourceAppearance';
import { buildReconnect } from '@/features/calendars/sources/sourceEdits';
import { goBack } from '@/lib/navigation';
import type { Row } from '@/lib/sync/entities';
import { useRow } from '@/lib/sync/hooks';
import { showToast } from '@/lib/toast';

import { DeviceCalendarsGate } from './DeviceCalendarsGate';
import { ReconnectLink } from './ReconnectLink';
import { useConnectSources } from './useConnectSources';
import type { DeviceCalendars } from './useDeviceCalendars';

export function ReconnectScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const source = useRow('calendarSource', id);
  const connection = useRow('calendarConnection', id);
  if (!source || !connection) return <MissingScreen noun="calendar" />;
  if (connection.url !== null) return <ReconnectLink source={source} currentUrl={connection.url} />;
  return (
    <DeviceCalendarsGate title={`Reconnect ${source.label}`}>
      {(device) => <ReconnectDevice source={source} connection={connection} {...device} />}
    </DeviceCalendarsGate>
  );
}

interface ReconnectDeviceProps extends DeviceCalendars {
  source: Source;
  connection: Row<'calendarConnection'>;
}

function ReconnectDevice(props: ReconnectDeviceProps): ReactElement {
  const { source, connection, calendars, installationId } = props;
  const connectSources = useConnectSources();
  const [selectedId, setSelectedId] = useState(
    findDeviceCalendar(connection, calendars, installationId)?.id,
  );
  const selectedCalendar = calendars.find(({ id }) => id === selectedId);

  async function reconnectSource(): Promise<void> {
    if (!selectedCalendar) return;
    const edit = buildReconnect(source.id, buildDeviceConnection(selectedCalendar, installationId));
    await connectSources(new Map([[source.id, edit]]));
    showToast({ message: `${source.label} reconnected.` });
    goBack();
  }

  return (
    <Screen
      footer={
        <Button
          size="large"
          label="Reconnect"
          isDisabled={!selectedCalendar}
          onPress={reconnectSource}
        />
      }
    >
      <ScreenTitle
        title={`Reconnect ${source.label}`}
        subtitle="Which calendar on this phone is it? Events that are still on it keep their carpools and lists."
      />
      <View role="radiogroup" aria-label="Calendars on this phone" className="gap-2.5">
        {calendars.map(({ id, title, accountName }) => (
          <OptionCard
            key={id}
            icon="phone-portrait-outline"
            title={title}
            description={accountName}
            isSelected={id === selectedId}
            onPress={() => setSelectedId(id)}
          />
        ))}
      </View>
    </Screen>
  );
}
