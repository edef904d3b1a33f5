import type { Settings } from '../../settings';
import type { DatabaseEngine, TroubleListener } from './databaseEngine';
import { openPostgresServer } from './postgresServer';

export type { DatabaseEngine } from './databaseEngine';

export async function openDatabase(
  settings: Pick<Settings, 'databaseUrl' | 'dataDir'>,
  onTrouble: TroubleListener = () => undefined,
): Promise<DatabaseEngine> {
  if (settings.databaseUrl !== null) return openPostgresServer(settings.databaseUrl, onTrouble);
  const { openEmbedded } = await import('./embedded');
  return openEmbedded(settings.dataDir, onTrouble);
}
