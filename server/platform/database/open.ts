import type { Settings } from '../settings';
import { MIGRATIONS, type Database } from './types';

export const openDatabase = async (
  { DATABASE_URL, DATA_DIR }: Settings,
  migrations = MIGRATIONS,
): Promise<Database> =>
  DATABASE_URL
    ? (await import('./postgres')).openPostgres(DATABASE_URL, migrations)
    : (await import('./embedded')).openEmbedded(DATA_DIR, migrations);
