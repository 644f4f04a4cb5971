// A test server in a process of its own, for Jest. It prints `{url, adminToken}` on one line, and stops on SIGTERM.
import { startTestServer } from './server';

const { url, adminToken, close } = await startTestServer({ demo: process.argv.includes('--demo') });
for (const signal of ['SIGINT', 'SIGTERM'])
  process.once(signal, () => void close().then(() => process.exit(0)));
console.log(JSON.stringify({ url, adminToken }));
