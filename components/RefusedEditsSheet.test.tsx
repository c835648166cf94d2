import { act, fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '@/lib/api/errors';
import { buildCommand } from '@/lib/sync/edits';
import { advanceTime } from '@/test-support/renderRouter';
import { renderSignedIn } from '@/test-support/renderSignedIn';

import { RefusedEditsSheet } from './RefusedEditsSheet';

const REFUSAL = new ApiError(409, {
  code: 'circle_limit',
  detail: 'The user owns the maximum number of circles.',
  message: 'You’ve reached the limit of circles.',
});

async function renderRefusedEdit() {
  const phone = await renderSignedIn(<RefusedEditsSheet />);
  const { api, sync } = phone.session;
  jest.spyOn(api, 'send').mockRejectedValueOnce(REFUSAL);
  await act(async () => {
    await sync.enqueue(
      buildCommand('post', '/circles', {
        body: { id: 'circle', memberId: 'member', name: 'Swim team', isHousehold: false },
      }),
    );
    await sync.synchronize();
  });
  await advanceTime();
  return phone;
}

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

test('the sheet gives the reason for a refusal', async () => {
  await renderRefusedEdit();

  expect(screen.getByText(REFUSAL.body.message)).toBeOnTheScreen();
});

test('the typed text can be copied', async () => {
  const { services } = await renderRefusedEdit();

  await pressButton('Copy');

  expect(services.share.store.getState().clipboardText).toBe('Swim team');
});

test('OK discards the refused edits', async () => {
  const { session } = await renderRefusedEdit();

  await pressButton('OK');

  expect(session.sync.status.getState().refusedEntries).toEqual([]);
});
