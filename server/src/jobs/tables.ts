export interface JobTables {
  job_runs: { name: string; startedAt: number };
}
