// `npm start` and `npm run cli`: sets up, then runs `rental-search` with the given arguments.
import { ensurePackages, ensureServer, ensureWebApp, giveUp } from './setup.js';

// npm passes SIGTERM only to the shell that it ran us in, so stop when that goes.
const shell = process.ppid;
const watch = setInterval(() => {
  if (process.ppid === shell) return;
  clearInterval(watch);
  process.kill(process.pid, 'SIGTERM');
}, 250).unref();

const serves = ['demo', 'serve'].includes(process.argv[2]);
await ensurePackages()
  .then(() => Promise.all([ensureServer(), serves && ensureWebApp()]))
  .catch(giveUp);
await import(new URL('../dist/server/cli.js', import.meta.url).href);
