import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ActionCard, Section, TextButton } from '@/components/ui';
import { useSession } from '@/lib/session/SessionContext';
import type { Row } from '@/lib/sync/entities';
import { useRows } from '@/lib/sync/hooks';

import { countProgress, EMPTY_PROGRESS } from './checklist';
import { ChecklistCard } from './ChecklistCard';

export function EventChecklistsSection({ event }: { event: Row<'event'> }): ReactElement {
  const checklists = useRows('checklist').filter((checklist) => checklist.eventId === event.id);
  const progressById = countProgress(useRows('checklistItem'), useSession().userId);
  const startChecklist = (): void => router.push(`/lists/new?eventId=${event.id}`);

  if (checklists.length === 0) {
    return (
      <ActionCard
        icon="sparkles-outline"
        tint="purple"
        title="Make a checklist"
        description="What to do, and by when"
        onPress={startChecklist}
      />
    );
  }
  return (
    <Section
      title="Lists"
      accessory={
        <TextButton label="Add" accessibilityLabel="Add a list" onPress={startChecklist} />
      }
    >
      {checklists.map((checklist) => (
        <ChecklistCard
          key={checklist.id}
          checklist={checklist}
          progress={progressById.get(checklist.id) ?? EMPTY_PROGRESS}
        />
      ))}
    </Section>
  );
}
