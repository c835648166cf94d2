import { expect, test } from '../support/fixtures';

test('an event of a connected device calendar appears on Today in the source color', async ({
  world,
}) => {
  const phone = await world.openPhone('Kim');
  await phone.page.evaluate(() => {
    const occurrence = {
      seriesKey: '1',
      originalStart: null,
      title: 'Parent evening',
      location: null,
      start: '2027-03-10T23:00:00.000Z',
      end: '2027-03-11T00:00:00.000Z',
      allDay: false,
    };
    window.porchlightDev.services.deviceCalendar.store.setState({
      permission: 'granted',
      calendars: [{ id: '7', title: 'Personal', accountName: 'iCloud', occurrences: [occurrence] }],
    });
  });

  await phone.getButton(/^Add your first calendar/).click();
  await phone.getButton(/^From this phone/).click();
  await phone.getControl('checkbox', /^Personal/).click();
  await phone.getButton('Add 1 calendar').click();
  await expect(phone.getText('On this phone · synced just now')).toBeVisible();
  await phone.getButton('Back').click();

  const row = phone.getButton(/^6:00 PM Parent evening Personal/);
  await expect(row).toBeVisible();
  const [source] = await (await world.getAccount('Kim')).listRows('calendarSource');
  expect(source?.color).toBe('#5B8DB8');
  await expect(row.getByTestId('source-color')).toHaveCSS('background-color', 'rgb(91, 141, 184)');
});
