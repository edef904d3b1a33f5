/** The fields of `after` that differ. With no `before`, that is all of them. */
export function changesBetween<Input extends object>(
  before: Input | undefined,
  after: Input,
  compared: (input: Input, field: keyof Input) => unknown = (input, field) => JSON.stringify(input[field]),
): Partial<Input> {
  const changed = (Object.keys(after) as (keyof Input)[]).filter(
    (field) => !before || compared(after, field) !== compared(before, field),
  );
  return Object.fromEntries(changed.map((field) => [field, after[field]])) as Partial<Input>;
}
