// Vitest's global setup for the run of the server's tests on PostgreSQL.
import type { TestProject } from 'vitest/node';
import { startPostgres } from './postgres';

export async function setup(project: TestProject): Promise<() => void> {
  const postgres = await startPostgres();
  project.config.env = { ...project.config.env, TEST_POSTGRES_URL: postgres.url };
  return postgres.remove;
}
