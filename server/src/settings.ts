import { isIP } from 'node:net';
import { resolve, sep } from 'node:path';
import { fileURLToPath } from 'node:url';
import { StartupError } from './startupError';

export const IN_MEMORY = ':memory:';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;
const PROXY_RANGE_NAMES = ['loopback', 'linklocal', 'uniquelocal'];
// The bundle in server/dist lies as deep as this file, so one path serves both.
const BUILT_WEB_APP = fileURLToPath(new URL('../../app/dist', import.meta.url));

export interface Settings {
  port: number;
  host: string;
  /** An absolute path, or `IN_MEMORY`. Unused with `databaseUrl`. */
  dataDir: string;
  databaseUrl: string | null;
  smtpUrl: string | null;
  mailFrom: string | null;
  /** An origin, without a trailing slash. */
  publicUrl: string | null;
  /** The addresses of the proxies whose forwarding headers count, separated by commas. */
  trustProxy: string | null;
  dataLocation: string | null;
  logLevel: (typeof LOG_LEVELS)[number];
  /** How a sign-in code reaches its user. With `standIn` it is always 123456. */
  signIn: 'standIn' | 'terminal' | 'mail';
  webDir: string;
}

export type Environment = Readonly<Record<string, string | undefined>>;

/** Takes a host name or address, without a port. */
export function isLoopback(host: string): boolean {
  const name = host.toLowerCase();
  return ['localhost', '::1', '[::1]'].includes(name) || (isIP(name) === 4 && name.startsWith('127.'));
}

function parseUrl(text: string, protocols: string[]): URL | null {
  const url = URL.parse(text);
  return url && protocols.includes(url.protocol) ? url : null;
}

function isProxyRange(entry: string): boolean {
  const [, address = '', prefix] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(entry) ?? [];
  const bits = { 4: 32, 6: 128 }[isIP(address)];
  return PROXY_RANGE_NAMES.includes(entry) || (bits !== undefined && Number(prefix ?? bits) <= bits);
}

/** Each returns the value as the server uses it, or null when the text will not do. */
const PARSERS = {
  PORT: {
    parse: (text: string): number | null => (/^\d+$/.test(text) && +text <= 65535 ? +text : null),
    expected: 'a number from 0 to 65535, such as 3000',
  },
  HOST: {
    parse: (text: string): string | null => (isIP(text) || /^[\w.-]+$/.test(text) ? text : null),
    expected: 'an address without scheme or port: 127.0.0.1 for this machine, 0.0.0.0 for the network',
  },
  DATA_DIR: {
    parse: (text: string): string | null => {
      if (text === IN_MEMORY) return text;
      return resolve(text).split(sep).includes('node_modules') ? null : resolve(text);
    },
    expected: 'a folder outside node_modules, where an upgrade would delete it',
  },
  DATABASE_URL: {
    // Not a URL parser's job: `postgres://user@/name?host=/run/postgresql` is valid and has no host.
    parse: (text: string): string | null => (/^postgres(ql)?:\/\//.test(text) ? text : null),
    expected: 'like postgres://user:password@host:5432/database',
  },
  SMTP_URL: {
    parse: (text: string): string | null => (parseUrl(text, ['smtp:', 'smtps:'])?.hostname ? text : null),
    expected: 'like smtps://user:password@mail.example.org:465, with special characters percent-encoded',
  },
  MAIL_FROM: {
    parse: (text: string): string | null => (/^[^\r\n]+@[^\s@]+$/.test(text) ? text : null),
    expected: 'a sender like "Our club <team@example.org>"',
  },
  PUBLIC_URL: {
    parse: (text: string): string | null => {
      const url = parseUrl(text, ['http:', 'https:']);
      return url && url.href === `${url.origin}/` ? url.origin : null;
    },
    expected: 'the address that people open, without a path, like https://team.example.org',
  },
  TRUST_PROXY: {
    parse: (text: string): string | null => {
      const entries = text.split(',').map((entry) => entry.trim());
      return entries.every(isProxyRange) ? entries.join(',') : null;
    },
    expected: 'the addresses or ranges of your proxies, separated by commas, like 127.0.0.1 or 10.0.0.0/8',
  },
  LOG_LEVEL: {
    parse: (text: string): Settings['logLevel'] | null =>
      LOG_LEVELS.find((level) => level === text.toLowerCase()) ?? null,
    expected: `one of ${LOG_LEVELS.join(', ')}`,
  },
};

type Parsed<Name extends keyof typeof PARSERS> = ReturnType<(typeof PARSERS)[Name]['parse']>;

/** Throws one `StartupError` that names every wrong setting, and never repeats a value: it may hold a password. */
export function readSettings(env: Environment): Settings {
  const problems: string[] = [];
  const textOf = (name: string): string | null => env[name]?.trim() || null;
  function read<Name extends keyof typeof PARSERS>(name: Name, text = textOf(name)): Parsed<Name> | null {
    if (text === null) return null;
    const value = PARSERS[name].parse(text) as Parsed<Name>;
    if (value === null) problems.push(`${name} must be ${PARSERS[name].expected}.`);
    return value;
  }

  const databaseUrl = read('DATABASE_URL');
  const smtpUrl = read('SMTP_URL');
  const settings = {
    port: read('PORT') ?? 3000,
    host: read('HOST') ?? '127.0.0.1',
    dataDir: read('DATA_DIR', textOf('DATA_DIR') ?? (databaseUrl ? null : 'data')) ?? IN_MEMORY,
    databaseUrl,
    smtpUrl,
    mailFrom: read('MAIL_FROM'),
    publicUrl: read('PUBLIC_URL'),
    trustProxy: read('TRUST_PROXY'),
    dataLocation: textOf('DATA_LOCATION'),
    // Without mail, someone reads the terminal, where a line for each request would bury the sign-in codes.
    logLevel: read('LOG_LEVEL') ?? (smtpUrl ? 'info' : 'warn'),
    webDir: resolve(textOf('WEB_DIR') ?? BUILT_WEB_APP),
  };
  if (textOf('PUBLIC_URL') && !textOf('SMTP_URL')) {
    problems.push('PUBLIC_URL is set, so sign-in codes must go out by e-mail: set SMTP_URL too.');
  }
  if (problems.length > 0) throw new StartupError(problems.join('\n'));

  const hosted = !isLoopback(settings.host) || Boolean(settings.databaseUrl ?? settings.trustProxy);
  return { ...settings, signIn: settings.smtpUrl ? 'mail' : hosted ? 'terminal' : 'standIn' };
}
