import { Option, type Command } from 'commander';
import { conciergeOperatorApi as api, type LedgerEntry } from '#domain/concierge/operator';
import { REQUEST_STATUSES, type RequestStatus } from '#domain/concierge/request';
import { formatPence } from '#domain/money';
import { formatUkTime, ukDay } from '#domain/time';
import { countOf } from '#domain/words';
import { operatorClient } from '../platform/operator';
import { printable, printAll } from '../platform/printing';

function describeRequest(entry: LedgerEntry): string {
  const { id, status, createdAt, city, clientEmail, amountPence, payment, paymentRef, history } = entry;
  const money = [
    formatPence(amountPence),
    payment.state.replace('_', ' '),
    paymentRef,
    payment.test && '(test card)',
  ];
  return [
    `${id}  ${status}  ${entry.package}  ${city}  ${ukDay(createdAt)}  ${clientEmail ?? '(no email address)'}`,
    `  ${money.filter(Boolean).join('  ')}`,
    ...history.map(
      ({ at, cause, conciergeName }) => `  ${formatUkTime(at)}  ${cause}: ${printable(conciergeName)}`,
    ),
  ].join('\n');
}

export function addConciergeCommands(program: Command): void {
  const requests = program.command('requests').description('list, assign and refund concierge requests');
  requests
    .command('list')
    .description('list requests, newest first, with their payment and history')
    .addOption(new Option('--status <status>', 'only requests in this status').choices(REQUEST_STATUSES))
    .action(({ status }: { status?: RequestStatus }) =>
      printAll(
        (query) => operatorClient().call(api.list, { query: { ...query, status } }),
        describeRequest,
        'No requests.',
      ),
    );
  requests
    .command('assign <request-id> <concierge-email>')
    .alias('reassign')
    .description('give a paid request to a concierge, with its thread and notes')
    .action(async (id: string, email: string) =>
      console.log(
        describeRequest(await operatorClient().call(api.assign, { params: { id }, body: { email } })),
      ),
    );
  requests
    .command('refund <request-id>')
    .description('end a paid request and refund it in full')
    .action(async (id: string) => {
      const entry = await operatorClient().call(api.refund, { params: { id } });
      console.log(describeRequest(entry));
      if (entry.payment.state === 'refunding')
        console.log("The gateway hasn't confirmed the refund yet. The server keeps asking until it does.");
    });
  program
    .command('demand')
    .description('list the cities that people have asked the concierge to come to')
    .action(() =>
      printAll(
        (query) => operatorClient().call(api.demand, { query }),
        ({ city, people, latestAt, notes }) =>
          [
            `${city}: ${countOf(people, 'person', 'people')}, latest on ${ukDay(latestAt)}`,
            ...notes.map((note) => `  "${printable(note)}"`),
          ].join('\n'),
        'Nobody has asked for a city.',
      ),
    );
}
