import { act, fireEvent, screen } from '@testing-library/react-native';

import * as listRowModule from '@/components/ui/ListRow';
import * as progressBarModule from '@/components/ui/ProgressBar';
import * as rowGroupModule from '@/components/ui/RowGroup';
import * as screenFrameModule from '@/components/ui/ScreenFrame';
import * as screenTitleModule from '@/components/ui/ScreenTitle';
import { renderSignedIn } from '@/test-support/renderSignedIn';

import { buildChecklist, buildItem, CHECKLIST_ID } from '../testSupport/factories';
import { ChecklistScreen } from './ChecklistScreen';
import { REORDER_DELAY_MS } from './useItemOrder';

// Jest has no layout, so the list is told that it is 800 points high, with rows of 60.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

const rowRenders = jest.spyOn(listRowModule, 'ListRow');
const progressRenders = jest.spyOn(progressBarModule, 'ProgressBar');
const otherRenders = [
  jest.spyOn(rowGroupModule, 'RowGroupItem'),
  jest.spyOn(screenFrameModule, 'ScreenFrame'),
  jest.spyOn(screenTitleModule, 'ScreenTitle'),
];

function advanceTime(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderChecklist(itemCount: number) {
  const items = Array.from({ length: itemCount }, (_, position) =>
    buildItem({ id: `item-${position}`, text: `Item ${position}`, position }),
  );
  const { session } = await renderSignedIn(<ChecklistScreen checklistId={CHECKLIST_ID} />, {
    checklist: [buildChecklist()],
    checklistItem: items,
  });
  // The first failed sync shows the offline banner.
  await act(() => session.sync.synchronize());
  await advanceTime(REORDER_DELAY_MS);
  jest.clearAllMocks();
  return session;
}

async function tickItem(text: string): Promise<void> {
  fireEvent.press(screen.getByRole('checkbox', { name: text }));
  await advanceTime(REORDER_DELAY_MS / 2);
}

function listRenderedTitles(): string[] {
  return rowRenders.mock.calls.map(([props]) => props.title);
}

describe('a list of 500 items', () => {
  it('mounts only the rows near the viewport', async () => {
    await renderChecklist(500);

    expect(screen.getAllByRole('checkbox').length).toBeLessThan(40);
  });

  it('renders only the ticked row and the progress on a tick', async () => {
    await renderChecklist(500);

    await tickItem('Item 3');

    expect(screen.getByText('1 of 500')).toBeOnTheScreen();
    expect(listRenderedTitles()).toEqual(['Item 3']);
    expect(progressRenders).toHaveBeenCalledTimes(1);
    expect(otherRenders.map((spy) => spy.mock.calls.length)).toEqual([0, 0, 0]);
  });

  it('renders only the row that scrolls into range when the ticked row moves down', async () => {
    await renderChecklist(500);
    const mountedCount = screen.getAllByRole('checkbox').length;
    await tickItem('Item 3');
    rowRenders.mockClear();

    await advanceTime(REORDER_DELAY_MS);

    expect(screen.queryByText('Item 3')).toBeNull();
    expect(listRenderedTitles()).toEqual([`Item ${mountedCount}`]);
  });
});

it('adds the typed item on the return key, and empties the field', async () => {
  await renderChecklist(1);
  const field = screen.getByLabelText('Add an item');

  fireEvent.changeText(field, 'Towels');
  fireEvent(field, 'submitEditing');
  await advanceTime(100);

  expect(screen.getByRole('checkbox', { name: 'Towels' })).toBeOnTheScreen();
  expect(field).toHaveDisplayValue('');
});
