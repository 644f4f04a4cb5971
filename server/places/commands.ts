import { resolve } from 'node:path';
import { Option, type Command } from 'commander';
import type { DownloadOptions } from './download';

const address = (flags: string, what: string, setting: string, url: string): Option =>
  new Option(flags, `where to get ${what}`).env(setting).default(url);

export function addPlacesCommands(program: Command): void {
  program
    .command('places')
    .description('manage place data')
    .command('download')
    .description('get postcodes, place names and an OpenStreetMap region from their publishers')
    .option(
      '--region <name>',
      'great-britain, england, wales, scotland, an English county, or none',
      'greater-london',
    )
    .addOption(
      new Option('--dir <folder>', 'where to put the files').env('PLACES_DIR').default('.data/open-data'),
    )
    .addOption(
      address(
        '--codepoint-url <url>',
        'Code-Point Open',
        'CODEPOINT_URL',
        'https://api.os.uk/downloads/v1/products/CodePointOpen/downloads?area=GB&format=CSV&redirect',
      ),
    )
    .addOption(
      address(
        '--geonames-url <url>',
        "GeoNames' GB.zip",
        'GEONAMES_URL',
        'https://download.geonames.org/export/dump/GB.zip',
      ),
    )
    .addOption(
      address(
        '--osm-url <url>',
        "extracts, laid out as on Geofabrik's server",
        'OSM_URL',
        'https://download.geofabrik.de',
      ),
    )
    .action(async (options: DownloadOptions) => {
      const { downloadPlaces } = await import('./download');
      await downloadPlaces({ ...options, dir: resolve(options.dir) }, console.log);
    });
}
