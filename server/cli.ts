#!/usr/bin/env node
import { Command } from 'commander';
import { addAccountsCommands } from './accounts/commands';
import { addConciergeCommands } from './concierge/commands';
import { addListingsCommands } from './listings/commands';
import { addOperationsCommands } from './operations/commands';
import { explainToOperator } from './operations/explain';
import { addPlacesCommands } from './places/commands';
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

function fail(error: unknown): never {
  console.error(explainToOperator(error));
  process.exit(1);
}

// Node's own report would print a failed query's values.
process.on('uncaughtException', fail);
await program.parseAsync().catch(fail);
