import type { Command } from 'commander';

export function addOperationsCommands(program: Command): void {
  const run = (demo: boolean) => async () => (await import('./serve')).serve(demo);
  program.command('demo').description('serve sample homes and accounts, with test cards').action(run(true));
  program.command('serve').description('serve the real service').action(run(false));
}
