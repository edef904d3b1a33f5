import { LIMITS } from '@attendance/core/rules';
import multipart from '@fastify/multipart';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { invalidInput, Refusal } from '../../http/refusal';

// Room for the boundaries and headers around the file.
const ENVELOPE_BYTES = 16 * 1024;

export const binary = z.custom<Buffer>(Buffer.isBuffer).meta({ type: 'string', format: 'binary' });

export const uploadSchema = { consumes: ['multipart/form-data'], body: z.object({ file: binary }) };

const tooLarge = (): Refusal =>
  new Refusal('too_large', { message: `A picture may have at most ${LIMITS.imageBytes / 2 ** 20} MB.` });

async function readFile(request: FastifyRequest): Promise<Buffer | undefined> {
  if (Number(request.headers['content-length']) > LIMITS.imageBytes + ENVELOPE_BYTES) throw tooLarge();
  try {
    const part = await request.file();
    return part?.fieldname === 'file' ? await part.toBuffer() : undefined;
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw tooLarge();
    throw invalidInput({ file: 'required' });
  }
}

/** Every route of this scope takes multipart form data, and finds its part `file` in the body. */
export async function acceptUploads(scope: FastifyInstance): Promise<void> {
  scope.removeAllContentTypeParsers();
  await scope.register(multipart, { limits: { fileSize: LIMITS.imageBytes, parts: 5, fieldSize: 1024 } });
  scope.addHook('preValidation', async (request) => {
    request.body = { file: await readFile(request) };
  });
}
