import { getMatchSpan, MASK, type Span } from './span';

export interface NamedPerson {
  id: string;
  name: string;
}

interface AssigneeMatch<PersonT> {
  person: PersonT;
  span: Span;
}

function escapePattern(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}

/** A name elsewhere is part of the title, as in "Call Sam tomorrow". */
function buildPattern(name: string): RegExp {
  const escapedName = escapePattern(name);
  const forms = [
    String.raw`(?<!\S)@${escapedName}(?![^\s.,${MASK}])`,
    String.raw`^\s*(?:(?:remind|ask|tell)\s+)?${escapedName}(?:\s*:|\s+to\b)`,
    String.raw`(?<=(?:${MASK}|,|\s[-–—])\s*)${escapedName}(?=[\s.]*$)`,
  ];
  return new RegExp(forms.join('|'), 'i');
}

/** Recognizes "@Sam", a leading "Sam:" or "Remind Sam to", and a final name after a date or comma. */
export function findAssignee<PersonT extends NamedPerson>(
  maskedText: string,
  people: readonly PersonT[],
): AssigneeMatch<PersonT> | null {
  const aliases = people
    .flatMap((person) =>
      [...new Set([person.name, person.name.split(' ')[0] ?? ''])].map((name) => ({
        person,
        name,
      })),
    )
    .filter(({ name }) => name !== '' && maskedText.toLowerCase().includes(name.toLowerCase()))
    .sort((first, second) => second.name.length - first.name.length);

  for (const { person, name } of aliases) {
    const match = buildPattern(name).exec(maskedText);
    if (!match) continue;
    const isAmbiguous = aliases.some(
      (other) => other.person.id !== person.id && other.name.toLowerCase() === name.toLowerCase(),
    );
    return isAmbiguous ? null : { person, span: getMatchSpan(match) };
  }
  return null;
}
