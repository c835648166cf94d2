import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ActionSheet, Button, IconButton, Sheet, Text } from '@/components/ui';
import { SharingField } from '@/features/people/SharingField';
import { usePeople } from '@/features/people/usePeople';
import { goBack } from '@/lib/navigation';
import { useServices } from '@/lib/runtime';
import { useSession } from '@/lib/session/SessionContext';
import { buildUpdate } from '@/lib/sync/edits';
import { useRow, useSync } from '@/lib/sync/hooks';
import { showToast } from '@/lib/toast';

import type { Checklist } from '../checklist';
import { copyChecklist, deleteChecklist, moveChecklist } from '../checklistActions';
import { formatAudience } from '../formatChecklist';
import { TitleSheet } from '../TitleSheet';

type SheetName = 'menu' | 'rename' | 'share' | 'copy';

export function ChecklistMenu({ checklist }: { checklist: Checklist }): ReactElement {
  const session = useSession();
  const { sync, userId } = session;
  const { clock } = useServices();
  const event = useRow('event', checklist.eventId);
  const circle = useRow('circle', checklist.scopeId);
  const owner = usePeople().get(checklist.ownerId);
  const isOwner = checklist.ownerId === userId;
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const bindSheet = (name: SheetName) => ({
    isOpen: sheetName === name,
    onClose: () => setSheetName(null),
  });

  async function openCopy(title: string): Promise<void> {
    router.replace(`/lists/${await copyChecklist(session, checklist, title, clock.getNow())}`);
    showToast({ message: 'Here’s your fresh copy.' });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="List options"
        onPress={() => setSheetName('menu')}
      />
      <ActionSheet
        {...bindSheet('menu')}
        title={checklist.title}
        subtitle={owner && !isOwner ? `${owner.name} can unshare or delete this list.` : undefined}
        actions={[
          isOwner && {
            icon: 'people-outline',
            label: 'Sharing',
            description: formatAudience(circle?.name),
            onPress: () => setSheetName('share'),
          },
          { icon: 'create-outline', label: 'Rename', onPress: () => setSheetName('rename') },
          {
            icon: 'copy-outline',
            label: 'Use again',
            description: 'A copy with nothing ticked',
            onPress: () => setSheetName('copy'),
          },
          event !== undefined && {
            icon: 'calendar-outline',
            label: 'Open the event',
            onPress: () => router.push(`/events/${event.id}`),
          },
          isOwner && {
            icon: 'trash-outline',
            label: 'Delete list',
            description: circle && `For everyone in ${circle.name}`,
            isDestructive: true,
            onPress: () => {
              goBack();
              return deleteChecklist(sync, checklist);
            },
          },
        ]}
      />
      <TitleSheet
        {...bindSheet('rename')}
        title="Rename this list"
        initialTitle={checklist.title}
        submitLabel="Save"
        onSubmit={(title) => sync.enqueue(buildUpdate('checklist', checklist.id, { title }))}
      />
      <TitleSheet
        {...bindSheet('copy')}
        title="Use it again"
        subtitle="A copy with no ticks or dates. Only you will see it until you share it."
        initialTitle={checklist.title}
        submitLabel="Make a copy"
        onSubmit={openCopy}
      />
      <Sheet {...bindSheet('share')} title="Sharing" subtitle={checklist.title}>
        <SharingForm checklist={checklist} onDone={() => setSheetName(null)} />
      </Sheet>
    </>
  );
}

function SharingForm({
  checklist,
  onDone,
}: {
  checklist: Checklist;
  onDone(): void;
}): ReactElement {
  const sync = useSync();
  const [scopeId, setScopeId] = useState(checklist.scopeId);
  const isMoved = scopeId !== checklist.scopeId;

  async function saveSharing(): Promise<void> {
    if (isMoved) await moveChecklist(sync, checklist.id, scopeId);
    onDone();
  }

  return (
    <>
      <SharingField scopeId={scopeId} onChange={setScopeId} />
      {isMoved && (
        <Text variant="secondary" className="px-1">
          Items assigned to someone who can’t see the list go back to anyone.
        </Text>
      )}
      <Button size="large" label="Save" onPress={saveSharing} />
    </>
  );
}
