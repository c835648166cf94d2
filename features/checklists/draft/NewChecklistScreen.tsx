import { router, useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';

import { DiscardGuard } from '@/components/ui';
import { useServices } from '@/lib/runtime';
import { useSession } from '@/lib/session/SessionContext';
import { useRow } from '@/lib/sync/hooks';
import { generateId } from '@/utils/generateId';

import type { Checklist } from '../checklist';
import { createChecklist, type NewChecklist } from '../checklistActions';
import type { NewItem } from '../itemActions';
import type { DraftItem } from './draftItems';
import {
  BLANK_OCCASION,
  buildDraftRequest,
  convertEvent,
  getChecklistFields,
  type Occasion,
} from './occasion';
import { OccasionStep } from './OccasionStep';
import { ReviewStep } from './ReviewStep';
import { ShareStep } from './ShareStep';
import { useDrafting } from './useDrafting';

const STEP_COUNT = 3;
const REVIEW_STEP_INDEX = 1;

interface Draft {
  occasion: Occasion;
  note: string;
  source: Checklist['source'];
}

export function NewChecklistScreen(): ReactElement {
  const session = useSession();
  const { clock } = useServices();
  const event = useRow('event', useLocalSearchParams<{ eventId?: string }>().eventId);
  const drafting = useDrafting();
  const hasSaved = useRef(false);

  const [stepIndex, setStepIndex] = useState(0);
  const [occasion, setOccasion] = useState(() => {
    if (event) return convertEvent(event);
    // Without any event to pick, the form starts on a typed occasion.
    return session.sync.getRows('event').length === 0 ? BLANK_OCCASION : null;
  });
  const [note, setNote] = useState('');
  const [draft, setDraft] = useState<Draft | null>(null);
  const [items, setItems] = useState<DraftItem[]>([]);
  const [title, setTitle] = useState('');
  const [scopeId, setScopeId] = useState(session.userId);

  const step = { stepIndex, stepCount: STEP_COUNT, onStepChange: setStepIndex };
  const hasCurrentDraft =
    draft?.note === note && JSON.stringify(draft.occasion) === JSON.stringify(occasion);
  const hasTypedTitle = Boolean(occasion?.title && !occasion.eventId && !occasion.holidayKey);

  async function showDraft(chosenOccasion: Occasion): Promise<void> {
    if (!hasCurrentDraft) {
      const reply = await drafting.requestDraft(buildDraftRequest(chosenOccasion, note));
      if (!reply) return;
      const defaults = { assigneeId: null, isTyped: false };
      const draftedItems = reply.items.map((item) => ({ ...defaults, ...item, key: generateId() }));
      setItems([...items.filter((item) => item.isTyped), ...draftedItems]);
      setDraft({ occasion: chosenOccasion, note, source: reply.source });
      setTitle(chosenOccasion.title);
    }
    setStepIndex(REVIEW_STEP_INDEX);
  }

  async function saveChecklist(values: NewChecklist, newItems: NewItem[]): Promise<void> {
    const checklistId = await createChecklist(session, values, newItems, clock.getNow());
    hasSaved.current = true;
    router.replace(`/lists/${checklistId}`);
  }

  function renderStep(): ReactElement {
    if (stepIndex === 0 || !draft) {
      const typedItems = items.filter((item) => item.isTyped);
      return (
        <OccasionStep
          step={step}
          occasion={occasion}
          onOccasionChange={setOccasion}
          note={note}
          onNoteChange={setNote}
          drafting={drafting}
          hasCurrentDraft={hasCurrentDraft}
          onDraft={showDraft}
          onWriteManually={(chosenOccasion) =>
            saveChecklist(
              getChecklistFields(chosenOccasion),
              typedItems.map(({ text }) => ({ text, assigneeId: null, dueAt: null })),
            )
          }
        />
      );
    }
    if (stepIndex === REVIEW_STEP_INDEX) {
      return (
        <ReviewStep
          step={step}
          occasion={draft.occasion}
          isFromModel={draft.source === 'ai'}
          remainingCount={drafting.remainingCount}
          items={items}
          setItems={setItems}
        />
      );
    }
    const fields = getChecklistFields({ ...draft.occasion, title });
    return (
      <ShareStep
        step={step}
        occasion={draft.occasion}
        title={title}
        onTitleChange={setTitle}
        scopeId={scopeId}
        onScopeChange={setScopeId}
        items={items}
        onItemsChange={setItems}
        onSave={(newItems) => saveChecklist({ ...fields, scopeId, source: draft.source }, newItems)}
      />
    );
  }

  return (
    <>
      {renderStep()}
      <DiscardGuard
        isDirty={draft !== null || note.trim() !== '' || hasTypedTitle}
        hasSaved={() => hasSaved.current}
      />
    </>
  );
}
