import { NO_SCOPE } from '@campus/contract/orgs';
import type { ReactNode } from 'react';
import Row from '@/components/ui/Row';
import Screen from '@/components/ui/Screen';
import Section from '@/components/ui/Section';
import SwitchRow from '@/components/ui/SwitchRow';
import { plural } from '@/lib/plural';
import { confirm, toastError } from '@/store/feedback.store';
import { configureOrg } from '@/store/orgs.store';
import type { PageProps } from './ManageScreen';

export default function FollowersPage({ org, header }: PageProps): ReactNode {
  const everyone = `Everyone in ${org.unitName ?? 'the school'}`;

  async function setForcing(forcing: boolean): Promise<void> {
    const question = {
      title: 'Stop forced following?',
      message: 'People who did not choose to follow will stop getting your notices.',
      action: 'Stop',
      destructive: true,
    };
    if (forcing || (await confirm(question)))
      await configureOrg(org, { forcing }).catch(toastError);
  }

  return (
    <Screen scroll header={header}>
      <Section footnote="A school admin ties an account to a roster unit or to the whole school.">
        <Row icon="people" title={plural(org.followers, 'follower')} />
        {org.scope === NO_SCOPE ? (
          <Row
            icon="lock-open"
            title="Nobody is made to follow"
            subtitle="People choose for themselves"
          />
        ) : (
          <SwitchRow
            icon="lock-closed"
            title="Forced following"
            subtitle={`${everyone} follows and cannot unfollow`}
            value={org.forcing}
            onChange={setForcing}
          />
        )}
      </Section>
    </Screen>
  );
}
