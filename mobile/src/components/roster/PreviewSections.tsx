import { ENCODING_LABELS, ENCODINGS, type Encoding } from '@campus/contract/roster';
import { useState, type ReactNode } from 'react';
import ActionSheet from '@/components/ui/ActionSheet';
import FormError from '@/components/ui/FormError';
import Row from '@/components/ui/Row';
import Section from '@/components/ui/Section';
import SwitchRow from '@/components/ui/SwitchRow';
import type { RosterDraft, RosterImport } from '@/hooks/useRosterImport';
import ChangesSection from './ChangesSection';
import NewOrgsSection from './NewOrgsSection';
import TallyRow from './TallyRow';

interface Props {
  draft: RosterDraft;
  roster: RosterImport;
}

export default function PreviewSections({ draft, roster }: Props): ReactNode {
  const [choosingEncoding, setChoosingEncoding] = useState(false);
  const { problems, encoding, ignoredColumns, newOrgs, missing } = draft.preview;
  const disabled = !!roster.busy;
  return (
    <>
      {problems.count ? (
        <>
          <FormError message="Nothing was imported. Correct the file, and choose it again." />
          <Section>
            <TallyRow
              startsOpen
              label={problems.count === 1 ? 'problem' : 'problems'}
              tally={problems}
            />
          </Section>
        </>
      ) : (
        <>
          <ChangesSection title="Preview" draft={draft} />
          {missing.count > 0 && (
            <Section>
              <SwitchRow
                title="This is the whole roster"
                subtitle="Suspend everyone who is not in the file"
                value={draft.wholeRoster}
                disabled={disabled}
                onChange={roster.setWholeRoster}
              />
            </Section>
          )}
          <NewOrgsSection orgs={newOrgs} disabled={disabled} onChoose={roster.setKind} />
        </>
      )}
      {(encoding !== null || ignoredColumns.length > 0) && (
        <Section title="How the file was read">
          {encoding !== null && (
            <Row
              title={`Encoding: ${ENCODING_LABELS[encoding as Encoding] ?? encoding.toUpperCase()}`}
              subtitle="Change it if names look wrong"
              disabled={disabled}
              onPress={() => setChoosingEncoding(true)}
            />
          )}
          {ignoredColumns.length > 0 && (
            <Row title="Ignored columns" subtitle={ignoredColumns.join(', ')} />
          )}
        </Section>
      )}
      <ActionSheet
        visible={choosingEncoding}
        title="Read the file as"
        onClose={() => setChoosingEncoding(false)}
        actions={ENCODINGS.map(option => ({
          label: ENCODING_LABELS[option],
          onPress: () => roster.setEncoding(option),
        }))}
      />
    </>
  );
}
