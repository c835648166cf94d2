import { parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, getTintForeground, Text, TileGrid } from '@/components/ui';
import type { Tint } from '@/constants/theme';
import { MAX_HOUSEHOLD_SEATS } from '@/features/people/circles';
import { useNow } from '@/lib/runtime';
import { formatMonthDay } from '@/utils/formatDate';
import { formatCount, joinDetails } from '@/utils/text';

import { useAssistAllowance } from './useAssistAllowance';

interface UsageTilesProps {
  isEntitled: boolean;
  /** The account holders in the user's household, the user included. */
  memberCount: number;
}

export function UsageTiles({ isEntitled, memberCount }: UsageTilesProps): ReactElement {
  const now = useNow();
  const allowance = useAssistAllowance();
  const freeSeatCount = MAX_HOUSEHOLD_SEATS - memberCount;

  function describeAssists(): { value: string; detail: string } {
    if (isEntitled) return { value: 'No limit', detail: 'Draft any time' };
    if (!allowance) return { value: '–', detail: 'Shown once you’re connected' };
    const resetDate = formatMonthDay(parseISO(allowance.resetsOn), now);
    return {
      value: String(allowance.remainingCount),
      detail: joinDetails(`of ${allowance.limit}`, `resets ${resetDate}`),
    };
  }

  function describeSeats(): { value: string; detail: string } {
    if (!isEntitled)
      return { value: `1 of ${MAX_HOUSEHOLD_SEATS}`, detail: 'Five more with Household' };
    return {
      value: `${memberCount} of ${MAX_HOUSEHOLD_SEATS}`,
      detail: freeSeatCount > 0 ? `${formatCount(freeSeatCount, 'seat')} open` : 'A full house',
    };
  }

  return (
    <TileGrid>
      <UsageTile tint="purple" label="Assists left" {...describeAssists()} />
      <UsageTile tint="blue" label="Seats used" {...describeSeats()} />
    </TileGrid>
  );
}

interface UsageTileProps {
  tint: Tint;
  label: string;
  value: string;
  detail: string;
}

function UsageTile({ tint, label, value, detail }: UsageTileProps): ReactElement {
  return (
    <Card tint={tint} className="grow">
      <View accessible>
        <Text variant="label" color={getTintForeground(tint)}>
          {label}
        </Text>
        <Text variant="title" role="none">
          {value}
        </Text>
        <Text variant="secondary">{detail}</Text>
      </View>
    </Card>
  );
}
