// Rebuilds server/places/bundled/*.json: npx tsx scripts/places/bundle.ts
import { writeFileSync } from 'node:fs';
import { packagePath } from '../../server/platform/paths';
import { cutBackdrop, cutCouncils } from './outlines';
import { cutElsewhere, cutPlaces } from './settlements';
import { cutStations } from './stations';

/** One record to a line, so that a change shows in a diff. */
function write(name: string, data: object): void {
  const text = Array.isArray(data)
    ? `[\n${data.map((record) => JSON.stringify(record)).join(',\n')}\n]`
    : JSON.stringify(data);
  writeFileSync(packagePath('server', 'places', 'bundled', `${name}.json`), `${text}\n`);
  console.log(`${name}.json: ${Math.round(text.length / 1024)} KB`);
}

const councils = cutCouncils();
write('councils', councils);
write('backdrop', cutBackdrop());
write('places', cutPlaces(councils));
write('elsewhere', cutElsewhere());
write('stations', cutStations());
