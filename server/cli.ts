#!/usr/bin/env node
import { Command } from 'commander';
import { addAccountsCommands } from './accounts/commands';
import { addConciergeCommands } from './concierge/commands';
import { addListingsCommands } from './listings/commands';
import { addOperationsCommands } from './operations/commands';
import { addPlacesCommands } from './places/commands';
import { CallFailed } from './platform/apiClient';
import { OperatorError } from './platform/refusal';
import { VERSION } from './platform/version';

const program = new Command('rental-search')
  .description('Rent a home as a group in England, Wales and Scotland.')
  .version(VERSION)
  .showHelpAfterError();

addOperationsCommands(program);
addPlacesCommands(program);
addAccountsCommands(program);
addListingsCommands(program);
addConciergeCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof OperatorError || error instanceof CallFailed ? error.message : error);
  process.exit(1);
}
