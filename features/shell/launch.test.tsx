import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createOfflineSession } from '@/test-support/createOfflineSession';
import { emitAppState } from '@/test-support/deviceEvents';
import { buildProfile, NOW } from '@/test-support/factories';
import { renderApp } from '@/test-support/renderApp';
import { advanceTime } from '@/test-support/renderRouter';

import { HOUSEHOLD_ROWS } from './testSupport/householdRows';

jest.mock('@/features/plans/PlansScreen', () => ({
  PlansScreen() {
    throw new Error('PlansScreen failed to render.');
  },
}));

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

describe('a link that starts the app', () => {
  it('has Today behind its screen', async () => {
    const { services } = await createOfflineSession(HOUSEHOLD_ROWS);
    await renderApp(services, '/tasks/task');

    await pressButton('Back');

    expect(screen).toHavePathname('/');
  });

  it('opens the welcome screen while signed out', async () => {
    const { services, runtime } = await createOfflineSession();
    await runtime.sessions.signOut();

    await renderApp(services, '/tasks/task');

    expect(screen.getByRole('button', { name: 'Continue with email' })).toBeOnTheScreen();
  });

  it('keeps an invite until its user has signed in', async () => {
    const { services, session } = await createOfflineSession();
    const credentials = { token: session.token, userId: session.userId };
    // Signing out would also erase the cached profile, which this offline phone cannot fetch again.
    await services.secureStore.removeItem('credentials');
    const { sessions } = await renderApp(services, '/join#ACDE3467');

    await act(() => sessions.signIn(credentials));

    expect(await screen.findByRole('heading', { name: 'Your invite' })).toBeOnTheScreen();
  });

  it('offers an invite to a signed-in user', async () => {
    const { services } = await createOfflineSession();

    await renderApp(services, '/join#ACDE3467');

    expect(await screen.findByRole('heading', { name: 'Your invite' })).toBeOnTheScreen();
  });

  it('opens Today for a sign-in link while signed in', async () => {
    const { services } = await createOfflineSession();

    await renderApp(services, '/sign-in#token');

    expect(screen).toHavePathname('/');
  });

  it.each(['/', '/family', '/join#ACDE3467'])(
    'opens onboarding for %s until it is done',
    async (path) => {
      const { services } = await createOfflineSession({
        user: [buildProfile({ isOnboarded: false })],
      });

      await renderApp(services, path);
      await advanceTime();

      expect(screen.getByText(/^1 of \d$/)).toBeOnTheScreen();
    },
  );

  it('asks for a connection while the first sync is pending', async () => {
    const { services } = await createOfflineSession({ user: [] });

    await renderApp(services, '/tasks/task');

    expect(screen.getByText(/needs a connection once/)).toBeOnTheScreen();
  });
});

test('a notification that starts the app opens its target', async () => {
  const { services } = await createOfflineSession(HOUSEHOLD_ROWS);
  await services.push.register();
  await services.push.present({
    id: 'nudge',
    fireAt: NOW.toISOString(),
    title: 'Water the plants',
    body: 'Good moment for this?',
    category: 'done_or_snooze',
    data: { targetType: 'task', targetId: 'task' },
  });
  services.push.respond('nudge');

  await renderApp(services);
  await advanceTime();

  expect(screen).toHavePathname('/tasks/task');
});

test('a session that was unreadable at launch opens at the next foreground', async () => {
  const { services } = await createOfflineSession();
  jest.spyOn(services.secureStore, 'getItem').mockRejectedValueOnce(new Error('Locked.'));
  await renderApp(services);
  expect(screen.getByText(/couldn’t open what’s saved/)).toBeOnTheScreen();

  emitAppState('active');
  await advanceTime();

  expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});

test('Today shows the new date after midnight', async () => {
  const { services } = await createOfflineSession(HOUSEHOLD_ROWS);
  await renderApp(services);

  act(() => services.clock.setNow(new Date('2027-03-10T00:05:00-05:00')));
  await advanceTime();

  expect(screen.getByText('Wednesday, March 10')).toBeOnTheScreen();
});

describe('the error boundary', () => {
  let consoleError: jest.SpyInstance;
  // React logs every error that a boundary catches.
  beforeEach(() => (consoleError = jest.spyOn(console, 'error').mockImplementation()));
  afterEach(() => consoleError.mockRestore());

  it.each(['/', '/plans'])('leads back to Today after a launch at %s', async (initialUrl) => {
    const { services } = await createOfflineSession();
    await renderApp(services, initialUrl);
    if (initialUrl === '/') act(() => router.push('/plans'));
    await advanceTime();

    await pressButton('Try again');

    expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  });
});
