import { SERVER_TIME_HEADER } from '@attendance/core/rules';
import type { FastifyInstance } from 'fastify';
import type { Clock } from '../services/clock';

export function sendJson(api: FastifyInstance, clock: Clock): void {
  // The compiler checks each handler against its schema, and the tests check each response.
  api.setSerializerCompiler(() => (data) => JSON.stringify(data));

  // A route's success status is the first one that its schema names.
  api.addHook('onRequest', (request, reply, done) => {
    const [status = 200] = Object.keys(request.routeOptions.schema?.response ?? {});
    reply.status(Number(status));
    done();
  });

  api.addHook('onSend', (_request, reply, payload, done) => {
    reply.header(SERVER_TIME_HEADER, clock.now());
    done(null, payload);
  });
}
