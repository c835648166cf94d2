import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderSignedIn } from '@/test-support/renderSignedIn';

import { ConfirmSheet } from './ConfirmSheet';

async function confirmWith(onConfirm: () => Promise<void>) {
  const onClose = jest.fn();
  await renderSignedIn(
    <ConfirmSheet
      isOpen
      title="Delete Home?"
      message="Its lists go too."
      confirmLabel="Delete"
      onConfirm={onConfirm}
      onClose={onClose}
    />,
  );
  fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));
  return onClose;
}

test('the sheet closes once the action has succeeded', async () => {
  const onClose = await confirmWith(() => Promise.resolve());

  await waitFor(() => expect(onClose).toHaveBeenCalled());
});

test('the sheet stays open when the action fails', async () => {
  const onClose = await confirmWith(() => Promise.reject(new Error('Refused')));

  await screen.findByText('That didn’t work. Please try again.');
  expect(onClose).not.toHaveBeenCalled();
});
