import { spawn } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished, vi } from 'vitest';
import { PROJECT_ROOT } from '../../../scripts/lib/commands';

const FROM_SOURCE = {
  command: [process.execPath, '--import', 'tsx', 'server/src/main.ts'],
  cwd: PROJECT_ROOT,
};

/** An empty folder that is deleted after the test. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'attendance-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** The server as an operator runs it, with only the given settings. It is killed after the test. */
export function spawnServer(settings: Record<string, string>, { command, cwd } = FROM_SOURCE) {
  const [program, ...args] = command;
  const { PATH, SystemRoot } = process.env;
  const child = spawn(program, args, { cwd, env: { PATH, SystemRoot, PORT: '0', ...settings } });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const exited = new Promise<number | null>((resolve) => child.on('close', resolve));

  const stop = (signal: NodeJS.Signals = 'SIGTERM') => {
    child.kill(signal);
    return exited;
  };
  onTestFinished(async () => void (await stop('SIGKILL')));
  return { output: () => output, exited, stop };
}

export async function startServerProcess(...parameters: Parameters<typeof spawnServer>) {
  const server = spawnServer(...parameters);
  let ended = false;
  void server.exited.then(() => (ended = true));
  const announced = () => /is running at (\S+)\s/.exec(server.output())?.[1];
  await vi.waitUntil(() => ended || announced(), { timeout: 120_000, interval: 20 });
  const url = announced();
  if (!url) throw new Error(`The server did not start:\n${server.output()}`);

  /** The latest sign-in code that the server printed for this address. */
  const printedCode = (email: string) =>
    vi.waitUntil(() => {
      const line = server
        .output()
        .split('\n')
        .findLast((text) => text.includes(email));
      return line?.replace(email, '').match(/\b\d{6}\b/)?.[0] ?? '';
    });
  return { ...server, url, printedCode };
}
