import { z } from 'zod';

const MAX_NAME_LENGTH = 40;

/** Allows an empty name. The length is in code points, as the server counts it. */
export const optionalNameSchema = z
  .string()
  .transform((text) =>
    text
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .normalize('NFC')
      .trim(),
  )
  .refine(
    (name) => [...name].length <= MAX_NAME_LENGTH,
    `A name can be up to ${MAX_NAME_LENGTH} characters.`,
  );

export const nameSchema = optionalNameSchema.refine(
  (name) => name !== '',
  'Enter the name that your circles will see.',
);

/** Returns "Dana" for dana.lee84@example.com. */
export function suggestName(email: string): string {
  const localPart = email.slice(0, email.lastIndexOf('@'));
  const [initial = '', ...rest] = /\p{L}+/u.exec(localPart)?.[0] ?? localPart;
  return [...initial.toUpperCase(), ...rest].slice(0, MAX_NAME_LENGTH).join('');
}
