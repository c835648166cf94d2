import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Chip, Field } from '@/components/ui';
import { useProfile } from '@/lib/sync/hooks';

import { formatPeople } from './circles';
import { NewCircleSheet } from './NewCircleSheet';
import { useCircles } from './useCircles';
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
  const circles = useCircles();
  const readers = useScopePeople(scopeId ?? userId).filter((person) => person.hasAccount);
  const [isCreatingCircle, setIsCreatingCircle] = useState(false);

  const scopes = canBePrivate ? [{ id: userId, name: 'Just me' }, ...circles] : circles;
  const hint =
    scopeId === userId || readers.length <= 1
      ? 'Only you will see this.'
      : `${formatPeople(readers)} will see this.`;

  return (
    <Field label={label} hint={scopeId === null ? undefined : hint} error={error}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {scopes.map(({ id, name }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            isSelected={id === scopeId}
            onPress={() => onChange(id)}
            className="max-w-full"
          />
        ))}
        {(circles.length === 0 || !canBePrivate) && (
          <Button
            variant="ghost"
            icon="add"
            label="New circle"
            onPress={() => setIsCreatingCircle(true)}
          />
        )}
      </View>
      <NewCircleSheet
        isOpen={isCreatingCircle}
        onClose={() => setIsCreatingCircle(false)}
        onCreated={onChange}
      />
    </Field>
  );
}
