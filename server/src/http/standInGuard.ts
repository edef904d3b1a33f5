import type { IncomingHttpHeaders } from 'node:http';
import type { FastifyInstance } from 'fastify';
import { isLoopback } from '../settings';
import { Refusal } from './refusal';

const FORWARDING_HEADER = /^(forwarded|via|x-forwarded(-.*)?|x-original-.*|.*-(real|client|connecting)-ip)$/;

const MESSAGE =
  'This server accepts the sign-in code 123456, so it only answers this machine, without a proxy. ' +
  'To host it, set PUBLIC_URL and SMTP_URL. For a home network, set HOST=0.0.0.0.';

function isLocal(headers: IncomingHttpHeaders): boolean {
  const addresses = [
    `http://${headers.host ?? ''}`,
    ...(headers.origin === undefined ? [] : [headers.origin]),
  ];
  return (
    addresses.every((address) => isLoopback(URL.parse(address)?.hostname ?? '')) &&
    !Object.keys(headers).some((name) => FORWARDING_HEADER.test(name))
  );
}

/** Keeps a server on which anyone can sign in as anyone from being put into service by mistake. */
export function guardStandIn(app: FastifyInstance): void {
  app.addHook('onRequest', (request, _reply, done) => {
    done(isLocal(request.headers) ? undefined : new Refusal('not_allowed', { message: MESSAGE }));
  });
}
