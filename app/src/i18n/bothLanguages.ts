/** An area's texts. The compiler sees to it that German has every key that English has. */
export function bothLanguages<const T extends object>(
  en: T,
  de: Translated<T>,
): { en: T; de: Translated<T> } {
  return { en, de };
}

type Translated<T> = { [Key in keyof T]: T[Key] extends string ? string : Translated<T[Key]> };
