import { test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

const SCREEN_PATHS = {
  today: '/',
  tasks: '/organize',
  lists: '/organize?pane=lists',
  carpools: '/organize?pane=carpools',
  family: '/family',
  month: '/calendar',
  calendars: '/calendars',
  'new-task': '/tasks/new',
  settings: '/settings',
  plans: '/plans',
};

test('the main screens with text at 200%', async ({ world }) => {
  test.slow();
  const phone = await world.openPhone('Dana');
  await phone.page.evaluate(() => localStorage.setItem('porchlight-dev.fontScale', '2'));

  for (const [name, path] of Object.entries(SCREEN_PATHS)) {
    await phone.launch(path);
    await captureScreen(phone.page, `large-text-${name}`, 1600);
  }
});

test('Care and the add sheet with text at 200%', async ({ world }) => {
  const phone = await world.openPhone('Alex');
  await phone.page.evaluate(() => localStorage.setItem('porchlight-dev.fontScale', '2'));
  await phone.launch('/care');
  await captureScreen(phone.page, 'large-text-care', 1600);

  await phone.getButton('Add something').click();
  await captureScreen(phone.page, 'large-text-add-sheet');
});
