import { existsSync, readFileSync } from 'node:fs';
import { createApiClient, type ApiClient } from './apiClient';
import { httpTransport } from './httpTransport';
import { OperatorError } from './refusal';
import { secretPath } from './secrets';
import { defaultDataDir, loadSettings, type Environment } from './settings';

export const ADMIN_TOKEN_FILE = 'admin-token';

/** The address at which this machine reaches a server bound to `host`. */
export function localOrigin(host: string, port: number): string {
  const reachable = ({ '0.0.0.0': '127.0.0.1', '::': '::1' } as Record<string, string>)[host] ?? host;
  return `http://${reachable.includes(':') ? `[${reachable}]` : reachable}:${port}`;
}

interface OperatorAccess {
  origin: string;
  token: string;
  unreachable(): never;
  refused(): never;
}

/** Where the running server is, by the same settings that started it. */
export function operatorAccess(env: Environment): OperatorAccess {
  const { HOST, PORT, DATA_DIR, ADMIN_TOKEN } = loadSettings(env, false);
  const folders = env.DATA_DIR ? [DATA_DIR] : [DATA_DIR, defaultDataDir(true)];
  const file = folders.map((folder) => secretPath(folder, ADMIN_TOKEN_FILE)).find(existsSync);
  const token = ADMIN_TOKEN ?? (file && readFileSync(file, 'utf8').trim());
  if (!token)
    throw new OperatorError(
      "No admin token was found. Set ADMIN_TOKEN, or DATA_DIR to the running server's folder.",
    );
  const origin = localOrigin(HOST, PORT);
  const unreachable = (): never => {
    throw new OperatorError(
      `No server answers at ${origin}. Start it, or set HOST and PORT to where it listens.`,
    );
  };
  const refused = (): never => {
    throw new OperatorError(
      `The server at ${origin} refused the admin token. Set ADMIN_TOKEN, or DATA_DIR to its folder.`,
    );
  };
  return { origin, token, unreachable, refused };
}

/** The running server, as the operator. Commands go through it because the embedded database takes one process. */
export function operatorClient(env: Environment = process.env): ApiClient {
  const { origin, token, unreachable, refused } = operatorAccess(env);
  return createApiClient(async (request) => {
    const answer = await httpTransport(origin)(request).catch(unreachable);
    return answer.status === 401 ? refused() : answer;
  }, token);
}
