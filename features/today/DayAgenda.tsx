import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { Card, ListRow, RowGroup, Section, Text } from '@/components/ui';
import type { DayItem } from '@/features/calendars/agenda/agenda';
import { useDriverSummary } from '@/features/carpools/useDriverSummary';
import { formatIsoDate } from '@/utils/formatDate';

import { AgendaRow } from './AgendaRow';

/** The rest of a longer day is in the calendar, whose list is virtualized. */
const MAX_SHOWN_ITEMS = 20;

interface DayAgendaProps {
  title: string;
  day: Date;
  items: DayItem[];
  accessory?: ReactNode;
}

export function DayAgenda({ title, day, items, accessory }: DayAgendaProps): ReactElement {
  const getDriverSummary = useDriverSummary();
  const hiddenCount = items.length - MAX_SHOWN_ITEMS;
  return (
    <Section title={title} accessory={accessory}>
      {items.length === 0 ? (
        <Card>
          <Text color="foreground-muted">Nothing on the calendar.</Text>
        </Card>
      ) : (
        <RowGroup>
          {items.slice(0, MAX_SHOWN_ITEMS).map((item) => (
            <AgendaRow
              key={item.entry.id}
              item={item}
              day={day}
              driverSummary={getDriverSummary(item.entry)}
            />
          ))}
          {hiddenCount > 0 && (
            <ListRow
              title={`${hiddenCount} more`}
              hasChevron
              onPress={() => router.push(`/calendar?date=${formatIsoDate(day)}`)}
            />
          )}
        </RowGroup>
      )}
    </Section>
  );
}
