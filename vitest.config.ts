import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server,scripts}/**/*.test.ts'],
    // Files share a worker's loaded modules and place data. Each still starts its own server and database.
    isolate: false,
    maxWorkers: Math.min(4, availableParallelism()),
    testTimeout: 90_000,
    hookTimeout: 120_000,
  },
});
