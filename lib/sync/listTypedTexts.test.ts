import { buildCommand, buildUpdate } from './edits';
import { listTypedTexts } from './listTypedTexts';

it('lists the free text of a mutation, without its ids and dates', () => {
  const values = { title: 'Bins out', assigneeId: 'sam', dueAt: '2027-03-10T12:00:00Z' };

  expect(listTypedTexts(buildUpdate('task', 'task', values))).toEqual(['Bins out']);
});

it('lists the free text of a command', () => {
  const body = { id: 'circle', memberId: 'member', name: 'Book club', isHousehold: false };

  expect(listTypedTexts(buildCommand('post', '/circles', { body }))).toEqual(['Book club']);
});
