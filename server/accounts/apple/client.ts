import assert from 'node:assert/strict';
import { createHash, createPrivateKey, type KeyObject } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createRemoteJWKSet, decodeJwt, errors, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import { OperatorError, Refusal } from '../../platform/refusal';
import { readSettings, type Environment } from '../../platform/settings';

const APPLE = 'https://appleid.apple.com';
const TIMEOUT_MS = 10_000;

const needed = z.string('must be set for Sign in with Apple');
const appleSettings = z.object({
  APPLE_CLIENT_ID: needed,
  APPLE_TEAM_ID: needed,
  APPLE_KEY_ID: needed,
  APPLE_KEY_FILE: needed,
  APPLE_URL: z.url({ protocol: /^https?$/, error: 'must be an http or https address' }).default(APPLE),
});

const claimsSchema = z.object({
  sub: z.string(),
  exp: z.number(),
  nonce: z.string(),
  email: z.string().optional(),
});
export type AppleIdentity = z.output<typeof claimsSchema>;

const grantSchema = z.object({ refresh_token: z.string(), id_token: z.string() });

/** The parts of Apple's REST API that signing in and deleting an account need. */
export interface AppleClient {
  /** Checks the token's signature, issuer, audience and expiry, and that it was made for this nonce. */
  verify(identityToken: string, nonce: string): Promise<AppleIdentity>;
  /** Trades the single-use authorization code for the refresh token that `revoke` takes. */
  redeem(authorizationCode: string, sub: string): Promise<string>;
  revoke(refreshToken: string): Promise<void>;
}

export const appleRefused = (): Refusal =>
  new Refusal(401, 'apple_refused', "Apple couldn't confirm that sign-in. Try again");
const appleUnavailable = (): Refusal =>
  new Refusal(503, 'apple_unavailable', "Sign in with Apple isn't working just now. Try again later");

const TOKEN_FAULTS = [
  errors.JWSInvalid,
  errors.JWTInvalid,
  errors.JWTExpired,
  errors.JWTClaimValidationFailed,
  errors.JWSSignatureVerificationFailed,
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSNoMatchingKey,
  errors.JWKSMultipleMatchingKeys,
];

function readKey(path: string): KeyObject {
  try {
    const key = createPrivateKey(readFileSync(path));
    assert.equal(key.asymmetricKeyDetails?.namedCurve, 'prime256v1');
    return key;
  } catch {
    throw new OperatorError('APPLE_KEY_FILE must be the path of the .p8 key from Apple');
  }
}

/** Null when the operator has not set it up. */
export function openApple(env: Environment, warn: (problem: string) => void): AppleClient | null {
  if (!env.APPLE_CLIENT_ID?.trim() && !env.APPLE_KEY_FILE?.trim()) return null;
  const settings = readSettings(appleSettings, env);
  const { APPLE_CLIENT_ID: clientId, APPLE_URL: origin } = settings;
  const privateKey = readKey(settings.APPLE_KEY_FILE);
  const appleKeys = createRemoteJWKSet(new URL('/auth/keys', origin), { timeoutDuration: TIMEOUT_MS });

  const clientSecret = (): Promise<string> =>
    new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: settings.APPLE_KEY_ID })
      .setIssuer(settings.APPLE_TEAM_ID)
      .setSubject(clientId)
      .setAudience(APPLE)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(privateKey);

  async function post(path: string, fields: Record<string, string>): Promise<unknown> {
    const body = new URLSearchParams({ client_id: clientId, client_secret: await clientSecret(), ...fields });
    const request = { method: 'POST', body, signal: AbortSignal.timeout(TIMEOUT_MS) };
    const response = await fetch(new URL(path, origin), request).catch(() => null);
    const answer = (await response?.json().catch(() => null)) as { error?: string } | null | undefined;
    if (response?.ok) return answer;
    if (answer?.error === 'invalid_grant') throw appleRefused();
    warn(`Apple's ${path} failed: ${answer?.error ?? response?.status ?? 'no answer'}`);
    throw appleUnavailable();
  }

  return {
    async verify(identityToken, nonce) {
      const rules = { algorithms: ['RS256'], issuer: APPLE, audience: clientId };
      const { payload } = await jwtVerify(identityToken, appleKeys, rules).catch((error: unknown) => {
        throw TOKEN_FAULTS.some((fault) => error instanceof fault) ? appleRefused() : appleUnavailable();
      });
      // The token holds only the nonce's hash, so someone who sees the token alone cannot use it.
      const identity = claimsSchema.safeParse(payload).data;
      if (identity?.nonce !== createHash('sha256').update(nonce).digest('hex')) throw appleRefused();
      return identity;
    },
    async redeem(code, sub) {
      const grant = grantSchema.safeParse(
        await post('/auth/token', { code, grant_type: 'authorization_code' }),
      ).data;
      if (!grant) throw appleUnavailable();
      if (decodeJwt(grant.id_token).sub !== sub) throw appleRefused();
      return grant.refresh_token;
    },
    async revoke(token) {
      await post('/auth/revoke', { token, token_type_hint: 'refresh_token' });
    },
  };
}
