import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const serverTests = ['server/**/*.test.ts'];

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('mobile/src', import.meta.url)) } },
  test: {
    // These limits end a hung test. They are far above what a busy machine needs.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000, interval: 10 } },
    projects: [
      {
        extends: true,
        test: {
          name: 'sqlite',
          include: [
            ...serverTests,
            'contract/**/*.test.ts',
            'mobile/src/**/*.test.ts',
            'faults/*.test.ts',
          ],
        },
      },
      {
        extends: true,
        test: {
          name: 'postgres',
          include: serverTests,
          globalSetup: 'server/src/testing/postgres-setup.ts',
        },
      },
      { extends: true, test: { name: 'cluster', include: ['faults/cluster/*.test.ts'] } },
    ],
  },
});
