import { adminRoutes } from '@campus/contract/admin';
import type { OrgKind } from '@campus/contract/conversations';
import {
  kindsToQuery,
  MAX_ROSTER_BYTES,
  ROSTER_TOO_LARGE,
  rosterRoutes,
  type Encoding,
  type RosterPreview,
} from '@campus/contract/roster';
import { useState } from 'react';
import { messageOf } from '@/lib/api-error';
import { call } from '@/services/api';
import { pickFile, type PickedFile } from '@/services/file-picker.service';
import { invalidate } from '@/store/query.store';

/** A file, what the server made of it, and the admin's choices so far. */
export interface RosterDraft {
  file: PickedFile;
  encoding: Encoding | undefined;
  preview: RosterPreview;
  wholeRoster: boolean;
  imported: boolean;
}

export interface RosterImport {
  draft: RosterDraft | undefined;
  busy: 'reading' | 'importing' | undefined;
  error: string | undefined;
  chooseFile: () => Promise<void>;
  setEncoding: (encoding: Encoding) => Promise<void>;
  setKind: (position: number, kind: OrgKind) => void;
  setWholeRoster: (wholeRoster: boolean) => void;
  apply: () => Promise<void>;
}

export function useRosterImport(): RosterImport {
  const [draft, setDraft] = useState<RosterDraft>();
  const [busy, setBusy] = useState<RosterImport['busy']>();
  const [error, setError] = useState<string>();

  async function run(step: RosterImport['busy'], work: () => Promise<RosterDraft>): Promise<void> {
    setBusy(step);
    setError(undefined);
    try {
      setDraft(await work());
    } catch (failure) {
      setError(messageOf(failure));
    } finally {
      setBusy(undefined);
    }
  }

  const read = (file: PickedFile, encoding?: Encoding): Promise<void> =>
    run('reading', async () => {
      if (file.size > MAX_ROSTER_BYTES) throw new Error(ROSTER_TOO_LARGE);
      const preview = await call(rosterRoutes.preview, { file: file.part, query: { encoding } });
      return { file, encoding, preview, wholeRoster: false, imported: false };
    });

  return {
    draft,
    busy,
    error,
    async chooseFile() {
      const file = await pickFile(MAX_ROSTER_BYTES);
      if (!file) return;
      setDraft(undefined);
      await read(file);
    },
    setEncoding: async encoding => draft && read(draft.file, encoding),
    setKind(position, kind) {
      if (!draft) return;
      const newOrgs = draft.preview.newOrgs.map(org =>
        org.position === position ? { ...org, kind } : org
      );
      setDraft({ ...draft, preview: { ...draft.preview, newOrgs } });
    },
    setWholeRoster: wholeRoster => setDraft(draft && { ...draft, wholeRoster }),
    async apply() {
      if (!draft) return;
      const { file, encoding, wholeRoster } = draft;
      const kinds = kindsToQuery(draft.preview.newOrgs);
      await run('importing', async () => {
        const query = { ...kinds, encoding, wholeRoster: String(wholeRoster) };
        const preview = await call(rosterRoutes.import, { file: file.part, query });
        invalidate(adminRoutes.members);
        return { ...draft, preview, imported: true };
      });
    },
  };
}
