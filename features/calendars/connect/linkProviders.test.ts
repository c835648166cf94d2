import { findWebPageProvider } from './linkProviders';

it.each([
  ['https://calendar.google.com/calendar/u/0/r/month', 'Google'],
  ['https://calendar.google.com/calendar/embed?src=dana%40example.org', 'Google'],
  ['https://www.icloud.com/calendar/', 'iCloud'],
  ['https://outlook.office365.com/owa/calendar/a/b/calendar.html', 'Outlook'],
  ['https://outlook.live.com/calendar/0/view/month', 'Outlook'],
])('recognizes %s as a web page of %s', (url, expectedName) => {
  expect(findWebPageProvider(url)?.name).toBe(expectedName);
});

it.each([
  'https://calendar.google.com/calendar/ical/dana%40example.org/private-1/basic.ics',
  'https://p42-caldav.icloud.com/published/2/token',
  'https://outlook.office365.com/owa/calendar/a/b/calendar.ics',
  'https://school.example.org/calendar',
])('does not take %s for a web page', (url) => {
  expect(findWebPageProvider(url)).toBeUndefined();
});
