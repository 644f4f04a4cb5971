import type { Command } from 'commander';
import { accountsAdminApi, RESET_CODE } from '#domain/accounts/api';
import { operatorClient } from '../platform/operator';

export function addAccountsCommands(program: Command): void {
  const accounts = program
    .command('accounts')
    .description('grant the concierge role, suspend, reset passwords');

  accounts
    .command('make-concierge <email>')
    .description('make a seeker a concierge')
    .action(async (email: string) => {
      const { displayName } = await operatorClient().call(accountsAdminApi.makeConcierge, {
        body: { email },
      });
      console.log(`${displayName} is a concierge from their next sign-in.`);
    });

  accounts
    .command('reset-code <email>')
    .description('issue a password reset code, to pass on yourself')
    .action(async (email: string) => {
      const { code } = await operatorClient().call(accountsAdminApi.issueResetCode, { body: { email } });
      console.log(`${code} (good for ${RESET_CODE.minutes} minutes, under "Forgot your password?")`);
    });

  accounts
    .command('suspend <email-or-id>')
    .description('sign an account out everywhere, refuse its sign-ins and take down its listings')
    .action(async (account: string) => {
      const { displayName } = await operatorClient().call(accountsAdminApi.suspend, { body: { account } });
      console.log(`${displayName} is suspended.`);
    });

  accounts
    .command('restore <email-or-id>')
    .description('let a suspended account sign in again')
    .action(async (account: string) => {
      const { displayName } = await operatorClient().call(accountsAdminApi.restore, { body: { account } });
      console.log(`${displayName} can sign in again.`);
    });
}
