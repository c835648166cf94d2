import { nameSchema, suggestName } from './displayName';

it('collapses whitespace and composes accents', () => {
  expect(nameSchema.parse('  Zoe\u0308 \t Lee\n')).toBe('Zoë Lee');
});

it('counts an emoji as one character', () => {
  expect(nameSchema.safeParse('🏠'.repeat(40)).success).toBe(true);
});

it.each(['', ' \u0000 ', 'x'.repeat(41)])('refuses %p', (name) => {
  expect(nameSchema.safeParse(name).success).toBe(false);
});

it.each([
  ['dana.lee84@example.com', 'Dana'],
  ['élodie@example.com', 'Élodie'],
  ['12345@example.com', '12345'],
  [`${'a'.repeat(60)}@example.com`, `A${'a'.repeat(39)}`],
])('suggests a name for %s', (email, expectedName) => {
  expect(suggestName(email)).toBe(expectedName);
});
