import { fireEvent, screen } from '@testing-library/react-native';

import { USER_ID } from '@/test-support/factories';
import { renderSignedIn } from '@/test-support/renderSignedIn';

import { LegCard } from './LegCard';
import { buildRide } from '../testSupport/buildRide';
import { useRides } from '../useRides';

function StoredLegCards() {
  return useRides().map((ride) => <LegCard key={ride.leg.id} ride={ride} />);
}

async function claimOffline() {
  const { carpool, leg } = buildRide(30, {}, { candidateIds: [USER_ID] });
  const { session } = await renderSignedIn(<StoredLegCards />, { carpool: [carpool], leg: [leg] });
  fireEvent.press(await screen.findByRole('button', { name: /^I’ll drive: / }));
  await screen.findByText('Pending');
  return { leg, session };
}

test('an offline claim is queued with the departure that the user saw', async () => {
  const { leg, session } = await claimOffline();

  expect(session.sync.status.getState().pendingEntries).toMatchObject([
    { request: { url: `/legs/${leg.id}`, body: { action: 'claim', departAt: leg.departAt } } },
  ]);
});

test('a pending claim can be taken back', async () => {
  await claimOffline();

  fireEvent.press(screen.getByRole('button', { name: /^Take it back: / }));

  expect(await screen.findByText('Driver needed')).toBeOnTheScreen();
});
