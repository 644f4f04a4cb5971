import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../testing/server';
import { routeOf, tourOf, visit, type Stop } from '../testing/tour';
import { buildWorld, hoursAhead, MARKERS } from '../testing/world';

const RUNS = Number(process.env.FUZZ_RUNS ?? 8);
const SEED = Number(process.env.FUZZ_SEED ?? 2027);
const ON_POSTGRES = process.env.FUZZ_DATABASE === 'postgres';

let server: TestServer;
beforeAll(
  async () => void (server = await startTestServer({ postgres: ON_POSTGRES, env: { LOG_LEVEL: 'debug' } })),
);
afterAll(() => server.close());

const AWKWARD_TEXT = [
  '',
  ' ',
  '\u0000',
  '\ud800',
  "'; --",
  '%_\\',
  '<b>',
  '__proto__',
  'constructor',
  'Tŷ 🏡',
  'London',
  '-1',
  '1e400',
  'x'.repeat(5000),
];
const AWKWARD_TIMES = [
  '0000-01-01',
  '9999-12-31',
  '2027-02-30',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
];
const junk = fc.oneof(
  fc.constantFrom<unknown>(
    ...AWKWARD_TEXT,
    ...AWKWARD_TIMES,
    null,
    undefined,
    true,
    [],
    {},
    [null],
    0,
    -1,
    0.5,
    2 ** 31,
    2 ** 53,
    1e308,
  ),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Values that fit a JSON schema. Ids are drawn from real records, so that requests get past the look-up. */
function fitting(schema: any, ids: string[]): fc.Arbitrary<unknown> {
  const choices = schema.anyOf ?? schema.oneOf ?? schema.allOf;
  if (choices) return fc.oneof(...choices.map((choice: unknown) => fitting(choice, ids)));
  if (schema.enum || 'const' in schema) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  if (schema.format === 'uuid') return fc.constantFrom(...ids);
  if (schema.format === 'date')
    return fc.constantFrom(hoursAhead(500).slice(0, 10), ...AWKWARD_TIMES.slice(0, 2));
  if (schema.format === 'date-time') return fc.constantFrom(hoursAhead(500), ...AWKWARD_TIMES.slice(3));
  const range = { min: schema.minimum ?? -1e10, max: schema.maximum ?? 1e10 };
  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(([name, field]) => [
        name,
        fitting(field, ids),
      ]);
      return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
    }
    case 'array':
      if (schema.prefixItems)
        return fc.tuple(...schema.prefixItems.map((item: unknown) => fitting(item, ids)));
      return fc.array(fitting(schema.items ?? {}, ids), {
        minLength: schema.minItems,
        maxLength: Math.max(3, schema.minItems ?? 0),
      });
    case 'string':
      return fc.oneof(
        fc.constantFrom(...AWKWARD_TEXT),
        fc.string({ unit: 'binary', minLength: schema.minLength }),
      );
    case 'integer':
      return fc.integer(range);
    case 'number':
      return fc.double({ ...range, noNaN: true });
    case 'boolean':
      return fc.boolean();
    default:
      return junk;
  }
}

/** A whole value from the schema, or a working one with one field changed, to something that fits or to junk. */
function variantsOf(schema: any, working: object, ids: string[]): fc.Arbitrary<any> {
  const changes = Object.entries(schema.properties ?? {}).map(([name, field]) =>
    fc.oneof(fitting(field, ids), junk).map((value) => ({ ...working, [name]: value })),
  );
  return changes.length > 0
    ? fc.oneof(fitting(schema, ids), { weight: 3, arbitrary: fc.oneof(...changes) })
    : fitting(schema, ids);
}

function requestsLike(stop: Stop, operation: any, ids: string[]): fc.Arbitrary<Stop> {
  const [path, search] = stop.url.split('?');
  const inQuery = (operation.parameters ?? []).filter((parameter: any) => parameter.in === 'query');
  const properties = Object.fromEntries(inQuery.map(({ name, schema }: any) => [name, schema]));
  const query = variantsOf(
    { type: 'object', properties },
    Object.fromEntries(new URLSearchParams(search)),
    ids,
  ).map((values) => {
    const pairs = Object.entries(values).flatMap(([name, value]) =>
      [value].flat().map((one) => [name, typeof one === 'string' ? one : JSON.stringify(one)]),
    );
    return String(new URLSearchParams(pairs as [string, string][]));
  });
  const otherPath = fc
    .constantFrom(...ids, 'x', '%00')
    .map((id) => path.replace(/[\da-f-]{36}(?!.*[\da-f-]{36})/, id));
  const json = operation.requestBody?.content['application/json']?.schema;
  let body: fc.Arbitrary<any> = fc.constant(stop.body);
  if (json)
    body = fc.oneof(
      { weight: 7, arbitrary: variantsOf(json, stop.body as object, ids) },
      junk.filter((value) => typeof value !== 'string'),
    );
  else if (typeof stop.body === 'string')
    body = fc.string({ unit: 'binary' }).map((text) => stop.body + text);
  else if (stop.body) body = fc.nat(40).map((length) => (stop.body as Buffer).subarray(0, length));
  return fc
    .record({ path: fc.oneof({ weight: 5, arbitrary: fc.constant(path) }, otherPath), query, body })
    .map((request) => ({ ...stop, url: `${request.path}?${request.query}`, body: request.body }));
}

test(
  'requests made from the OpenAPI document, valid and invalid, never give a 500 or reach the log',
  { timeout: 60_000 * RUNS },
  async () => {
    const world = await buildWorld(server);
    const { paths } = (await server.anonymous.send('GET', '/openapi.json')).body;
    const ids = [...new Set(JSON.stringify(world).match(/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}(?!@)/g))];
    const faults: string[] = [];
    const answers = { succeeded: 0, refused: 0 };
    for (const [index, stop] of tourOf(world, server).entries()) {
      const route = routeOf(stop, server.routes)!;
      const operation = paths[route.split(' ')[1].replace(/:(\w+)/g, '{$1}')][stop.method.toLowerCase()];
      const runs = operation.parameters || stop.body ? RUNS : 1;
      for (const request of fc.sample(requestsLike(stop, operation, ids), {
        numRuns: runs,
        seed: SEED + index,
      })) {
        const { status } = await visit(request, stop.by);
        answers[status < 300 ? 'succeeded' : 'refused']++;
        if (status >= 500)
          faults.push(
            `${status} ${request.method} ${request.url.slice(0, 300)} ${JSON.stringify(request.body)?.slice(0, 400)}`,
          );
      }
    }
    expect(faults).toEqual([]);
    const people = Object.values(world.cast).flatMap(({ email, password, token }) => [
      email,
      password,
      token,
    ]);
    const log = server.logs.join();
    const unsaid = [...Object.values(MARKERS), ...people, server.adminToken, 'Tŷ'];
    expect(unsaid.filter((text) => log.includes(text))).toEqual([]);
    expect(Math.min(answers.succeeded, answers.refused)).toBeGreaterThan(20 * RUNS);
  },
);
