// Sorted here, because the two databases collate differently.
const collator = new Intl.Collator('en', { numeric: true });

export function compareNames(a: string | null, b: string | null): number {
  return a === null || b === null ? Number(a === null) - Number(b === null) : collator.compare(a, b);
}

/** The nameless come last, and namesakes keep one order. */
export function byName(
  a: { id: string; name: string | null },
  b: { id: string; name: string | null },
): number {
  return compareNames(a.name, b.name) || (a.id < b.id ? -1 : 1);
}
