import type { Repeat } from '../recurrence';
import { findAssignee, type NamedPerson } from './findAssignee';
import { findDueDate, type DueDateOptions } from './findDueDate';
import { findRepeat, normalizePluralWeekdays, type RepeatMatch } from './findRepeat';
import { MASK, maskSpan, type Span } from './span';

export type QuickAddPart = 'dueAt' | 'repeat' | 'assignee';

export interface QuickAddOptions<PersonT> extends DueDateOptions {
  people: readonly PersonT[];
  /** Parts whose chips the user removed. Their words stay in the title. */
  ignoredParts: readonly QuickAddPart[];
}

export interface QuickAddResult<PersonT> {
  title: string;
  dueAt: Date | null;
  repeat: Repeat | null;
  assignee: PersonT | null;
  /** True if the text names a repeat that a task cannot have. The date is then left unread too. */
  hasUnsupportedRepeat: boolean;
}

const REQUEST_PREFIX_PATTERN = /^\s*(?:remind me to|remember to)\s+/i;
const MASKED_RUN_PATTERN = new RegExp(String.raw`[\s,–—-]*${MASK}[\s,.–—${MASK}-]*`, 'g');

function maskSpans(text: string, spans: readonly (Span | undefined)[]): string {
  return spans.reduce((masked, span) => maskSpan(masked, span), text);
}

function buildTitle(text: string, removedSpans: readonly (Span | undefined)[]): string {
  const title = maskSpans(text, removedSpans)
    .replace(MASKED_RUN_PATTERN, ' ')
    .replace(REQUEST_PREFIX_PATTERN, '')
    .replace(/\s+/g, ' ')
    .trim();
  // A word with a capital of its own, such as "iPad", keeps its spelling.
  return title.replace(/^[a-z](?![A-Z])/, (letter) => letter.toUpperCase());
}

function parseWithRepeat<PersonT extends NamedPerson>(
  text: string,
  repeatMatch: RepeatMatch | null,
  options: QuickAddOptions<PersonT>,
): QuickAddResult<PersonT> {
  const hasUnsupportedRepeat = repeatMatch?.repeat === null;
  const repeatSpan = hasUnsupportedRepeat ? undefined : repeatMatch?.span;
  const dateMatch = hasUnsupportedRepeat
    ? null
    : findDueDate(maskSpan(text, repeatSpan, ' '), options);
  const dateSpans = dateMatch?.spans ?? [];
  const assigneeMatch = findAssignee(maskSpans(text, [repeatSpan, ...dateSpans]), options.people);

  if (repeatMatch?.form === 'adverb') {
    const remainder = maskSpans(text, [...dateSpans, assigneeMatch?.span]).slice(
      repeatMatch.span.end,
    );
    // The word is an adjective, as in "Send the weekly report".
    if (/^\s+[a-z]/i.test(remainder)) return parseWithRepeat(text, null, options);
  }

  const isUsed = (part: QuickAddPart) => !options.ignoredParts.includes(part);
  // The "every" of "every Thursday" belongs to the title only together with the weekday.
  const removesRepeat = repeatMatch?.form === 'prefix' ? isUsed('dueAt') : isUsed('repeat');
  return {
    title: buildTitle(text, [
      removesRepeat ? repeatSpan : undefined,
      ...(isUsed('dueAt') ? dateSpans : []),
      isUsed('assignee') ? assigneeMatch?.span : undefined,
    ]),
    dueAt: isUsed('dueAt') ? (dateMatch?.dueAt ?? null) : null,
    repeat: isUsed('repeat') ? (repeatMatch?.repeat ?? null) : null,
    assignee: isUsed('assignee') ? (assigneeMatch?.person ?? null) : null,
    hasUnsupportedRepeat,
  };
}

/** Splits an English phrase such as "bins out every Thursday 7pm Sam" into the fields of a task. */
export function parseQuickAdd<PersonT extends NamedPerson>(
  text: string,
  options: QuickAddOptions<PersonT>,
): QuickAddResult<PersonT> {
  const normalizedText = normalizePluralWeekdays(text.normalize('NFC').replace(/\s+/g, ' '));
  return parseWithRepeat(normalizedText, findRepeat(normalizedText), options);
}
