// Installs what the lockfile names and node_modules lacks. Plain JavaScript, since it runs before tsx exists.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

const root = new URL('..', import.meta.url);

/** @param {string} path @returns {Record<string, { version?: string, optional?: boolean }>} */
function packagesOf(path) {
  const file = new URL(path, root);
  return existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')).packages : {};
}

// npm writes this second lockfile last, so an install that was cut short counts as missing.
const installed = packagesOf('node_modules/.package-lock.json');
const missing = Object.entries(packagesOf('package-lock.json')).some(
  ([path, { version, optional }]) =>
    path.includes('node_modules/') && !optional && (!installed[path] || installed[path].version !== version),
);

if (missing) {
  console.log('Installing packages. The first time takes a few minutes.');
  const command = 'npm install --include=dev --global=false --location=project --prefix=. --loglevel=error';
  process.exitCode = spawnSync(command, { cwd: root, shell: true, stdio: 'inherit' }).status ?? 1;
}
