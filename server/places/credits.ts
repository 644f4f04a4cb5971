import type { Credit } from '#domain/places/api';
import type { Layer, SourceKind } from './records';

const OGL = 'Open Government Licence v3.0';
const ODBL = 'Open Database Licence 1.0';
const OPENSTREETMAP = {
  notice: '© OpenStreetMap contributors',
  licence: ODBL,
  url: 'https://www.openstreetmap.org/copyright',
};

const CREDITS: Partial<Record<SourceKind, Credit[]>> = {
  bundled: [
    {
      title: 'GeoNames',
      use: 'Towns, their other names and their populations',
      notice: 'From the GeoNames geographical database, cut down to Great Britain',
      licence: 'CC BY 4.0',
      url: 'https://www.geonames.org',
    },
    {
      title: 'Wikipedia',
      use: 'London areas and the middles of their postcode districts',
      notice: 'Adapted from “List of areas of London” by Wikipedia contributors',
      licence: 'CC BY-SA',
      url: 'https://en.wikipedia.org/wiki/List_of_areas_of_London',
    },
    {
      title: 'UK railway stations',
      use: 'Railway stations',
      notice: 'From uk-railway-stations by David Wheatley, and Trainline EU and its sources',
      licence: ODBL,
      url: 'https://github.com/davwheat/uk-railway-stations',
    },
    {
      title: 'tubemaps',
      use: 'Tube and DLR stations',
      notice: 'From the tubemaps package, with corrections',
      licence: 'ISC',
    },
    {
      title: 'Natural Earth',
      use: 'The coast and council outlines',
      notice: 'Made with Natural Earth',
      licence: 'Public domain',
      url: 'https://www.naturalearthdata.com',
    },
    {
      title: 'London boroughs',
      use: 'Borough outlines and the Thames',
      notice:
        'Contains National Statistics data and Ordnance Survey data © Crown copyright and database right 2015',
      licence: OGL,
    },
    { title: 'Tube lines', use: 'The lines on the map in a browser', ...OPENSTREETMAP },
    {
      title: 'Model-compiled list',
      use: 'Universities, main hospitals and parks, business districts, some neighbourhoods and stations, and city limits',
      notice:
        'Compiled by a language model and not checked on the ground. Points may be a few hundred metres out',
      licence: 'Part of this app',
    },
  ],
  codepoint: [
    {
      title: 'Code-Point Open',
      use: 'Postcodes',
      notice:
        'Contains OS data © Crown copyright and database right. Contains Royal Mail data © Royal Mail copyright and database right. Contains National Statistics data © Crown copyright and database right',
      licence: OGL,
      url: 'https://www.ordnancesurvey.co.uk/products/code-point-open',
    },
  ],
  osm: [
    {
      title: 'OpenStreetMap',
      use: 'Schools, parks, hospitals, gyms, supermarkets and stations',
      ...OPENSTREETMAP,
    },
  ],
};

function creditsOf({ kind, name, facilities, notice }: Layer): Credit[] {
  if (kind === 'csv')
    return [
      {
        title: `Facilities in ${name}`,
        use: 'Nearby facilities',
        notice: notice ?? 'Supplied by the operator of this service',
        licence: "Its publishers' terms",
      },
    ];
  if (kind === 'samples' && facilities.length > 0)
    return [
      {
        title: 'Sample facilities',
        use: 'Kinds of facility for which the demo has no data',
        notice: 'Made up. Each has a name that begins with “Sample”',
        licence: 'Part of this app',
      },
    ];
  return CREDITS[kind] ?? [];
}

export const creditsFor = (layers: Layer[]): Credit[] => [...new Set(layers.flatMap(creditsOf))];
