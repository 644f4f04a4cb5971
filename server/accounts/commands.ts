import type { Command } from 'commander';

export function addAccountsCommands(_program: Command): void {}
