// Vitest's `test`, with a server of its own for each test that names `campus`.
import { test as base } from 'vitest';
import { startCampus, type TestCampus } from './campus';

export const test = base.extend<{ campus: TestCampus }>({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern.
  campus: async ({}, provide) => {
    const campus = await startCampus();
    await provide(campus);
    await campus.stop();
  },
});
