import type { FastifyError, FastifyInstance, FastifyRequest, FastifyServerOptions } from 'fastify';
import type { Settings } from '../settings';

export interface LogStream {
  write(line: string): void;
}

/** The route's pattern, never the URL, which can hold an invite code. */
function describeRequest(request: FastifyRequest): { method: string; route: string | undefined } {
  return { method: request.method, route: request.routeOptions.url };
}

/** A database error's other fields quote the row, and its message can quote a value. */
function describeError(error: FastifyError): { type: string; code: string; message: string; stack: string } {
  const frames = (error.stack ?? '').split('\n').filter((line) => line.startsWith('    at '));
  const message = String(error.message).replace(/: ".*/s, '');
  return { type: error.name, code: error.code, message, stack: frames.join('\n') };
}

export function loggerOptions(settings: Settings, stream?: LogStream): FastifyServerOptions['logger'] {
  return {
    level: settings.logLevel,
    stream,
    // The socket plugin logs the URL of an upgrade that went to the wrong route.
    redact: ['path'],
    serializers: { req: describeRequest, err: describeError },
  };
}

export function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', (request, reply, done) => {
    const ms = Math.round(reply.elapsedTime * 10) / 10;
    request.log.info({ ...describeRequest(request), status: reply.statusCode, ms }, 'request');
    done();
  });
}
