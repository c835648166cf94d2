import { addPreviews, buildCommand, buildCreate, previewInsert, type Edit } from '@/lib/sync/edits';
import { generateId } from '@/utils/generateId';

import type { Circle } from './circles';
import type { Person } from './people';

export function buildCircleCreation(
  { id, name, isHousehold }: Pick<Circle, 'id' | 'name' | 'isHousehold'>,
  owner: Person,
  now: Date,
): Edit {
  const memberId = generateId();
  const createdAt = now.toISOString();
  const command = buildCommand('post', '/circles', { body: { id, memberId, name, isHousehold } });
  return addPreviews(command, [
    previewInsert('circle', { id, scopeId: id, name, isHousehold, ownerId: owner.id, createdAt }),
    previewInsert('circleMember', {
      id: memberId,
      scopeId: id,
      personId: owner.id,
      userId: owner.id,
      guardianId: null,
      name: owner.name,
      kind: 'account',
      role: 'owner',
      color: owner.color,
      createdAt,
    }),
  ]);
}

export function buildTrackedPersonCreation(
  circleId: string,
  { id: personId, name, color }: Pick<Person, 'id' | 'name' | 'color'>,
  guardianId: string,
  now: Date,
): Edit {
  return buildCreate(
    'circleMember',
    generateId(),
    { scopeId: circleId, personId, name, color },
    { userId: null, guardianId, kind: 'tracked', role: 'member', createdAt: now.toISOString() },
  );
}
