/** Each column, with the template's example and other headings that agents give it. */
export const COLUMNS = {
  reference: { required: true, example: 'CAM-101', also: ['ref', 'propertyreference', 'propertyref'] },
  address: { required: true, example: 'Flat 2, 12 Example Street', also: [] },
  postcode: { required: true, example: 'NW1 8QP', also: ['postalcode'] },
  lat: { required: false, example: '51.53974', also: ['latitude'] },
  lon: { required: false, example: '-0.14304', also: ['longitude', 'lng', 'long'] },
  rentPcm: { required: true, example: '1800', also: ['rent', 'monthlyrent', 'rentpermonth'] },
  deposit: { required: true, example: '2076', also: [] },
  bedrooms: { required: true, example: '2', also: ['beds'] },
  bathrooms: { required: true, example: '1', also: ['baths'] },
  type: { required: true, example: 'flat', also: ['propertytype'] },
  furnished: { required: true, example: 'yes', also: [] },
  availableFrom: {
    required: true,
    example: '01/02/2027',
    also: ['available', 'dateavailable', 'availabledate'],
  },
  description: { required: false, example: 'A bright flat near the canal.', also: [] },
  features: { required: false, example: 'Balcony|Dishwasher', also: [] },
  councilTaxBand: { required: false, example: 'D', also: ['counciltax'] },
  energyRating: { required: false, example: 'C', also: ['epc', 'epcrating'] },
  photoUrls: {
    required: false,
    example: 'https://example.com/front.jpg|https://example.com/kitchen.jpg',
    also: ['photos', 'photourl', 'images', 'imageurls'],
  },
  status: { required: false, example: 'draft', also: [] },
};
export type Column = keyof typeof COLUMNS;
export const COLUMN_NAMES = Object.keys(COLUMNS) as Column[];

const BY_HEADING = new Map(
  COLUMN_NAMES.flatMap((name) =>
    [name.toLowerCase(), ...COLUMNS[name].also].map((heading) => [heading, name]),
  ),
);

/** The column that a heading names, whatever its case, spaces and punctuation. */
export const columnOf = (heading: string): Column | undefined =>
  BY_HEADING.get(heading.toLowerCase().replace(/[^a-z0-9]/g, ''));

/** The byte-order mark makes Excel read it as UTF-8. */
export const TEMPLATE = `\uFEFF${COLUMN_NAMES.join(',')}\r\n${COLUMN_NAMES.map((name) => `"${COLUMNS[name].example}"`).join(',')}\r\n`;
