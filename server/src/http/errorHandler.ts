import { REFUSAL_STATUS } from '@attendance/core/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { invalidInput, Refusal } from './refusal';

// Socket errors, and PostgreSQL's classes for a lost connection, exhausted resources and a shutdown.
const OUTAGE_CODE = /^(ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|08|53|57P)/;
// node-postgres gives these no code.
const OUTAGE_MESSAGE = /Connection terminated|timeout exceeded when trying to connect|not queryable/;

function asRefusal(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  const { code = '', statusCode = 500 } = error;
  if (statusCode === 413) {
    return new Refusal('too_large', {
      message: `The body may have at most ${request.routeOptions.bodyLimit} bytes.`,
    });
  }
  if (statusCode === 404 || statusCode === 414 || code === 'FST_ERR_BAD_URL') return new Refusal('not_found');
  if (statusCode === 403) return new Refusal('not_allowed');
  if (statusCode < 500) return invalidInput({ body: 'wrong_type' });
  request.log.error({ err: error }, 'request failed');
  return new Refusal(
    OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(error.message) ? 'unavailable' : 'server_error',
  );
}

export function sendRefusal(reply: FastifyReply, { body }: Refusal): FastifyReply {
  if (body.retryAfterSeconds !== undefined) reply.header('retry-after', body.retryAfterSeconds);
  return reply.status(REFUSAL_STATUS[body.code]).send({ error: body });
}

/** The one place where anything thrown becomes a response. */
export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  sendRefusal(reply, asRefusal(error, request));
}

/** No hook runs for a URL that the router cannot read, so nothing else would close a socket that asked for it. */
export function handleUnroutable(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  if (request.headers.upgrade) reply.raw.once('finish', () => request.socket.destroy());
  handleError(error, request, reply);
}
