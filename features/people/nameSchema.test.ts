import { nameSchema } from './nameSchema';

it('collapses whitespace and composes accents', () => {
  expect(nameSchema.parse('  Zoe\u0308 \t Lee\n')).toBe('Zoë Lee');
});

it('counts an emoji as one character', () => {
  expect(nameSchema.safeParse('🏠'.repeat(40)).success).toBe(true);
});

it.each(['', ' \u0000 ', 'x'.repeat(41)])('refuses %p', (name) => {
  expect(nameSchema.safeParse(name).success).toBe(false);
});
