import { suggestName } from './displayName';

it.each([
  ['dana.lee84@example.com', 'Dana'],
  ['élodie@example.com', 'Élodie'],
  ['12345@example.com', '12345'],
  [`${'a'.repeat(60)}@example.com`, `A${'a'.repeat(39)}`],
])('suggests a name for %s', (email, expectedName) => {
  expect(suggestName(email)).toBe(expectedName);
});
