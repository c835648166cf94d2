import type { ReactElement } from 'react';

import { ChoiceChips, Field } from '@/components/ui';
import { useProfile, useRows } from '@/lib/sync/hooks';
import { formatList } from '@/utils/text';

import { useScopePeople } from './usePeople';

interface SharingFieldProps {
  /** A circle's id, or the user's own for a private row. Null while nothing is chosen. */
  scopeId: string | null;
  onChange(scopeId: string): unknown;
  label?: string;
  canBePrivate?: boolean;
  error?: string | null;
}

/** Chooses a row's scope, and says who will see it. */
export function SharingField({
  scopeId,
  onChange,
  label = 'Who sees it',
  canBePrivate = true,
  error,
}: SharingFieldProps): ReactElement {
  const { id: userId } = useProfile();
  const circles = [...useRows('circle')].sort((first, second) =>
    first.name.localeCompare(second.name),
  );
  const otherNames = useScopePeople(scopeId ?? userId)
    .filter((person) => person.hasAccount && !person.isMe)
    .map((person) => person.name);

  const options = [
    ...(canBePrivate ? [{ value: userId, label: 'Just me' }] : []),
    ...circles.map((circle) => ({ value: circle.id, label: circle.name })),
  ];
  const hint =
    scopeId === userId || otherNames.length === 0
      ? 'Only you will see this.'
      : `${formatList(['You', ...otherNames])} will see this.`;

  return (
    <Field label={label} hint={scopeId === null ? undefined : hint} error={error}>
      <ChoiceChips label={label} options={options} value={scopeId ?? ''} onChange={onChange} />
    </Field>
  );
}
