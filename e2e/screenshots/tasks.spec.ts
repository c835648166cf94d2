import { expect, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';
import { addLongTasks } from './longContent';

test('the task list, a task and its sheets', async ({ world }) => {
  const phone = await world.openPhone('Dana', '/organize');
  const { page } = phone;
  await phone.grantNotifications();
  await phone.getControl('checkbox', 'Sign trip form').click();
  await expect(phone.getButton('Undo')).toBeVisible();
  await captureScreen(page, 'tasks');
  await phone.getButton('Snooze: Water the plants').click();
  await captureScreen(page, 'tasks-snooze');
  await phone.getButton('Pick a time').click();
  await captureScreen(page, 'tasks-snooze-custom');

  await phone.launch('/organize');
  await captureScreen(page, 'tasks-whole', 1400);
  await phone.getButton(/^Evening walk/).click();
  await captureScreen(page, 'task-fitness-off');
  await phone.getControl('switch', 'Use my step count').click();
  await captureScreen(page, 'task-fitness');
  await phone.getButton('Back').click();
  await phone.getButton(/^Bins out/).click();
  await captureScreen(page, 'task');
  await phone.getButton('Edit task').click();
  await captureScreen(page, 'task-edit', 1250);
});

test('quick add', async ({ world }) => {
  const phone = await world.openPhone('Dana');
  await phone.getButton('Add something').click();
  await captureScreen(phone.page, 'quick-add-empty');
  await phone.getField('New task').fill('Bins out every Thursday 7pm Sam');
  await captureScreen(phone.page, 'quick-add');
  await phone.getButton('More options').click();
  await expect(phone.getField('What needs doing')).toHaveValue('Bins out');
});

test('empty states, form errors and quiet hours', async ({ world }) => {
  const phone = await world.openPhone('Kim', '/organize');
  const { page } = phone;
  await captureScreen(page, 'tasks-empty');
  await phone.getButton('New task').click();
  await captureScreen(page, 'task-new');
  await phone.getControl('radio', 'Custom').click();
  await phone.getButton('Add task').click();
  await captureScreen(page, 'task-new-errors');

  await phone.launch('/quiet-hours');
  await captureScreen(page, 'quiet-hours');
});

test('200 tasks with long names, offline', async ({ world }) => {
  await addLongTasks(await world.getAccount('Kim'));
  await world.advanceClock({ hours: 3 });
  const phone = await world.openPhone('Kim');
  await captureScreen(phone.page, 'today-collapsed');
  await phone.getButton(/^Show them/).click();
  await captureScreen(phone.page, 'today-expanded');

  await phone.launch('/organize');
  await phone.setConnected(false);
  await captureScreen(phone.page, 'tasks-full');
  await phone.getButton(/coast, 1 /).click();
  await captureScreen(phone.page, 'task-long');
});

test('a done task', async ({ world }) => {
  const kim = await world.getAccount('Kim');
  await kim.mutate('task', 'create', { scopeId: kim.userId, title: 'Return the library books' });
  const phone = await world.openPhone('Kim', '/organize');
  await phone.grantNotifications();
  await phone.getControl('checkbox', 'Return the library books').click();
  await phone.getButton('Show done tasks').click();
  await captureScreen(phone.page, 'tasks-all-done');
  await phone.getButton(/^Return the library books/).click();
  await captureScreen(phone.page, 'task-done');
});
