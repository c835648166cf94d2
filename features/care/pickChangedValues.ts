/** Keeps the entries of `values` that differ from `initialValues`, so others' edits survive. */
export function pickChangedValues<Values extends object>(
  initialValues: Values,
  values: Values,
): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const field in values) {
    if (JSON.stringify(values[field]) !== JSON.stringify(initialValues[field])) {
      changes[field] = values[field];
    }
  }
  return changes;
}
