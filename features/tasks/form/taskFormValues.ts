import { endOfDay, isSameDay, min } from 'date-fns';
import { z } from 'zod';

import {
  createDayRepeat,
  deriveDueAt,
  getRepeat,
  MAX_INTERVAL_DAYS,
  MONTHLY_REPEAT,
  type Repeat,
} from '../recurrence';
import {
  EMPTY_TASK_FIELDS,
  titleSchema,
  type Task,
  type TaskChanges,
  type TaskFields,
} from '../task';

export const REPEAT_CHOICES = [
  { value: 'never', label: 'Never', repeat: null },
  { value: 'daily', label: 'Daily', repeat: createDayRepeat(1) },
  { value: 'weekly', label: 'Weekly', repeat: createDayRepeat(7) },
  { value: 'biweekly', label: 'Every 2 weeks', repeat: createDayRepeat(14) },
  { value: 'monthly', label: 'Monthly', repeat: MONTHLY_REPEAT },
  { value: 'custom', label: 'Custom', repeat: null },
] as const;

const valuesSchema = z.object({
  title: titleSchema,
  /** The picked or stored due date. `resolveDueAt` returns the one that is saved. */
  dueAt: z.date().nullable(),
  repeatChoice: z.enum(REPEAT_CHOICES.map((choice) => choice.value)),
  customDays: z.string(),
  repeatBasis: z.enum(['completion', 'schedule']),
  lastDoneAt: z.date().nullable(),
  assigneeId: z.string().nullable(),
  scopeId: z.string(),
  fitness: z.boolean(),
});

export type TaskFormValues = z.infer<typeof valuesSchema>;

function parseInstant(instant: string | null): Date | null {
  return instant === null ? null : new Date(instant);
}

function isSameInstant(date: Date | null, instant: string | null | undefined): boolean {
  return date?.getTime() === parseInstant(instant ?? null)?.getTime();
}

function isSameRepeat(first: Repeat | null, second: Repeat | null): boolean {
  return (
    first?.intervalDays === second?.intervalDays && first?.repeatsMonthly === second?.repeatsMonthly
  );
}

export function getFormValues(fields: TaskFields): TaskFormValues {
  const repeat = getRepeat(fields);
  const choice = REPEAT_CHOICES.find((each) => isSameRepeat(each.repeat, repeat));
  return {
    title: fields.title,
    dueAt: parseInstant(fields.dueAt),
    repeatChoice: choice?.value ?? 'custom',
    customDays: String(fields.intervalDays ?? ''),
    repeatBasis: fields.repeatBasis,
    lastDoneAt: parseInstant(fields.lastDoneAt),
    assigneeId: fields.assigneeId,
    scopeId: fields.scopeId,
    fitness: fields.fitness,
  };
}

/** Returns null for a task that does not repeat, and for an invalid number of days. */
function getFormRepeat({ repeatChoice, customDays }: TaskFormValues): Repeat | null {
  if (repeatChoice !== 'custom') {
    return REPEAT_CHOICES.find((choice) => choice.value === repeatChoice)?.repeat ?? null;
  }
  const dayCount = Number(customDays.normalize('NFKC'));
  const isValid = Number.isInteger(dayCount) && dayCount >= 1 && dayCount <= MAX_INTERVAL_DAYS;
  return isValid ? createDayRepeat(dayCount) : null;
}

/** A recurring task whose date the user did not pick is due one interval after it was last done. */
export function resolveDueAt(
  values: TaskFormValues,
  stored: Task | undefined,
  now: Date,
): Date | null {
  const { dueAt, lastDoneAt } = values;
  const repeat = getFormRepeat(values);
  if (!repeat) return dueAt;
  if (!dueAt) return deriveDueAt(lastDoneAt ?? now, repeat);
  if (!stored || !lastDoneAt || !isSameInstant(dueAt, stored.dueAt)) return dueAt;

  const hasNewInputs =
    !isSameInstant(lastDoneAt, stored.lastDoneAt) || !isSameRepeat(repeat, getRepeat(stored));
  return hasNewInputs && values.repeatBasis === 'completion'
    ? deriveDueAt(lastDoneAt, repeat, dueAt)
    : dueAt;
}

function isDueAtValid(values: TaskFormValues, stored: Task | undefined, now: Date): boolean {
  const { dueAt, lastDoneAt } = values;
  if (!dueAt || isSameInstant(dueAt, stored?.dueAt)) return true;
  const repeat = getFormRepeat(values);
  // Changing only the time of a derived date leaves it derived.
  if (repeat && lastDoneAt && isSameDay(dueAt, deriveDueAt(lastDoneAt, repeat))) return true;
  return dueAt > new Date(stored?.createdAt ?? now);
}

/** `stored` is the task being edited, as it was when the form opened. */
export function createTaskFormSchema(
  stored: Task | undefined,
  getNow: () => Date,
): typeof valuesSchema {
  return valuesSchema
    .refine((values) => isDueAtValid(values, stored, getNow()), {
      path: ['dueAt'],
      error: 'Choose a time that’s still ahead.',
    })
    .refine((values) => values.repeatChoice !== 'custom' || getFormRepeat(values) !== null, {
      path: ['customDays'],
      error: `Enter a whole number of days from 1 to ${MAX_INTERVAL_DAYS}.`,
    })
    .refine(
      ({ repeatChoice, lastDoneAt }) =>
        repeatChoice === 'never' || !lastDoneAt || lastDoneAt <= endOfDay(getNow()),
      { path: ['lastDoneAt'], error: 'Choose today or an earlier day.' },
    );
}

export function buildTaskFields(
  values: TaskFormValues,
  stored: Task | undefined,
  now: Date,
): TaskFields {
  const repeat = getFormRepeat(values);
  const dueAt = resolveDueAt(values, stored, now)?.toISOString() ?? null;
  const lastDoneAt = repeat && values.lastDoneAt && min([values.lastDoneAt, now]);
  const previous = stored ?? EMPTY_TASK_FIELDS;
  const isRescheduled = !isSameInstant(parseInstant(dueAt), previous.dueAt);
  const hasNewRule =
    !isSameRepeat(repeat, getRepeat(previous)) || values.repeatBasis !== previous.repeatBasis;

  return {
    title: values.title,
    scopeId: values.scopeId,
    assigneeId: values.assigneeId,
    fitness: values.fitness,
    intervalDays: repeat?.intervalDays ?? null,
    repeatsMonthly: repeat?.repeatsMonthly ?? false,
    repeatBasis: values.repeatBasis,
    dueAt: isRescheduled ? dueAt : previous.dueAt,
    repeatAnchorAt: isRescheduled || hasNewRule ? dueAt : previous.repeatAnchorAt,
    lastDoneAt: isSameInstant(lastDoneAt, previous.lastDoneAt)
      ? previous.lastDoneAt
      : (lastDoneAt?.toISOString() ?? null),
    snoozedUntil: isRescheduled ? null : previous.snoozedUntil,
    skippedAt: previous.skippedAt,
    doneAt: repeat ? null : previous.doneAt,
  };
}

/** Returns only what differs, so that another member's edits of other fields survive. */
export function diffTaskFields(stored: Task, fields: TaskFields): TaskChanges {
  return Object.fromEntries(
    Object.entries(fields).filter(([field, value]) => stored[field as keyof TaskFields] !== value),
  );
}
