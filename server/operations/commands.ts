import type { Command } from 'commander';
import { countOf } from '#domain/words';
import { loadSettings } from '../platform/settings';
import { onStopSignal } from './signals';

/** Exiting, unlike dying of the signal, clears away working files. */
const exitWhenStopped = (): void => onStopSignal(() => process.exit(1));

export function addOperationsCommands(program: Command): void {
  const run = (demo: boolean) => async () => (await import('./serve')).serve(demo);
  program.command('demo').description('serve sample homes and accounts, with test cards').action(run(true));
  program.command('serve').description('serve the real service').action(run(false));
  program
    .command('backup <file>')
    .description('save the database, uploads, places and secrets, whether or not the server is running')
    .action(async (file: string) => {
      exitWhenStopped();
      await (await import('./backupCommand')).saveBackup(file, process.env);
      console.log(`Saved ${file}. It holds private data and secrets, so keep it safe.`);
    });
  program
    .command('restore <file>')
    .description('load a backup into a new DATA_DIR, and into DATABASE_URL when that is set')
    .action(async (file: string) => {
      exitWhenStopped();
      const { restoreBackup } = await import('./restore');
      const { createdAt, tables } = await restoreBackup(file, loadSettings(process.env, false));
      console.log(
        `Restored ${countOf(tables.users, 'account')} and ${countOf(tables.properties, 'home')}, as of ${createdAt}.`,
      );
    });
}
