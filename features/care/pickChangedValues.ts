/** Keeps the entries of `values` that differ from `initialValues`, so others' edits survive. */
export function pickChangedValues<Values extends object>(
  initialValues: Values,
  values: Values,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([field, value]) =>
      JSON.stringify(value) !== JSON.stringify(initialValues[field as keyof Values]),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
