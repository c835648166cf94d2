import { useState, type ReactElement } from 'react';

import { InboxCard } from '@/components/InboxCard';
import { Button, Sheet } from '@/components/ui';
import { usePeople } from '@/features/people/usePeople';
import { useNow } from '@/lib/runtime';
import { formatDayAndTime } from '@/utils/formatDate';

import { OverlapDetails } from './OverlapDetails';
import type { Overlap } from './overlaps';
import { formatOverlapTitle } from './overlapWording';

export function OverlapCard({ overlap }: { overlap: Overlap }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const title = formatOverlapTitle(overlap, usePeople());
  const time = formatDayAndTime(new Date(overlap.startTime), useNow());

  return (
    <>
      <InboxCard tint="pink" label="Overlap" title={title} detail={time}>
        <Button
          variant="surface"
          label="Take a look"
          accessibilityLabel={`Take a look: ${title}, ${time}`}
          onPress={() => setIsOpen(true)}
        />
      </InboxCard>
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        subtitle="Open one to change who’s going, or leave it as it is."
      >
        <OverlapDetails overlap={overlap} onDone={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
