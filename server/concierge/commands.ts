import type { Command } from 'commander';

export function addConciergeCommands(_program: Command): void {}
