import { preserveLinkFragment } from './preserveLinkFragment';

test.each([
  ['porchlight://join#ACDE3467', '/join#ACDE3467'],
  ['porchlight:///join#ACDE3467', '/join#ACDE3467'],
  ['porchlight://sign-in#0a1b', '/sign-in#0a1b'],
])('%s becomes the path %s', (url, expected) => {
  expect(preserveLinkFragment(url)).toBe(expected);
});

test.each(['porchlight:///', 'porchlight://oauth?code=1', 'https://example.com/join#ACDE3467'])(
  '%s is unchanged',
  (url) => {
    expect(preserveLinkFragment(url)).toBe(url);
  },
);
