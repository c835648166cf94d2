import type { ReactElement } from 'react';

import { SharingField } from '@/features/people/SharingField';
import { useSession } from '@/lib/session/SessionContext';

import { moveAudience, type Audience } from './audience';
import { PeopleField } from './PeopleField';

interface AudienceFieldsProps {
  peopleLabel: string;
  peopleHint?: string;
  canChangeScope?: boolean;
  value: Audience;
  onChange(audience: Audience): void;
}

export function AudienceFields({
  peopleLabel,
  peopleHint,
  canChangeScope = true,
  value,
  onChange,
}: AudienceFieldsProps): ReactElement {
  const { sync, userId } = useSession();
  return (
    <>
      <PeopleField
        label={peopleLabel}
        hint={peopleHint}
        scopeId={value.scopeId}
        personIds={value.personIds}
        onChange={(personIds) => onChange({ ...value, personIds })}
      />
      {canChangeScope && (
        <SharingField
          scopeId={value.scopeId}
          onChange={(scopeId) =>
            onChange(moveAudience(value.personIds, scopeId, userId, sync.getRows('circleMember')))
          }
        />
      )}
    </>
  );
}
