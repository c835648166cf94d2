import { randomUUID } from 'node:crypto';

import {
  addGuests,
  chooseMenuAction,
  createPrivateEvent,
  getLeg,
  getLegButton,
  getLegCard,
  getLegPath,
  readShareState,
} from './support/carpools';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

test.use({ javaScriptEnabled: false });

const PHONE_OPTIONS = { javaScriptEnabled: true };

async function sendGuestLink(organizer: Phone): Promise<string> {
  await getLegButton(organizer, 'There', 'Send link to Rosa').click();
  await expect.poll(async () => (await readShareState(organizer)).sharedTexts).toHaveLength(1);
  return (await readShareState(organizer)).sharedTexts[0]!.split(' ').at(-1)!;
}

test('a guest claims a leg without an account, and the organizer’s open screen updates', async ({
  world,
  page,
}) => {
  const dana = await world.getAccount('Dana');
  const organizer = await world.openPhone('Dana', await getLegPath(dana), PHONE_OPTIONS);
  await chooseMenuAction(organizer, 'Edit every date');
  await organizer.getButton('Add a guest driver').click();
  await organizer.getField('Their name').fill('Rosa');
  await organizer.getButton('Add person').click();
  await organizer.getButton('Save').click();

  await page.goto(await sendGuestLink(organizer));
  await page.getByRole('button', { name: 'I’ll drive' }).first().click();

  await expect(page.getByText('You’re driving')).toBeVisible();
  await expect(getLegCard(organizer, 'There')).toContainText('Rosa is driving');
});

test('a revoked link shows nothing', async ({ world, page }) => {
  const dana = await world.getAccount('Dana');
  await addGuests(dana, 'Rosa');
  const organizer = await world.openPhone('Dana', await getLegPath(dana), PHONE_OPTIONS);
  await page.goto(await sendGuestLink(organizer));
  await expect(page.getByRole('heading', { name: 'Soccer practice' })).toBeVisible();

  await organizer.getButton('Rosa’s link').click();
  await organizer.getButton('Turn off link').click();
  await organizer.getButton('Turn it off').click();
  await expect(organizer.getText('The link is turned off.')).toBeVisible();
  await page.reload();

  await expect(page.getByRole('heading')).toHaveText('This link no longer works');
  expect(await page.content()).not.toMatch(/Soccer|Maya|Rosa|Oak Hill/);
});

test('markup in a title stays text on the page, in the email and in the feed', async ({
  world,
  page,
  request,
}) => {
  const title = '<b>Gala</b>; a, b';
  const dana = await world.getAccount('Dana');
  await addGuests(dana, 'Rosa');
  const { scopeId, riderIds, candidateIds } = await getLeg(dana);
  const departAt = '2027-03-09T14:40:00-05:00';
  const leg = { id: randomUUID(), direction: 'to', departAt, pickupText: '' } as const;
  const eventId = await createPrivateEvent(
    dana,
    title,
    '2027-03-09T15:00:00-05:00',
    '2027-03-09T16:00:00-05:00',
  );
  await dana.mutate('carpool', 'create', {
    scopeId,
    eventId,
    seriesId: null,
    riderIds,
    candidateIds,
    legs: [leg],
  });
  const organizer = await world.openPhone('Dana', `/legs/${leg.id}`, PHONE_OPTIONS);

  await page.goto(await sendGuestLink(organizer));
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(title);

  await page.getByLabel('Email address').fill('rosa@example.com');
  await page.getByRole('button', { name: 'Email me' }).click();
  await organizer.getButton(/^Nudge Rosa: /).click();
  await organizer.synchronize();
  await world.advanceClock({ minutes: 1 });
  await expect.poll(() => world.readEmails('rosa@example.com')).toHaveLength(1);
  await page.setContent((await world.readEmails('rosa@example.com'))[0]!.html);
  await expect(page.locator('body')).toContainText(title);

  await getLegButton(organizer, 'There', 'I’ll drive').click();
  await expect(getLegCard(organizer, 'There')).toContainText('You’re driving');
  const feed = await request.get((await dana.api.request('post', '/ride-feed', {})).url);
  expect(await feed.text()).toContain('<b>Gala</b>\\; a\\, b');
});
