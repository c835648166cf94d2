interface Snoozable {
  dueAt: string | null;
  snoozedUntil: string | null;
}

/** Returns the later of `dueAt` and `snoozedUntil`, which is when a nudge series starts. */
export function getSeriesStart({ dueAt, snoozedUntil }: Snoozable): Date | null {
  if (dueAt === null) return snoozedUntil === null ? null : new Date(snoozedUntil);
  if (snoozedUntil === null) return new Date(dueAt);
  return new Date(Math.max(Date.parse(dueAt), Date.parse(snoozedUntil)));
}
