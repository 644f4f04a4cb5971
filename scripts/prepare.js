// npm runs this before `npm pack` and when installing from git, so that the package holds both builds.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { ensurePackages, ensureServer, ensureWebApp, giveUp } from './setup.js';
import { ROOT } from './steps.js';

const hasTools = ['esbuild', 'expo'].every((name) => existsSync(join(ROOT, 'node_modules', name)));
if (!hasTools) await ensurePackages().catch(giveUp);
await Promise.all([ensureServer(), ensureWebApp()]).catch(giveUp);
