import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';

const SELF = "'self'";

const CONTENT_SECURITY_POLICY = {
  defaultSrc: [SELF],
  // The QR decoder is WebAssembly.
  scriptSrc: [SELF, "'wasm-unsafe-eval'"],
  // react-native-web writes its styles into the page.
  styleSrc: [SELF, "'unsafe-inline'"],
  // Pictures are fetched with the bearer header, or picked on the device, and shown from memory.
  imgSrc: [SELF, 'blob:', 'data:'],
  connectSrc: [SELF, 'blob:', 'data:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: [SELF],
  frameAncestors: ["'none'"],
};

// Below a few network packets, compressing costs more time than it saves.
const COMPRESS_FROM_BYTES = 4096;

/** Security headers, compression and the default of caching nothing. Call it before adding routes. */
export async function registerHardening(
  app: FastifyInstance,
  settings: Pick<Settings, 'publicUrl'>,
): Promise<void> {
  // Over plain http, as on a home network, browsers reject these headers or lock people out with them.
  const https = settings.publicUrl?.startsWith('https:') ?? false;
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_POLICY },
    strictTransportSecurity: https && { includeSubDomains: false },
    crossOriginOpenerPolicy: https,
    originAgentCluster: https,
    xFrameOptions: { action: 'deny' },
  });
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    threshold: COMPRESS_FROM_BYTES,
    globalDecompression: false,
  });
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    reply.header('permissions-policy', 'camera=(self), microphone=(), geolocation=()');
    done();
  });
}
