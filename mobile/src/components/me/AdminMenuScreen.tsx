import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import Header from '@/components/ui/Header';
import type { IconName } from '@/components/ui/Icon';
import Row from '@/components/ui/Row';
import Screen from '@/components/ui/Screen';
import Section from '@/components/ui/Section';
import { useProfile } from '@/store/session.store';

type Entry = [page: string, icon: IconName, title: string, subtitle: string];

const MENU: Record<string, Entry[]> = {
  People: [
    ['roster', 'cloud-upload', 'Import roster', 'From a CSV or Excel file'],
    ['members', 'people', 'Members', 'Roster entries, suspensions and admins'],
    ['classes', 'school', 'Class groups', 'Their owners and members'],
    ['organisations', 'business', 'Organisations', 'Departments, colleges, clubs and companies'],
  ],
  Square: [
    ['moderation', 'shield-checkmark', 'Moderation', 'Pending and reported posts'],
    ['resources', 'globe', 'External resources', 'Links and feeds from outside bodies'],
  ],
  Services: [
    ['services', 'grid', 'Services', 'What is offered, and to whom'],
    ['responsibility', 'clipboard', 'Responsibility list', 'Who owns each need, and its status'],
  ],
};

export default function AdminMenuScreen(): ReactNode {
  const router = useRouter();
  const school = useProfile()?.school.name;
  return (
    <Screen scroll header={<Header title="School administration" subtitle={school} parent="/me" />}>
      {Object.entries(MENU).map(([heading, entries]) => (
        <Section key={heading} title={heading}>
          {entries.map(([page, icon, title, subtitle]) => (
            <Row
              key={page}
              icon={icon}
              title={title}
              subtitle={subtitle}
              onPress={() => router.push(`/admin/${page}`)}
            />
          ))}
        </Section>
      ))}
    </Screen>
  );
}
