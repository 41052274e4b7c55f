/** The entries of `values` that differ from `baseValues`, compared as JSON. */
export function pickEditedValues<Values extends Record<string, unknown>>(
  baseValues: Values,
  values: Values,
): Partial<Values> {
  const editedEntries = Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(baseValues[name]),
  );
  return Object.fromEntries(editedEntries) as Partial<Values>;
}
