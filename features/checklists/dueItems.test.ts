import { NOW, USER_ID } from '@/test-support/factories';

import type { ChecklistItem } from './checklist';
import { listOverdueItems } from './dueItems';
import { buildChecklist, buildItem, CHECKLIST_ID } from './testSupport/factories';

const YESTERDAY = '2027-03-08T14:00:00Z';
const TOMORROW = '2027-03-10T14:00:00Z';

function isOverdue(overrides: Partial<ChecklistItem>, ownerId = USER_ID): boolean {
  const checklists = new Map([[CHECKLIST_ID, buildChecklist({ ownerId })]]);
  const context = { userId: USER_ID, checklists, members: [] };
  return listOverdueItems([buildItem(overrides)], context, NOW).length === 1;
}

describe('listOverdueItems', () => {
  it.each([
    ['past its due date', { dueAt: YESTERDAY }],
    ['whose snooze has ended', { dueAt: YESTERDAY, snoozedUntil: '2027-03-09T12:00:00Z' }],
  ])('includes an item %s', (_, overrides) => expect(isOverdue(overrides)).toBe(true));

  it.each([
    ['without a due date', {}],
    ['that is due later', { dueAt: TOMORROW }],
    ['that is ticked', { dueAt: YESTERDAY, done: true }],
    ['that is snoozed', { dueAt: YESTERDAY, snoozedUntil: TOMORROW }],
    ['whose checklist is gone', { dueAt: YESTERDAY, checklistId: 'deleted' }],
  ])('excludes an item %s', (_, overrides) => expect(isOverdue(overrides)).toBe(false));

  it('excludes an unassigned item of another member’s checklist', () => {
    expect(isOverdue({ dueAt: YESTERDAY }, 'sam')).toBe(false);
  });
});
