import { act, fireEvent, screen } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import type { ComponentProps } from 'react';

import { describeOnAndroid, pressHardwareBack } from '@/test-support/deviceEvents';
import { advanceTime, renderRouter } from '@/test-support/renderRouter';

import { DiscardGuard } from './DiscardGuard';
import { SheetProvider } from './SheetProvider';

async function openForm(props: ComponentProps<typeof DiscardGuard>) {
  await renderRouter({
    _layout: () => (
      <SheetProvider>
        <Stack screenOptions={{ headerShown: false }} />
      </SheetProvider>
    ),
    index: () => null,
    form: () => <DiscardGuard {...props} />,
  });
  act(() => router.push('/form'));
}

async function goBack() {
  act(() => router.back());
  await advanceTime();
}

test('an untouched form closes at once', async () => {
  await openForm({ isDirty: false });

  await goBack();

  expect(screen).toHavePathname('/');
});

test('a saved form closes at once', async () => {
  await openForm({ isDirty: true, hasSaved: () => true });

  await goBack();

  expect(screen).toHavePathname('/');
});

test.each([
  ['Leave', '/'],
  ['Keep editing', '/form'],
])('choosing %s on an unsaved form ends at %s', async (name, pathname) => {
  await openForm({ isDirty: true });
  await goBack();

  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();

  expect(screen).toHavePathname(pathname);
});

describeOnAndroid('the back button', () => {
  it('asks before leaving an unsaved form', async () => {
    await openForm({ isDirty: true });

    pressHardwareBack();
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'Leave without saving?' })).toBeOnTheScreen();
  });
});
