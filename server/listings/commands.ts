import type { Command } from 'commander';
import { reportsApi, type ListingReport } from '#domain/listings/reports';
import { formatPounds } from '#domain/money';
import { formatUkTime } from '#domain/time';
import { operatorClient } from '../platform/operator';
import { printable, printAll } from '../platform/printing';

const describeReport = ({ id, createdAt, reason, note, property, agent }: ListingReport): string =>
  [
    `${id}  ${formatUkTime(createdAt)}  ${reason}${note && `: ${note}`}`,
    `  listing ${property.id}  ${property.status}  ${property.address}, ${property.postcode}  ${formatPounds(property.rentPcm)}`,
    `  agent   ${agent.id}  ${agent.displayName}  ${agent.email ?? ''}`,
  ]
    .map(printable)
    .join('\n');

export function addListingsCommands(program: Command): void {
  const listings = program.command('listings').description('read reports of listings, and remove a listing');
  listings
    .command('reports')
    .description('list open reports, oldest first')
    .action(() =>
      printAll(
        (query) => operatorClient().call(reportsApi.open, { query }),
        describeReport,
        'No open reports.',
      ),
    );
  listings
    .command('dismiss <report-id>')
    .description('close a report and leave its listing up')
    .action(async (id: string) => {
      await operatorClient().call(reportsApi.dismiss, { params: { id } });
      console.log('The report is closed.');
    });
  listings
    .command('remove <listing-id>')
    .description("remove a listing so that its agent can't publish it again, and close its reports")
    .action(async (id: string) => {
      await operatorClient().call(reportsApi.takeDown, { params: { id } });
      console.log('The listing is removed.');
    });
}
