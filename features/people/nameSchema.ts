import { z } from 'zod';

export const MAX_NAME_LENGTH = 40;

/** Allows an empty name. Like the server, it measures code points after normalizing. */
export const optionalNameSchema = z
  .string()
  .overwrite((name) => name.replace(/[\s\p{Cc}]+/gu, ' ').normalize())
  .trim()
  .refine(
    (name) => [...name].length <= MAX_NAME_LENGTH,
    `A name can be up to ${MAX_NAME_LENGTH} characters.`,
  );

/** A circle's or a person's name. */
export const nameSchema = optionalNameSchema.min(1, 'Enter a name.');
