import { TAG_KINDS } from '@campus/contract/people';
import { serviceRoutes } from '@campus/contract/services';
import type { ReactNode } from 'react';
import Banner from '@/components/ui/Banner';
import Card from '@/components/ui/Card';
import Labelled from '@/components/ui/Labelled';
import QueryView from '@/components/ui/QueryView';
import { useQuery } from '@/hooks/useQuery';
import { plural } from '@/lib/plural';
import { topicLabel } from '../service-labels';
import { audienceOf, peopleByTag } from './audience';
import TagChoices from './TagChoices';

interface Props {
  chosen: string[];
  dueAt: number | null;
  error?: string;
  onChange: (tags: string[]) => void;
}

export default function TargetTagsField({ chosen, dueAt, error, onChange }: Props): ReactNode {
  const query = useQuery(serviceRoutes.cohorts);
  const toggle = (tag: string): void =>
    onChange(chosen.includes(tag) ? chosen.filter(other => other !== tag) : [...chosen, tag]);
  return (
    <Labelled
      label="Who it is for"
      error={error}
      hint="A member gets one notice when two tags match, or one tag in the last 7 days before the due date."
    >
      <QueryView query={query}>
        {({ cohorts }) => {
          const tags = peopleByTag(cohorts, chosen);
          const { matching, notified } = audienceOf(cohorts, { targetTags: chosen, dueAt });
          const reach = !chosen.length
            ? 'Choose tags to see how many people it reaches.'
            : `${plural(matching, 'person matches', 'people match')}, and ${plural(notified, 'qualifies', 'qualify')} for the notice now.`;
          return (
            <Card>
              {TAG_KINDS.map(kind => (
                <TagChoices
                  key={kind}
                  title={topicLabel(kind)}
                  tags={tags.filter(([tag]) => tag.startsWith(`${kind}:`))}
                  chosen={chosen}
                  onToggle={toggle}
                />
              ))}
              <Banner
                rounded
                icon="people"
                text={
                  tags.length
                    ? reach
                    : 'Import a roster with grades, majors or stages to choose tags.'
                }
              />
            </Card>
          );
        }}
      </QueryView>
    </Labelled>
  );
}
