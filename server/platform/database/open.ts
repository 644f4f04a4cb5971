import type { Settings } from '../settings';
import type { Database } from './types';

export const openDatabase = async ({ DATABASE_URL, DATA_DIR }: Settings): Promise<Database> =>
  DATABASE_URL
    ? (await import('./postgres')).openPostgres(DATABASE_URL)
    : (await import('./embedded')).openEmbedded(DATA_DIR);
