import { NOW, USER_ID } from '@/test-support/factories';

import { previewInsert, previewPatch, previewRemove } from './edits';
import { applyPreviews, applySyncReply, EMPTY_REPLICA } from './replica';
import { buildItem, buildLargestEvents, buildReply } from './testSupport/factories';

const scopeIds = [USER_ID, 'circle'];
const privateItem = buildItem({ id: 'private' });
const sharedItem = buildItem({ id: 'shared', scopeId: 'circle' });
const rows = { checklistItem: [privateItem, sharedItem], event: buildLargestEvents(1) };
const replica = applySyncReply(EMPTY_REPLICA, buildReply({ scopeIds, rows }), NOW.getTime());

function applyReply(overrides: Parameters<typeof buildReply>[0]) {
  return applySyncReply(replica, buildReply({ scopeIds, ...overrides }), NOW.getTime());
}

function listItems({ tables } = replica) {
  return [...tables.checklistItem!.values()];
}

describe('applySyncReply', () => {
  it('deletes a removed row', () => {
    const removals = [{ entity: 'checklistItem', id: 'shared' }];

    expect(listItems(applyReply({ removals }))).toEqual([privateItem]);
  });

  it('keeps a row that was removed from one scope and added to another', () => {
    const movedItem = { ...sharedItem, scopeId: USER_ID };
    const removals = [{ entity: 'checklistItem', id: 'shared' }];

    const result = applyReply({ removals, rows: { checklistItem: [movedItem] } });

    expect(listItems(result)).toEqual([privateItem, movedItem]);
  });

  it('drops the rows of a scope that is missing from the reply', () => {
    expect(listItems(applyReply({ scopeIds: [USER_ID] }))).toEqual([privateItem]);
  });

  it('replaces the rows of a snapshot scope only', () => {
    const newItem = buildItem({ id: 'new', scopeId: 'circle' });

    const result = applyReply({ snapshotScopeIds: ['circle'], rows: { checklistItem: [newItem] } });

    expect(listItems(result)).toEqual([privateItem, newItem]);
  });

  it('keeps the identity of a table that did not change', () => {
    const result = applyReply({ rows: { checklistItem: [buildItem()] } });

    expect(result.tables.event).toBe(replica.tables.event);
  });

  it('leaves the previous replica unchanged', () => {
    applyReply({ scopeIds: [] });

    expect(listItems()).toEqual([privateItem, sharedItem]);
  });

  it('measures the clock offset as the server time minus the phone time', () => {
    expect(applySyncReply(replica, buildReply(), NOW.getTime() - 5000).clockOffset).toBe(5000);
  });
});

describe('applyPreviews', () => {
  const table = replica.tables.checklistItem!;
  const tick = previewPatch('checklistItem', 'shared', { done: true });

  it('applies previews in order', () => {
    const previews = [
      previewInsert('checklistItem', buildItem()),
      previewPatch('checklistItem', 'item', { text: 'Hats' }),
    ];

    expect(applyPreviews(table, previews).get('item')).toEqual(buildItem({ text: 'Hats' }));
  });

  it('prefers the synced row to the preview of its insert', () => {
    const preview = previewInsert('checklistItem', { ...sharedItem, text: 'Predicted' });

    expect(applyPreviews(table, [preview]).get('shared')).toEqual(sharedItem);
  });

  it('does not restore a removed row with a patch', () => {
    const view = applyPreviews(table, [previewRemove('checklistItem', 'shared'), tick]);

    expect(view.has('shared')).toBe(false);
  });

  it('keeps the identity of a previewed row that equals the previous view', () => {
    const previousView = applyPreviews(table, [tick]);

    expect(applyPreviews(table, [tick], previousView).get('shared')).toBe(
      previousView.get('shared'),
    );
  });
});
