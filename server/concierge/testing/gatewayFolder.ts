import { copyFileSync, existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export interface GatewayCall {
  call: 'charge' | 'refund';
  key: string;
  amountPence?: number;
}

export interface GatewayFolder {
  /** For `PAYMENTS`. */
  path: string;
  /** Every charge or refund that was sent for a request, repeats included. */
  calls(requestId: string, call: GatewayCall['call']): GatewayCall[];
  /** Decides a key, as a customer on the gateway's page would. */
  decide(key: string, status: 'succeeded' | 'declined' | 'pending'): void;
  /** Writes one of the module's switches, or with null removes it. */
  set(name: string, value: string | null): void;
  remove(): void;
}

/** A fresh copy of `folderGateway.mjs`, with a test's view of its books. */
export function installGateway(): GatewayFolder {
  const folder = mkdtempSync(join(tmpdir(), 'rental-search-gateway-'));
  const path = join(folder, 'gateway.mjs');
  const log = join(folder, 'calls');
  copyFileSync(new URL('folderGateway.mjs', import.meta.url), path);
  const set: GatewayFolder['set'] = (name, value) =>
    value === null ? rmSync(join(folder, name), { force: true }) : writeFileSync(join(folder, name), value);
  return {
    path,
    set,
    calls: (requestId, call) =>
      (existsSync(log) ? readFileSync(log, 'utf8').split('\n') : [])
        .filter((line) => line.includes(requestId))
        .map((line) => JSON.parse(line) as GatewayCall)
        .filter((one) => one.call === call),
    decide: (key, status) => set(`${key}.json`, JSON.stringify({ status, reference: `ref-${key}` })),
    remove: () => rmSync(folder, { recursive: true, force: true }),
  };
}
