import { adminRoutes, type RosterEntry } from '@campus/contract/admin';
import type { Member } from '../accounts/sessions';
import type { Context } from '../context';
import type { Tx } from '../db/writer';
import type { Serve } from '../http/api';
import type { EntryRow } from '../roster/entries';
import { readEntry, requireEntry, searchRoster } from './directory';
import { addEntry, editEntry } from './editing';
import { releaseEntry, restoreEntries, setAdmin, suspendEntries } from './standing';

export function serveAdmin(serve: Serve, ctx: Context): void {
  const changeEntry = (
    { schoolId }: Member,
    id: string,
    change: (tx: Tx, entry: EntryRow) => Promise<void>
  ): Promise<RosterEntry> =>
    ctx.write(async tx => {
      await change(tx, await requireEntry(tx.db, schoolId, id));
      return readEntry(tx.db, schoolId, id);
    });

  serve(adminRoutes.members, ({ member, query }) => searchRoster(ctx.db, member.schoolId, query));
  serve(adminRoutes.addEntry, ({ member, body }) =>
    ctx.write(async tx => {
      await addEntry(tx, member, body.id, body);
      return readEntry(tx.db, member.schoolId, body.id);
    })
  );
  serve(adminRoutes.editEntry, ({ member, params, body }) =>
    changeEntry(member, params.id, (tx, entry) => editEntry(tx, member, entry, body))
  );
  serve(adminRoutes.setSuspended, ({ member, params, body }) =>
    changeEntry(member, params.id, (tx, { id, schoolId }) =>
      body.suspended
        ? suspendEntries(tx, schoolId, [id], 'barred')
        : restoreEntries(tx, schoolId, [id])
    )
  );
  serve(adminRoutes.setAdmin, ({ member, params, body }) =>
    changeEntry(member, params.id, (tx, entry) => setAdmin(tx, entry, body.isAdmin))
  );
  serve(adminRoutes.release, ({ member, params, body }) =>
    changeEntry(member, params.id, (tx, entry) => releaseEntry(tx, entry, body.userId))
  );
}
