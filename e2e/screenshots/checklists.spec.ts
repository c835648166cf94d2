import { expect, test } from '../support/fixtures';
import { openLakeWeekend } from '../support/openLakeWeekend';
import { captureScreen } from './captureScreen';
import { closeSheet } from './closeSheet';

test('a shared list and its sheets', async ({ world }) => {
  const phone = await openLakeWeekend(world, 'Dana');
  await captureScreen(phone.page, 'list');

  await phone.getButton('Assign Download maps: Sam').click();
  await captureScreen(phone.page, 'list-assignee');
  await phone.getControl('radio', /^Sam/).click();

  await phone.getButton(/^Edit Book the dog sitter/).click();
  await captureScreen(phone.page, 'list-item');
  await phone.getButton('Save').click();

  await phone.getButton('List options').click();
  await captureScreen(phone.page, 'list-menu');
  await phone.getButton(/^Sharing/).click();
  await phone.getControl('radio', 'Soccer families').click();
  await captureScreen(phone.page, 'list-sharing');
  await closeSheet(phone);
  await phone.getButton('List options').click();
  await phone.getButton(/^Use again/).click();
  await captureScreen(phone.page, 'list-copy');

  await phone.launch('/organize?pane=lists');
  await captureScreen(phone.page, 'lists');
});

test('a first list, from empty to all done', async ({ world }) => {
  const phone = await world.openPhone('Kim', '/organize?pane=lists');
  await captureScreen(phone.page, 'lists-empty');

  await phone.getButton(/Blank list/).click();
  await captureScreen(phone.page, 'list-name');
  await phone.getField('List name').fill('Everything for the school’s spring fundraiser');
  await phone.getButton('Create list').click();
  await captureScreen(phone.page, 'list-empty');

  await phone.getField('Add an item').fill('Raffle tickets\nCash box');
  await phone.getControl('checkbox', 'Raffle tickets').click();
  await phone.getControl('checkbox', 'Cash box').click();
  await expect(phone.getText('Nothing left to remember here.')).toBeVisible();
  await captureScreen(phone.page, 'list-all-done');
});

test('drafting a list', async ({ world }) => {
  const phone = await world.openPhone('Dana', '/lists/new');
  await captureScreen(phone.page, 'list-new-events');

  await phone.getButton(/^Maya's birthday party/).click();
  await captureScreen(phone.page, 'list-new-note');

  await phone.getButton('Draft my list').click();
  await expect(phone.getText('Here’s a first pass')).toBeVisible();
  await captureScreen(phone.page, 'list-new-draft');

  await phone.getButton('Edit Order the cake').click();
  await captureScreen(phone.page, 'list-new-item');
  await phone.getButton('Save').click();

  await phone.getButton('Next: share and assign').click();
  await phone.getControl('radio', 'Home').click();
  await captureScreen(phone.page, 'list-new-share');
});

test('other occasions, and no assists left', async ({ world }) => {
  const phone = await world.openPhone('Noor', '/lists/new');
  await phone.getControl('radio', 'Holiday').click();
  await expect(phone.getText('Easter Sunday')).toBeVisible();
  await captureScreen(phone.page, 'list-new-holidays');

  await phone.getControl('radio', 'Other').click();
  await captureScreen(phone.page, 'list-new-no-assists');
  await phone.getButton('Get unlimited assists').click();
  await captureScreen(phone.page, 'list-new-upgrade');
});

test('a long list, offline', async ({ world }) => {
  const phone = await openLakeWeekend(world, 'Dana');
  await phone.setConnected(false);
  const lines = Array.from(
    { length: 200 },
    (_, index) => `Label box ${index + 1} with its room, its contents and who is carrying it`,
  );
  await phone.getField('Add an item').fill([...lines, 'Too long '.repeat(20)].join('\n'));
  await captureScreen(phone.page, 'list-long-offline');
});

test('drafting offline', async ({ world }) => {
  const phone = await world.openPhone('Kim', '/lists/new');
  await phone.setConnected(false);
  await phone.getField('What’s it for?').fill('Mom’s hospital stay');
  await phone.getButton('Draft my list').click();
  await expect(phone.getText(/^Drafting needs a connection/)).toBeVisible();
  await captureScreen(phone.page, 'list-new-offline');

  await phone.getControl('radio', 'Holiday').click();
  await expect(phone.getText('Holidays didn’t load')).toBeVisible();
  await captureScreen(phone.page, 'list-new-holidays-error');
  await phone.getControl('radio', 'Event').click();
  await captureScreen(phone.page, 'list-new-no-events');
});
