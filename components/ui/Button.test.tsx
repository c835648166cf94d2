import { fireEvent, screen } from '@testing-library/react-native';

import { NetworkError } from '@/lib/api/errors';
import { renderSignedIn } from '@/test-support/renderSignedIn';

import { Button } from './Button';

test('a second press is ignored while the first is pending', async () => {
  const onPress = jest.fn(() => new Promise(() => undefined));
  await renderSignedIn(<Button label="Save" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a failed press is explained in a toast', async () => {
  await renderSignedIn(<Button label="Save" onPress={() => Promise.reject(new NetworkError())} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
});
