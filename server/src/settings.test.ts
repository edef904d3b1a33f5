import { resolve } from 'node:path';
import { describe, expect, it } from 'vitest';
import { readSettings } from './settings';

const SMTP_URL = 'smtp://127.0.0.1:2525';

it('serves this computer alone by default, from ./data', () => {
  expect(readSettings({})).toMatchObject({
    port: 3000,
    host: '127.0.0.1',
    dataDir: resolve('data'),
    databaseUrl: null,
    trustProxy: null,
    dataLocation: null,
    signIn: 'standIn',
  });
});

it('reads values as people paste them', () => {
  const env = { PORT: ' 8080 ', SMTP_URL, PUBLIC_URL: 'https://Team.Example.org/', DATABASE_URL: '' };
  expect(readSettings({ ...env, TRUST_PROXY: '127.0.0.1, 10.0.0.0/8', LOG_LEVEL: 'WARN' })).toMatchObject({
    port: 8080,
    publicUrl: 'https://team.example.org',
    databaseUrl: null,
    trustProxy: '127.0.0.1,10.0.0.0/8',
    logLevel: 'warn',
  });
});

describe('the code 123456', () => {
  it.each(['localhost', '::1', '127.0.0.2'])('is on while listening on %s', (HOST) => {
    expect(readSettings({ HOST }).signIn).toBe('standIn');
  });

  it.each([
    [{ HOST: '0.0.0.0' }, 'terminal'],
    [{ HOST: '::' }, 'terminal'],
    [{ HOST: '192.168.1.20' }, 'terminal'],
    [{ HOST: '127.example.org' }, 'terminal'],
    [{ DATABASE_URL: 'postgres://localhost/team' }, 'terminal'],
    [{ TRUST_PROXY: 'loopback' }, 'terminal'],
    [{ SMTP_URL }, 'mail'],
    [{ SMTP_URL, PUBLIC_URL: 'https://team.example.org' }, 'mail'],
  ])('is off with %o', (env, signIn) => {
    expect(readSettings(env).signIn).toBe(signIn);
  });
});

describe('a wrong setting', () => {
  it.each([
    ['PORT', '70000'],
    ['PORT', 'http'],
    ['HOST', 'http://localhost:3000'],
    ['DATA_DIR', 'node_modules/team-attendance-planner/data'],
    ['DATABASE_URL', 'mysql://localhost/team'],
    ['SMTP_URL', 'mail.example.org:587'],
    ['MAIL_FROM', 'Our club'],
    ['PUBLIC_URL', 'team.example.org'],
    ['PUBLIC_URL', 'https://example.org/team'],
    ['TRUST_PROXY', 'true'],
    ['TRUST_PROXY', '0.0.0.0/0'],
    ['LOG_LEVEL', 'loud'],
  ])('%s=%s is named with what would be right', (name, value) => {
    expect(() => readSettings({ SMTP_URL, [name]: value })).toThrow(new RegExp(`^${name} must be `));
  });

  it('PUBLIC_URL without a mail server stops the start', () => {
    expect(() => readSettings({ PUBLIC_URL: 'https://team.example.org' })).toThrow('set SMTP_URL too');
  });

  it('is reported together with the others, without its value', () => {
    const read = () => readSettings({ PORT: 'x', DATABASE_URL: 'pg://team:hunter2@localhost' });
    expect(read).toThrow(/DATABASE_URL must.*\nPORT must/);
    expect(read).not.toThrow('hunter2');
  });
});

it('logs each request where codes go out by mail, and not where they are read from the terminal', () => {
  expect(readSettings({ SMTP_URL }).logLevel).toBe('info');
  expect(readSettings({ HOST: '0.0.0.0' }).logLevel).toBe('warn');
});
