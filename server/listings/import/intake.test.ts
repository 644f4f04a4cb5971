import { readdirSync, rmSync } from 'node:fs';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createHttp } from '../../platform/http';
import { scratchPath } from '../../platform/scratch';
import { loadSettings } from '../../platform/settings';
import { tempFolder } from '../../testing/process';
import { TEMPLATE } from './columns';
import { withSheet } from './intake';

test('large files are held in memory one at a time, and an ordinary one passes them', async () => {
  const DATA_DIR = tempFolder();
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true }));
  const app = await createHttp(loadSettings({ DATA_DIR }, false));
  const held: ((answer: string) => void)[] = [];
  app.post('/held', (request) =>
    withSheet(request, { dataDir: DATA_DIR }, () => new Promise((done) => held.push(done))),
  );
  app.post('/quick', (request) => withSheet(request, { dataDir: DATA_DIR }, async () => 'done'));
  const send = async (url: string, body: string) =>
    (await app.inject({ method: 'POST', url, body, headers: { 'content-type': 'Text/CSV; charset=utf-8' } }))
      .body;

  const large = TEMPLATE + `\n${'a'.repeat(100_000)}`.repeat(11);
  const answers = Promise.all([1, 2, 3].map(() => send('/held', large)));
  for (let turn = 1; turn <= 3; turn++) {
    await vi.waitUntil(() => held.length >= turn, 30_000);
    expect([await send('/quick', TEMPLATE), held.length]).toEqual(['done', turn]);
    held[turn - 1]('done');
  }
  expect(await answers).toEqual(['done', 'done', 'done']);
  expect(readdirSync(scratchPath(DATA_DIR))).toEqual([]);
});
