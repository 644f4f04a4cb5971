import { resolve } from 'node:path';
import { z } from 'zod';
import { OperatorError } from './refusal';

export type Environment = Record<string, string | undefined>;

/** Reads settings by a schema whose keys are their names. An empty value counts as unset. */
export function readSettings<S extends z.ZodType>(schema: S, env: Environment): z.output<S> {
  const given = Object.entries(env).filter(([, value]) => value?.trim());
  const result = schema.safeParse(Object.fromEntries(given.map(([name, value]) => [name, value?.trim()])));
  if (result.success) return result.data;
  throw new OperatorError(
    result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`).join('\n'),
  );
}

export const whole = (min: number, max: number): z.ZodType<number> => {
  const message = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
};
export const onOrOff = z
  .string()
  .toLowerCase()
  .pipe(z.enum(['on', 'off'], 'must be on or off'))
  .default('on');
const folder = z.string().transform((path) => resolve(path));

const schema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: whole(0, 65535).default(3000),
  DATA_DIR: folder,
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, {
      error: 'must look like postgres://user:password@host/database',
      abort: true,
    })
    // The driver allows a user with no host, for a Unix socket.
    .refine(
      (url) => !url.includes('#') && URL.canParse(url.replace('@/', '@host/')),
      'is not a valid address. In a password, write # as %23, / as %2F and ? as %3F',
    )
    .optional(),
  PLACES_DIR: folder.optional(),
  ADMIN_TOKEN: z
    .string()
    .regex(/^[!-~]+$/, 'must be ASCII with no spaces, to go in a header')
    .optional(),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must look like https://homes.example.com' })
    .transform((url) => new URL(url).origin)
    .optional(),
  TRUST_PROXY: whole(0, 10).default(0),
  RATE_LIMITS: onOrOff,
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent')
    .default('warn'),
});
export type Settings = z.output<typeof schema>;

/** The demo keeps to a folder of its own, so that sample accounts never mix with real ones. */
export const defaultDataDir = (demo: boolean): string => resolve('.data', demo ? 'demo' : 'service');

export const loadSettings = (env: Environment, demo: boolean): Settings =>
  readSettings(schema, { ...env, DATA_DIR: env.DATA_DIR?.trim() || defaultDataDir(demo) });
