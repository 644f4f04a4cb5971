import fc from 'fast-check';
import iconv from 'iconv-lite';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { listingsApi } from '#domain/listings/api';
import { importApi, MAX_IMPORT_ROWS, type ImportReport } from '#domain/listings/importing';
import type { Listing } from '#domain/listings/listing';
import { changeUser } from '../../accounts/users';
import type { ApiClient } from '../../platform/apiClient';
import { Refusal } from '../../platform/refusal';
import { startTestServer, type TestServer } from '../../testing/server';
import { readDay } from './cells';
import { readRow, type ListedHome } from './rows';
import { readSheet } from './sheet';

const ROW = {
  ...{ reference: 'A1', address: '1 Elm Row', postcode: 'NW1 8QP', lat: '51.53974', lon: '-0.14304' },
  ...{ rentPcm: '1800', deposit: '2000', bedrooms: '2', bathrooms: '1', type: 'flat', furnished: 'yes' },
  ...{ availableFrom: '2027-02-01', description: 'Café ‘opposite’', features: 'Lift|Garden' },
  ...{ photoUrls: 'https://example.com/a.jpg', status: 'live' },
};
const HEADER = Object.keys(ROW).join(',');
const lineOf = (changes: Partial<typeof ROW> = {}): string => Object.values({ ...ROW, ...changes }).join(',');
const fileOf = (...rows: Partial<typeof ROW>[]): string => [HEADER, ...rows.map(lineOf)].join('\n');

async function homesIn(file: string | Buffer): Promise<ListedHome[]> {
  const sheet = await readSheet(Buffer.from(file));
  return sheet.rows.map(({ cells }) => readRow(sheet, cells));
}

describe('reading what spreadsheets save', () => {
  it.each<[string, string | Buffer]>([
    ['a byte-order mark and CRLF', `\uFEFF${HEADER}\r\n${lineOf()}\r\n`],
    [
      'semicolons and decimal commas',
      fileOf({})
        .replaceAll(',', ';')
        .replace(/(\d)\.(\d)/g, '$1,$2'),
    ],
    ['title and empty rows', `Our homes\n\n,,,\n${HEADER}\n,,,\n\n${lineOf()}\n${HEADER}\n`],
    ['headings in any case', `${HEADER.replace('rentPcm', 'Rent (pcm)').toUpperCase()}\n${lineOf()}`],
    ['Windows-1252', iconv.encode(fileOf({ rentPcm: '£1800' }), 'windows-1252')],
    ['UTF-16 with tabs and an empty column', iconv.encode(fileOf({}).replaceAll(',', '\t\t'), 'utf-16')],
    ['no-break spaces', fileOf({ address: '1\u00a0Elm Row' })],
    ['money as written', fileOf({ rentPcm: '"£1,800 pcm"', deposit: '2000.00' })],
    ['a weekly rent', fileOf({ rentPcm: '£415.38 pw' })],
    [
      'values in any case',
      fileOf({ type: 'Apartment', furnished: 'TRUE', status: 'LIVE', postcode: 'nw18qp' }),
    ],
  ])('reads %s', async (_form, file) => {
    expect(await homesIn(file)).toEqual(await homesIn(fileOf({})));
  });

  it("reads Excel's accounting dash as no deposit", async () => {
    expect(await homesIn(fileOf({ deposit: ' £-   ' }))).toEqual(await homesIn(fileOf({ deposit: '0' })));
  });

  it.each([
    '01/02/2027',
    '1/2/27',
    '1-Feb-27',
    '1st February 2027',
    'Feb 1, 2027',
    '46419',
    '2027/02/01',
    '01.02.2027 00:00',
  ])('reads %s as 1 February', (cell) => expect(readDay(cell)).toBe('2027-02-01'));

  it.each([
    ['', /header row/],
    [fileOf({}).replace('deposit', 'bond'), /lacks deposit/],
    [fileOf({}).replace('status', 'rent'), /Two columns/],
    [fileOf({}, { description: '"never closed' }, {}), /Row 3 has a quotation mark/],
    [`${HEADER}\n${`x${','.repeat(15)}\n`.repeat(MAX_IMPORT_ROWS + 1)}`, /up to 50,000 rows/],
  ])('refuses a file that it cannot read whole (%#)', async (file, message) => {
    await expect(readSheet(Buffer.from(file))).rejects.toThrow(message);
  });

  it('reads or refuses any cell, and never fails otherwise', async () => {
    const sheet = await readSheet(Buffer.from(fileOf({})));
    const { cells } = sheet.rows[0];
    const property = fc.property(fc.nat(cells.length - 1), fc.string({ unit: 'binary' }), (index, cell) => {
      try {
        readRow(sheet, cells.with(index, cell));
      } catch (error) {
        expect(error).toBeInstanceOf(Refusal);
      }
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('importing', () => {
  let server: TestServer;
  beforeAll(async () => void (server = await startTestServer()));
  afterAll(() => server.close());

  const send = (agent: ApiClient, body: string, unpublishMissing = false): Promise<ImportReport> =>
    agent.call(importApi.importFile, { body, query: { unpublishMissing } });
  const listed = async (agent: ApiClient): Promise<Record<string, Listing>> =>
    Object.fromEntries((await agent.call(listingsApi.mine)).items.map((home) => [home.reference, home]));

  it('keeps good rows, and reports bad ones by row and field', async () => {
    const agent = await server.signUp('agent');
    const bad = [
      { rentPcm: 'lots' },
      { availableFrom: '02/13/2027' },
      { photoUrls: 'http://example.com/a.jpg' },
      { photoUrls: '' },
      { lat: '', lon: '' },
      { lat: '54.6', lon: '-5.93' },
      { rentPcm: '£1,800' },
      { reference: '' },
    ];
    const report = await send(
      agent,
      fileOf({}, ...bad.map((row, index) => ({ reference: `B${index}`, ...row }))),
    );
    expect(report).toMatchObject({ created: 1, updated: 0, rejected: bad.length });
    expect(report.errors.map(({ row, field }) => `${row} ${field}`).join(', ')).toBe(
      '3 rentPcm, 4 availableFrom, 5 photoUrls, 6 photoUrls, 7 postcode, 8 lat, 9 row, 10 reference',
    );
    expect(await listed(agent)).toMatchObject({ A1: { rentPcm: 1800, photos: [{ url: ROW.photoUrls }] } });
  });

  it("updates by the agent's own reference, and the later of two rows wins", async () => {
    const [agent, rival] = [await server.signUp('agent'), await server.signUp('agent')];
    await send(agent, fileOf({}));
    expect(await send(rival, fileOf({ rentPcm: '999' }))).toMatchObject({ created: 1 });
    const { A1: before } = await listed(agent);
    expect(await send(agent, fileOf({ reference: 'a1', rentPcm: '1' }, {}))).toMatchObject({
      created: 0,
      updated: 2,
    });
    expect(await listed(agent)).toEqual({ A1: before });
    await send(agent, fileOf({ photoUrls: 'https://example.com/b.jpg|https://example.com/c.jpg' }));
    expect((await listed(agent)).A1.photos.map(({ url }) => url.slice(-5))).toEqual(['b.jpg', 'c.jpg']);
  });

  it('writes nothing for unchanged rows, and puts back what was edited by hand', async () => {
    const agent = await server.signUp('agent');
    const file = fileOf(...Array.from({ length: 300 }, (_, index) => ({ reference: `R${index}` })));
    expect(await send(agent, file)).toMatchObject({ created: 300 });
    server.statements.length = 0;
    expect(await send(agent, file)).toMatchObject({ created: 0, updated: 300, unchanged: 300 });
    expect(server.statements.filter((statement) => /^(insert|update|delete)/.test(statement))).toEqual([]);

    const [{ id }] = Object.values(await listed(agent));
    await agent.call(listingsApi.update, { params: { id }, body: { rentPcm: 5 } });
    expect(await send(agent, file)).toMatchObject({ updated: 300, unchanged: 299 });
  });

  it('keeps the pin, photos and status that a row leaves blank', async () => {
    const agent = await server.signUp('agent');
    await send(agent, fileOf({ status: 'let' }));
    const { A1: before } = await listed(agent);
    await send(agent, fileOf({ lat: '', lon: '', photoUrls: '', status: '', rentPcm: '1900' }));
    expect(await listed(agent)).toEqual({ A1: { ...before, rentPcm: 1900 } });
  });

  it('unpublishes what a file no longer lists, only when asked', async () => {
    const agent = await server.signUp('agent');
    await server.publishHome(agent);
    await send(agent, fileOf({}, { reference: 'Gone' }, { reference: 'Faulty' }));
    const next = fileOf({}, { reference: 'Faulty', rentPcm: '?' });
    expect(await send(agent, next)).toMatchObject({
      missing: { count: 1, references: ['Gone'] },
      unpublished: 0,
    });
    expect(await send(agent, HEADER, true)).toMatchObject({ unpublished: 0 });
    expect(await send(agent, next, true)).toMatchObject({ unpublished: 1 });
    const live = { status: 'live' };
    expect(await listed(agent)).toMatchObject({
      A1: live,
      Faulty: live,
      null: live,
      Gone: { status: 'draft' },
    });
  });

  it('saves nothing more for an agent who is suspended after their request was let in', async () => {
    const agent = await server.signUp('agent');
    const { id } = await server.publishHome(agent, { status: 'draft' });
    // The session is left standing, as it is for a request that is already under way.
    await server.context.write(({ tx }) =>
      changeUser(tx, agent.id, { suspendedAt: new Date().toISOString() }),
    );
    const closed = 'That account has been closed';
    await expect(send(agent, fileOf({}))).rejects.toThrow(closed);
    await expect(server.publishHome(agent)).rejects.toThrow(closed);
    await expect(
      agent.call(listingsApi.update, { params: { id }, body: { status: 'live' } }),
    ).rejects.toThrow(closed);
  });
});
