import { MAX_ROSTER_BYTES, MAX_ROSTER_ROWS } from '@campus/contract/roster';
import type { ReactNode } from 'react';
import Row from '@/components/ui/Row';
import Section from '@/components/ui/Section';
import Text from '@/components/ui/Text';
import { plural } from '@/lib/plural';

export default function ColumnGuide(): ReactNode {
  return (
    <>
      <Text>
        Choose a CSV or Excel (.xlsx) file with one person a row, up to{' '}
        {plural(MAX_ROSTER_ROWS, 'row')} and {MAX_ROSTER_BYTES / 2 ** 20} MB. You see what it would
        change before anything is saved.
      </Text>
      <Section title="Required columns">
        <Row title="Member number" subtitle="The student or staff number, formatted as text" />
        <Row title="Real name" subtitle="Or a given name and a family name column" />
        <Row title="E-mail" subtitle="The school address, which gets the verification code" />
      </Section>
      <Section
        title="Optional columns"
        footnote="Headings can be in English or Chinese, in any order."
      >
        <Row title="Role" subtitle="Student or staff" />
        <Row title="Grade, Major, Stage" subtitle="Such as 3, CS and undergrad" />
        <Row title="Class, Organisations" subtitle="Separate several with |, as in A|B" />
      </Section>
    </>
  );
}
