import { isEveryInterface, networkUrls } from './addresses';
import { hasWebApp } from './http/webApp';
import { type Environment, IN_MEMORY, readSettings, type Settings } from './settings';
import { type RunningServer, startServer } from './startServer';
import { StartupError } from './startupError';

const SHUTDOWN_LIMIT_MS = 25_000;

const HOW_TO_SIGN_IN: Record<Settings['signIn'], string> = {
  standIn: 'any e-mail address and the code 123456 (on this computer only)',
  terminal: 'any e-mail address; its code is printed here, since SMTP_URL is not set',
  mail: 'with the code that is sent to your e-mail address',
};

function greeting(settings: Settings, { url, port }: RunningServer): string {
  const onNetwork = isEveryInterface(settings.host) ? networkUrls(port) : [];
  const folder = settings.dataDir === IN_MEMORY ? 'in memory, until the server stops' : settings.dataDir;
  return [
    '',
    `Team Attendance Planner is running at ${url}`,
    ...(settings.publicUrl ? [settings.publicUrl] : onNetwork).map((address) => `  Others:   ${address}`),
    `  Sign in:  ${HOW_TO_SIGN_IN[settings.signIn]}`,
    `  Data:     ${settings.databaseUrl ? 'the PostgreSQL server at DATABASE_URL' : folder}`,
    ...(hasWebApp(settings) ? [] : ['  Web app:  not built; run npm run build:web']),
    '',
  ].join('\n');
}

function stopOnSignals(server: RunningServer): void {
  const stop = (): void => {
    setTimeout(() => process.exit(1), SHUTDOWN_LIMIT_MS).unref();
    void server.close().then(() => process.exit());
  };
  // Not `once`: under npm, Ctrl+C arrives twice, from the terminal and passed on.
  process.on('SIGINT', stop).on('SIGTERM', stop);

  // npm signals only the shell that it started, and some shells then die without passing the signal on.
  if (process.env.npm_lifecycle_event !== undefined) {
    const shell = process.ppid;
    setInterval(() => process.ppid !== shell && stop(), 250).unref();
  }
}

/** The server as this process's job: it says where to go, stops on a signal, and exits when it cannot start. */
export async function runServer(env: Environment): Promise<RunningServer> {
  try {
    const settings = readSettings(env);
    const server = await startServer(settings);
    stopOnSignals(server);
    console.log(greeting(settings, server));
    return server;
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}
