import { ORG_KINDS, type OrgKind } from '@campus/contract/conversations';
import type { NewRosterOrg } from '@campus/contract/roster';
import { useState, type ReactNode } from 'react';
import { ORG_KIND_LABELS } from '@/components/orgs/org-labels';
import ActionSheet from '@/components/ui/ActionSheet';
import Row from '@/components/ui/Row';
import Section from '@/components/ui/Section';
import { plural } from '@/lib/plural';

interface Props {
  orgs: NewRosterOrg[];
  disabled: boolean;
  onChoose: (position: number, kind: OrgKind) => void;
}

const SHOWN_AT_A_TIME = 30;

export default function NewOrgsSection({ orgs, disabled, onChoose }: Props): ReactNode {
  const [shown, setShown] = useState(SHOWN_AT_A_TIME);
  const [chosen, setChosen] = useState<NewRosterOrg>();
  if (!orgs.length) return null;
  return (
    <>
      <Section
        title={plural(orgs.length, 'new organisation')}
        footnote="Each gets an account that its people follow. Tap one to change its kind."
      >
        {orgs.slice(0, shown).map(org => (
          <Row
            key={org.position}
            title={org.name}
            subtitle={ORG_KIND_LABELS[org.kind].one}
            icon={ORG_KIND_LABELS[org.kind].icon}
            disabled={disabled}
            onPress={() => setChosen(org)}
          />
        ))}
        {orgs.length > shown && (
          <Row title="Show more" onPress={() => setShown(shown + SHOWN_AT_A_TIME)} />
        )}
      </Section>
      <ActionSheet
        visible={!!chosen}
        title={chosen?.name ?? ''}
        onClose={() => setChosen(undefined)}
        actions={ORG_KINDS.map(kind => ({
          label: ORG_KIND_LABELS[kind].one,
          icon: ORG_KIND_LABELS[kind].icon,
          onPress: () => chosen && onChoose(chosen.position, kind),
        }))}
      />
    </>
  );
}
