import type { ReactNode } from 'react';
import Section from '@/components/ui/Section';
import type { RosterDraft } from '@/hooks/useRosterImport';
import TallyRow from './TallyRow';

export default function ChangesSection({
  title,
  draft,
}: {
  title: string;
  draft: RosterDraft;
}): ReactNode {
  const { added, changed, unchanged, missing, outsideDomain, newClasses } = draft.preview;
  return (
    <Section title={title}>
      <TallyRow label="added" tally={added} />
      <TallyRow label="changed" tally={changed} />
      <TallyRow label="unchanged" tally={{ count: unchanged, examples: [] }} />
      <TallyRow
        label={`not in the file, ${draft.wholeRoster ? 'suspended' : 'kept'}`}
        tally={missing}
      />
      {outsideDomain.count > 0 && (
        <TallyRow label="with an outside e-mail address" tally={outsideDomain} />
      )}
      <TallyRow label={newClasses.count === 1 ? 'new class' : 'new classes'} tally={newClasses} />
    </Section>
  );
}
