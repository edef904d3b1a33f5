/** The fields that differ from any of the earlier inputs. An earlier one that is undefined differs in all. */
export function changesSince<Input extends object>(
  earlier: (Input | undefined)[],
  input: Input,
  compared: (input: Input, field: keyof Input) => unknown = (each, field) => JSON.stringify(each[field]),
): Partial<Input> {
  const changed = (Object.keys(input) as (keyof Input)[]).filter((field) =>
    earlier.some((before) => !before || compared(before, field) !== compared(input, field)),
  );
  return Object.fromEntries(changed.map((field) => [field, input[field]])) as Partial<Input>;
}
