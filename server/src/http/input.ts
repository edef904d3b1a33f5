import { checkInput } from '@attendance/core/contract';
import type { FastifyInstance } from 'fastify';
import type { z } from 'zod';
import { invalidInput, Refusal } from './refusal';

// Drops a byte-order mark, and throws on bytes that would otherwise be stored as U+FFFD.
const utf8 = new TextDecoder('utf-8', { fatal: true });

function parseJson(body: Buffer): unknown {
  try {
    const text = utf8.decode(body);
    return text.trim() === '' ? undefined : JSON.parse(text);
  } catch {
    throw invalidInput({ body: 'bad_json' });
  }
}

/** Reads every body as JSON, whatever its content type claims, and checks input as the app's forms do. */
export function acceptJson(api: FastifyInstance): void {
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<Buffer>('*', { parseAs: 'buffer' }, async (_: unknown, body: Buffer) =>
    parseJson(body),
  );

  api.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (input: unknown) => {
    const { value, faults } = checkInput(schema, input ?? {});
    if (!faults) return { value };
    return { error: httpPart === 'params' ? new Refusal('not_found') : invalidInput(faults) };
  });
}
