import { once } from 'node:events';
import { request } from 'node:http';
import { createServer } from 'node:net';
import { text } from 'node:stream/consumers';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { DEMO_SIGN_INS, seedDemo } from '../../../scripts/demo/seedDemo';
import { signUp } from '../../../scripts/lib/caller';
import { PROJECT_ROOT } from '../../../scripts/lib/commands';
import { freePort } from '../../../scripts/lib/freePort';
import { startSmtpSink } from '../../../server/src/testing/smtpSink';
import { onPostgresServer } from '../../../server/src/testing/testDatabase';
import { COACH, createEvent, createTeam } from '../support/answerLoad';
import { spawnServer, startServerProcess } from '../support/serverProcess';

const IN_MEMORY = { DATA_DIR: ':memory:' };

/** Resolves once the server has begun the request, and waits for its body. */
async function beginRequest(url, method, headers) {
  const outgoing = request(url, { method, headers: { ...headers, expect: '100-continue' } });
  await once(outgoing, 'continue');
  return outgoing;
}

describe.skipIf(onPostgresServer)('the server as a process', { timeout: 120_000 }, () => {
  test('says how to fix what keeps it from starting, without a stack trace', async () => {
    const squatter = createServer().listen(0, '127.0.0.1');
    await once(squatter, 'listening');
    onTestFinished(() => void squatter.close());
    const servers = [
      spawnServer({ PUBLIC_URL: 'https://team.example.org' }),
      spawnServer({ ...IN_MEMORY, PORT: String(squatter.address().port) }),
      spawnServer({ DATABASE_URL: `postgres://team:hunter2@127.0.0.1:${await freePort()}/team` }),
    ];
    expect(await Promise.all(servers.map(({ exited }) => exited))).toEqual([1, 1, 1]);
    expect(servers.map(({ output }) => output().trim())).toEqual([
      expect.stringMatching(/^PUBLIC_URL .* set SMTP_URL too\.$/),
      expect.stringMatching(/^Port \d+ is in use .* set PORT to another number\.$/),
      expect.stringMatching(
        /^Cannot use the database at DATABASE_URL \(connect ECONNREFUSED [\d.:]+\)\. Check .*$/,
      ),
    ]);
  });

  test('takes the demo team, outlives a dropped upload, and finishes a running request when it stops', async () => {
    const server = await startServerProcess(IN_MEMORY);
    expect(server.output()).toContain('the code 123456');
    const { team, accounts } = await seedDemo(server.url);
    expect(await accounts.parent.call('GET', '/me')).toMatchObject({ email: DEMO_SIGN_INS.parent });
    expect((await accounts.parent.call('GET', `/teams/${team.id}`)).childMemberIds).toHaveLength(2);
    const authorization = `Bearer ${accounts.coach.token}`;

    const multipart = { authorization, 'content-type': 'multipart/form-data; boundary=b' };
    const dropped = await beginRequest(`${server.url}/me/photo`, 'PUT', multipart);
    dropped.on('error', () => undefined);
    dropped.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nhalf');
    await accounts.coach.call('GET', '/me');
    dropped.destroy();

    const socket = new WebSocket(`${server.url}/live`);
    await once(socket, 'open');
    const running = await beginRequest(`${server.url}/me`, 'PATCH', { authorization });
    const exited = server.stop();
    await once(socket, 'close');
    running.end('{"name":"Last Word"}');
    const [response] = await once(running, 'response');
    expect(JSON.parse(await text(response)).name).toBe('Last Word');
    expect(await exited).toBe(0);
  });

  test.skipIf(process.platform === 'win32')('stops when the npm that started it is stopped', async () => {
    const server = await startServerProcess(IN_MEMORY, {
      command: ['npm', 'run', 'server'],
      cwd: PROJECT_ROOT,
    });
    // This waits for the output to end, which the server keeps open for as long as it runs.
    await server.stop();
    await expect(fetch(`${server.url}/health`)).rejects.toThrow();
  });

  test('hosted, mails a code and an automatic reminder by itself, and logs no secret', async () => {
    const sink = await startSmtpSink();
    onTestFinished(() => sink.close());
    const hosted = { SMTP_URL: sink.url, PUBLIC_URL: 'https://team.example.org', LOG_LEVEL: 'debug' };
    const server = await startServerProcess({ ...IN_MEMORY, ...hosted });
    const mailedCode = () => /\d{6}/.exec(sink.received[0].text)[0];
    const { call, token } = await signUp(server.url, COACH, mailedCode);

    const team = await createTeam(call);
    await call('GET', `/invites/${team.inviteCode}`);
    const answered = await createEvent(call, team);
    await call('PUT', `/events/${answered.id}/answers/${team.selfMemberId}`, {
      status: 'out',
      reason: 'migraine',
    });
    const event = await createEvent(call, team, { deadlineAt: new Date(Date.now() + 3_600_000) });
    const reminder = await vi.waitUntil(() => sink.received[1], { timeout: 30_000 });
    expect(reminder.text).toContain(`https://team.example.org/app/teams/${team.id}/events/${event.id}`);

    await server.stop();
    const logged = server
      .output()
      .split('\n')
      .filter((line) => line.startsWith('{'));
    expect(logged.map((line) => JSON.parse(line).route)).toContain('/invites/:code');
    for (const secret of [token, COACH.email, team.inviteCode, 'migraine'])
      expect(server.output()).not.toContain(secret);
  });
});
