import type { Command } from 'commander';

export function addListingsCommands(_program: Command): void {}
