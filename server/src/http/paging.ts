import { checkInput, type List } from '@attendance/core/contract';
import type { z } from 'zod';
import { invalidInput } from './refusal';

/** A cursor is the sort key of the last row of a page. */
export function readCursor<S extends z.ZodType>(key: S, cursor: string | undefined): z.output<S> | null {
  if (cursor === undefined) return null;
  const { value, faults } = checkInput(key, Buffer.from(cursor, 'base64url').toString().split(' '));
  if (faults) throw invalidInput({ cursor: 'bad_cursor' });
  return value;
}

/** Takes up to `limit + 1` rows: the extra one only shows that there is another page. */
export function pageOf<R>(rows: R[], limit: number, keyOf: (row: R) => string[]): List<R> {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  if (rows.length <= limit || last === undefined) return { items };
  return { items, nextCursor: Buffer.from(keyOf(last).join(' ')).toString('base64url') };
}
