import { z } from 'zod';

const MAX_NAME_LENGTH = 40;

/** A circle's or a person's name. Like the server, it measures code points after normalizing. */
export const nameSchema = z
  .string()
  .overwrite((name) => name.replace(/\s+/g, ' ').normalize())
  .trim()
  .min(1, 'Enter a name.')
  .refine(
    (name) => [...name].length <= MAX_NAME_LENGTH,
    `A name can be up to ${MAX_NAME_LENGTH} characters.`,
  );
