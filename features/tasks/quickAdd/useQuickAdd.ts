import { useMemo } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import type { Person } from '@/features/people/people';
import { usePeople } from '@/features/people/usePeople';
import { useNow, useServices } from '@/lib/runtime';
import type { Session } from '@/lib/session/openSession';
import { useSession } from '@/lib/session/SessionContext';
import { formatDate } from '@/utils/formatDate';

import { deriveDueAt } from '../recurrence';
import { EMPTY_TASK_FIELDS, type TaskFields } from '../task';
import { useAssigneeScope } from '../useAssigneeScope';
import { parseQuickAdd, type QuickAddPart, type QuickAddResult } from './parseQuickAdd';

interface Draft {
  text: string;
  ignoredParts: QuickAddPart[];
}

interface QuickAdd extends Draft {
  parsed: QuickAddResult<Person>;
  /** Parses the text again, so that "in 20 minutes" counts from the call. */
  buildFields(): TaskFields;
  /** The scope that the task would get. */
  scopeId: string;
  setText(text: string): void;
  ignorePart(part: QuickAddPart): void;
}

/** A draft outlives its sheet, so closing it loses nothing, but not its session. */
const draftStores = new WeakMap<Session, StoreApi<Draft>>();

function getDraftStore(session: Session): StoreApi<Draft> {
  const store =
    draftStores.get(session) ?? createStore<Draft>(() => ({ text: '', ignoredParts: [] }));
  draftStores.set(session, store);
  return store;
}

function isLocaleDayFirst(): boolean {
  const digits = formatDate(new Date(2001, 0, 31), {
    month: 'numeric',
    day: 'numeric',
    numberingSystem: 'latn',
  });
  return digits.startsWith('31');
}

export function useQuickAdd(): QuickAdd {
  const store = getDraftStore(useSession());
  const { text, ignoredParts } = useStore(store);
  const { clock } = useServices();
  const now = useNow();
  const people = usePeople();
  const getAssigneeScope = useAssigneeScope();

  const options = useMemo(
    () => ({ people: [...people.values()], ignoredParts, isDayFirst: isLocaleDayFirst() }),
    [people, ignoredParts],
  );
  const parsed = useMemo(() => parseQuickAdd(text, { ...options, now }), [text, options, now]);

  function buildFields(): TaskFields {
    const currentTime = clock.getNow();
    const { title, dueAt, repeat, assignee } = parseQuickAdd(text, {
      ...options,
      now: currentTime,
    });
    const firstDueAt =
      (dueAt ?? (repeat && deriveDueAt(currentTime, repeat)))?.toISOString() ?? null;
    return {
      ...EMPTY_TASK_FIELDS,
      ...repeat,
      title,
      dueAt: firstDueAt,
      repeatAnchorAt: firstDueAt,
      repeatBasis: dueAt && repeat ? 'schedule' : 'completion',
      assigneeId: assignee?.id ?? null,
      scopeId: getAssigneeScope(assignee?.id ?? null),
    };
  }

  return {
    text,
    ignoredParts,
    parsed,
    buildFields,
    scopeId: getAssigneeScope(parsed.assignee?.id ?? null),
    setText: (newText) =>
      store.setState({ text: newText, ignoredParts: newText === '' ? [] : ignoredParts }),
    ignorePart: (part) => store.setState({ ignoredParts: [...ignoredParts, part] }),
  };
}
