import type { Edit } from './edits';

const TYPED_FIELD_NAME = /(title|text|name|label|note|location|url)$/i;

function collectTypedTexts(values: unknown): string[] {
  if (typeof values !== 'object' || values === null) return [];
  return Object.entries(values).flatMap(([name, value]: [string, unknown]) => {
    if (typeof value !== 'string') return collectTypedTexts(value);
    return TYPED_FIELD_NAME.test(name) && value !== '' ? [value] : [];
  });
}

/** The free text in `edit`, as opposed to its ids, dates and choices. */
export function listTypedTexts(edit: Edit): string[] {
  return collectTypedTexts(edit.kind === 'mutation' ? edit.values : edit.request.body);
}
