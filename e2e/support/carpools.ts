import { randomUUID } from 'node:crypto';

import type { Locator } from '@playwright/test';

import type { Row } from '@/lib/sync/entities';

import type { ApiAccount } from './ApiAccount';
import type { Phone } from './Phone';

/** The sample series' legs in order of departure. The first is open, and Priya drives the second. */
export async function listLegs(account: ApiAccount): Promise<Row<'leg'>[]> {
  const carpools = await account.listRows('carpool');
  const carpoolIds = carpools.filter(({ kind }) => kind === 'carpool').map(({ id }) => id);
  return (await account.listRows('leg'))
    .filter(({ carpoolId }) => carpoolIds.includes(carpoolId))
    .sort((first, second) => Date.parse(first.departAt) - Date.parse(second.departAt));
}

export async function getLeg(account: ApiAccount, index = 0): Promise<Row<'leg'>> {
  return (await listLegs(account))[index]!;
}

export async function getLegPath(account: ApiAccount, index = 0): Promise<string> {
  return `/legs/${(await getLeg(account, index)).id}`;
}

export function getLegCard(phone: Phone, label: 'There' | 'Home'): Locator {
  return phone.getControl('group', label);
}

export function getLegButton(phone: Phone, label: 'There' | 'Home', name: string): Locator {
  return getLegCard(phone, label).getByRole('button', { name: `${name}: ` });
}

export async function chooseMenuAction(phone: Phone, name: string | RegExp): Promise<void> {
  await phone.getButton('More').click();
  await phone.getButton(name).click();
}

/** Adds tracked people to the sample series as candidates. */
export async function addGuests(organizer: ApiAccount, ...names: string[]): Promise<void> {
  const series = (await organizer.listRows('carpoolSeries'))[0]!;
  const candidateIds = [...series.candidateIds];
  for (const name of names) {
    const personId = randomUUID();
    const { scopeId } = series;
    await organizer.mutate('circleMember', 'create', { scopeId, personId, name, color: 'yellow' });
    candidateIds.push(personId);
  }
  await organizer.mutate('carpoolSeries', 'update', { candidateIds }, series.id);
}

/** Deletes the sample series, and returns the id of its first event. */
export async function deleteSampleSeries(organizer: ApiAccount): Promise<string> {
  const { carpoolId } = await getLeg(organizer);
  const carpool = (await organizer.listRows('carpool')).find(({ id }) => id === carpoolId)!;
  await organizer.mutate('carpoolSeries', 'delete', {}, carpool.seriesId!);
  return carpool.eventId!;
}

/** Creates an event for `owner` alone, in a new private manual calendar. */
export async function createPrivateEvent(
  owner: ApiAccount,
  title: string,
  startAt: string,
  endAt: string,
): Promise<string> {
  const sourceId = await owner.mutate('calendarSource', 'create', {
    scopeId: owner.userId,
    type: 'manual',
    label: 'Personal',
    color: '#5B8DB8',
    icon: 'calendar',
    personIds: [owner.userId],
  });
  const values = { sourceId, title, seriesKey: title, allDay: false, startAt, endAt };
  return owner.mutate('event', 'create', values);
}

export function readShareState(phone: Phone) {
  return phone.page.evaluate(() => window.porchlightDev.services.share.store.getState());
}
