import { NATIONS } from '#domain/places/geo';
import { countOf, grouped, listOf } from '#domain/words';
import type { KnownKind } from './facilities/surroundings';
import type { Council, Layer } from './records';
import { NATION_NAMES } from './settlements';

const MAX_NAMED_COUNCILS = 4;

/** "England, Scotland and Cardiff": whole regions by name, then the councils left over. */
function describeCouncils(covered: Set<string>, councils: Council[]): string {
  const regions: [string, (council: Council) => boolean][] = [
    ['Great Britain', () => true],
    ...NATIONS.map((nation): (typeof regions)[number] => [
      NATION_NAMES[nation],
      (council) => council.nation === nation,
    ]),
    ['London', ({ london }) => london === true],
  ];
  let rest = councils.filter(({ name }) => covered.has(name));
  const whole: string[] = [];
  for (const [name, holds] of regions) {
    if (rest.filter(holds).length < councils.filter(holds).length) continue;
    whole.push(name);
    rest = rest.filter((council) => !holds(council));
  }
  const others = countOf(rest.length, whole.length > 0 ? 'other council' : 'council');
  return listOf([...whole, ...(rest.length > MAX_NAMED_COUNCILS ? [others] : rest.map(({ name }) => name))]);
}

export function summarise(layers: Layer[], kinds: KnownKind[], councils: Council[]): string[] {
  const imported = layers.filter(({ kind }) => kind !== 'bundled' && kind !== 'samples');
  const postcodes = layers.find((layer) => layer.postcodes)?.postcodes;
  const sampled = layers.find(({ kind }) => kind === 'samples')?.covers ?? {};
  const row = (label: string, text: string): string => `  ${label.padEnd(14)}${text}`;
  return [
    `Place data: ${listOf(['bundled', ...imported.map(({ name }) => name)])}`,
    row(
      'postcodes',
      postcodes
        ? grouped(postcodes.incodes.length)
        : 'only the districts of London and some city centres; `rental-search places download` gets them all',
    ),
    ...kinds.map(({ category, facilities, covered }) => {
      const count = grouped(facilities.length);
      if (facilities.length === 0) return row(`${category}s`, 'none');
      if (category in sampled) return row(`${category}s`, `${count} samples in the demo's cities`);
      const reach =
        covered.size > 0 ? `covering ${describeCouncils(covered, councils)}` : 'too few to cover any council';
      return row(`${category}s`, `${count}, ${reach}`);
    }),
  ];
}
