import { MAX_NAME_LENGTH } from '@/features/people/nameSchema';

/** Returns "Dana" for dana.lee84@example.com. */
export function suggestName(email: string): string {
  const localPart = email.slice(0, email.lastIndexOf('@'));
  const [initial = '', ...rest] = /\p{L}+/u.exec(localPart)?.[0] ?? localPart;
  return [...initial.toUpperCase(), ...rest].slice(0, MAX_NAME_LENGTH).join('');
}
