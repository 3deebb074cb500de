/** Returns the entries of `edited` that differ from `saved`, so that a PATCH overwrites no others. */
export const pickChanges = <Values extends object>(
  edited: Values,
  saved: NoInfer<Values>,
): Partial<Values> =>
  Object.fromEntries(
    Object.entries(edited).filter(([key, value]) => value !== saved[key as keyof Values]),
  ) as Partial<Values>;
