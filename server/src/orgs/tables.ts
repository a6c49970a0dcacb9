export type OrgTables = Record<never, never>;
