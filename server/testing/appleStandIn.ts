import { createHash, generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { jwtVerify, SignJWT, type JWTPayload } from 'jose';

const APPLE = 'https://appleid.apple.com';
const [CLIENT_ID, TEAM_ID, KEY_ID, APPLE_KID] = [
  'uk.rentalsearch.test',
  'TEAM123456',
  'KEY1234567',
  'apple-1',
];

export interface AppleCredential {
  identityToken: string;
  nonce: string;
  authorizationCode: string;
}

export interface AppleStandIn {
  /** The settings that point a server at it. */
  env: Record<string, string>;
  /** Set to answer every call with 503. */
  down: boolean;
  /** The subjects whose refresh tokens have been revoked. */
  revoked: string[];
  /** What the app holds after Apple's sheet. `claims` and `kid` replace the right ones. */
  authorize(
    sub: string,
    changes?: { claims?: JWTPayload; kid?: string; nonce?: string },
  ): Promise<AppleCredential>;
  close(): void;
}

/** Apple's keys, token and revoke endpoints, as its documentation describes them. */
export async function startAppleStandIn(): Promise<AppleStandIn> {
  const apple = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const team = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const folder = mkdtempSync(join(tmpdir(), 'apple-stand-in-'));
  writeFileSync(join(folder, 'key.p8'), team.privateKey.export({ type: 'pkcs8', format: 'pem' }));
  const unusedCodes = new Map<string, string>();

  function identityToken(claims: JWTPayload, kid = APPLE_KID): Promise<string> {
    const iat = Math.floor(Date.now() / 1000);
    return new SignJWT({ iss: APPLE, aud: CLIENT_ID, iat, exp: iat + 600, ...claims })
      .setProtectedHeader({ alg: 'RS256', kid })
      .sign(apple.privateKey);
  }

  async function isOurClient(form: URLSearchParams): Promise<boolean> {
    const rules = { algorithms: ['ES256'], issuer: TEAM_ID, subject: CLIENT_ID, audience: APPLE };
    const secret = await jwtVerify(form.get('client_secret') ?? '', team.publicKey, {
      ...rules,
      requiredClaims: ['iat', 'exp'],
    }).catch(() => null);
    return secret?.protectedHeader.kid === KEY_ID && form.get('client_id') === CLIENT_ID;
  }

  async function answer(path: string | undefined, form: URLSearchParams): Promise<[number, object?]> {
    if (standIn.down) return [503];
    if (path === '/auth/keys') {
      return [
        200,
        {
          keys: [{ ...apple.publicKey.export({ format: 'jwk' }), kid: APPLE_KID, alg: 'RS256', use: 'sig' }],
        },
      ];
    }
    if (!(await isOurClient(form))) return [400, { error: 'invalid_client' }];
    if (path === '/auth/revoke' && form.get('token_type_hint') === 'refresh_token') {
      standIn.revoked.push(form.get('token')!.replace('refresh.', ''));
      return [200];
    }
    if (path !== '/auth/token' || form.get('grant_type') !== 'authorization_code') {
      return [400, { error: 'invalid_request' }];
    }
    const sub = unusedCodes.get(form.get('code')!);
    if (!unusedCodes.delete(form.get('code')!)) return [400, { error: 'invalid_grant' }];
    const access = { access_token: randomUUID(), token_type: 'Bearer', expires_in: 3600 };
    return [200, { ...access, refresh_token: `refresh.${sub}`, id_token: await identityToken({ sub }) }];
  }

  const server = createServer(async (request, response) => {
    const [status, body] = await answer(request.url, new URLSearchParams(await text(request)));
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const standIn: AppleStandIn = {
    env: {
      APPLE_CLIENT_ID: CLIENT_ID,
      APPLE_TEAM_ID: TEAM_ID,
      APPLE_KEY_ID: KEY_ID,
      APPLE_KEY_FILE: join(folder, 'key.p8'),
      APPLE_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    },
    down: false,
    revoked: [],
    async authorize(sub, { claims, kid, nonce = randomUUID() } = {}) {
      const authorizationCode = randomUUID();
      unusedCodes.set(authorizationCode, sub);
      const hashed = createHash('sha256').update(nonce).digest('hex');
      return {
        nonce,
        authorizationCode,
        identityToken: await identityToken({ sub, nonce: hashed, ...claims }, kid),
      };
    },
    close() {
      server.close().closeAllConnections();
      rmSync(folder, { recursive: true });
    },
  };
  return standIn;
}
