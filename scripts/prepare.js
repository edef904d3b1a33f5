// Builds the package's contents for `npm pack` and for an install from a git URL. npm has only `prepare` for
// the latter, and also runs it after an install in the checkout itself, where there is nothing to build yet.
import { spawnSync } from 'node:child_process';
import { realpathSync } from 'node:fs';

const { npm_command: command = '', npm_config_local_prefix: project = '.' } = process.env;
const packing = ['pack', 'publish'].includes(command) || realpathSync(project) !== realpathSync('.');

if (packing) {
  // Progress goes to stderr, since scripts read the tarball's name from stdout.
  const options = { shell: true, stdio: ['ignore', process.stderr, process.stderr] };
  process.exitCode = spawnSync('npm run build:package --global=false --prefix=.', options).status ?? 1;
}
