import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';
import type { Transport } from './apiClient';

/** Reaches a server on this machine. It uses `node:http` because Jest's presets replace `fetch`. */
export const httpTransport =
  (origin: string): Transport =>
  ({ method, url, headers, payload }) =>
    new Promise((resolve, reject) => {
      const length = payload === undefined ? {} : { 'content-length': Buffer.byteLength(payload) };
      request(origin + url, { method, headers: { ...headers, ...length } }, (answer) => {
        buffer(answer).then(
          (bytes) => resolve({ status: answer.statusCode ?? 0, headers: answer.headers, bytes }),
          reject,
        );
      })
        .on('error', reject)
        .end(payload);
    });
