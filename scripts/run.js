// `npm start` and `npm run cli`: sets up, then runs `rental-search` with the given arguments.
import { ensurePackages, ensureServer, ensureWebApp, giveUp } from './setup.js';

const serves = ['demo', 'serve'].includes(process.argv[2]);
await ensurePackages()
  .then(() => Promise.all([ensureServer(), serves && ensureWebApp()]))
  .catch(giveUp);
await import(new URL('../dist/server/cli.js', import.meta.url).href);
