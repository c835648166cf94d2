import { addWeeks } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  Button,
  ButtonRow,
  Card,
  ChoiceChips,
  IconButton,
  Sheet,
  Text,
  type SheetProps,
} from '@/components/ui';
import { useCircles } from '@/features/people/useCircles';
import { usePeople } from '@/features/people/usePeople';
import { useNow, useServices } from '@/lib/runtime';
import { showToast } from '@/lib/toast';

import { formatWeekText, listWeekRides } from './formatWeekText';
import { useRides } from '../useRides';
import { formatRideDate } from '../wording';

interface WeekProps {
  /** One circle is shared at a time, so that its rides reach only its own chat. */
  circleIds: string[];
  firstDay: Date;
}

export function WeekSheet({
  isOpen,
  onClose,
  ...weekProps
}: WeekProps & Pick<SheetProps, 'isOpen' | 'onClose'>): ReactElement {
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Share the week"
      subtitle="Plain text for the group chat."
    >
      <WeekPreview {...weekProps} />
    </Sheet>
  );
}

function WeekPreview({ circleIds, firstDay }: WeekProps): ReactElement {
  const { share } = useServices();
  const now = useNow();
  const people = usePeople();
  const circles = useCircles().filter(({ id }) => circleIds.includes(id));
  const [circleId, setCircleId] = useState(circleIds[0] ?? '');
  const [weekOffset, setWeekOffset] = useState(0);
  const weekStart = addWeeks(firstDay, weekOffset);
  const weekRides = listWeekRides(useRides(), circleId, weekStart, now);
  const text = formatWeekText(weekRides, weekStart, people);
  const isEmpty = weekRides.length === 0;

  async function copyText(): Promise<void> {
    await share.copyText(text);
    showToast({ message: 'Copied.' });
  }

  return (
    <>
      {circles.length > 1 && (
        <ChoiceChips
          label="Circle"
          options={circles.map(({ id, name }) => ({ value: id, label: name }))}
          value={circleId}
          onChange={setCircleId}
        />
      )}
      <View className="flex-row items-center gap-2">
        <IconButton
          icon="chevron-back"
          label="Previous week"
          onPress={() => setWeekOffset(weekOffset - 1)}
        />
        <Text variant="strong" className="flex-1 text-center">
          From {formatRideDate(weekStart)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Next week"
          onPress={() => setWeekOffset(weekOffset + 1)}
        />
      </View>
      <Card>
        <Text variant="secondary" color={isEmpty ? 'foreground-muted' : 'foreground'} selectable>
          {isEmpty ? 'No rides coming up that week.' : text}
        </Text>
      </Card>
      <ButtonRow>
        <Button
          variant="secondary"
          icon="copy-outline"
          label="Copy"
          isDisabled={isEmpty}
          onPress={copyText}
        />
        <Button
          icon="share-outline"
          label="Share"
          isDisabled={isEmpty}
          onPress={() => share.shareText(text)}
        />
      </ButtonRow>
    </>
  );
}
