import { nameSome, splitMemberNumbers, worksWithRoster } from '@campus/contract/groups';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describePerson } from '@/components/people/describe-person';
import PeopleList from '@/components/people/PeopleList';
import Avatar from '@/components/ui/Avatar';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import CheckRow from '@/components/ui/CheckRow';
import Row from '@/components/ui/Row';
import Section from '@/components/ui/Section';
import Sheet from '@/components/ui/Sheet';
import { plural } from '@/lib/plural';
import { useProfile } from '@/store/session.store';
import { space } from '@/theme';
import ChosenChips from './ChosenChips';
import ClassList from './ClassList';
import NumbersSheet from './NumbersSheet';
import { includes, toggled, type Selection } from './selection';

interface Props {
  selection: Selection;
  onChange: (selection: Selection) => void;
  isClass: boolean;
}

const CLASS_NOTE = 'This changes the roster. A student who is in another class moves to this one.';

/** The three ways of choosing a group's people: by name, by class and by member number. */
export default function MemberChooser({ selection, onChange, isClass }: Props): ReactNode {
  const profile = useProfile();
  const hasRoster = !!profile && worksWithRoster(profile);
  const [sheet, setSheet] = useState<'people' | 'classes' | 'numbers'>();
  const close = (): void => setSheet(undefined);
  const { people, classes } = selection;
  const leftOut = splitMemberNumbers(selection.pasted);
  const done = (count: number): ReactNode => (
    <Button label={count ? `Done (${count})` : 'Done'} onPress={close} />
  );

  return (
    <>
      <Section title="Members" footnote={isClass ? CLASS_NOTE : undefined}>
        <Row icon="person-add" title="Choose people" onPress={() => setSheet('people')} />
        {hasRoster && !isClass && (
          <Row icon="school" title="Add a whole class" onPress={() => setSheet('classes')} />
        )}
        {hasRoster && (
          <Row icon="clipboard" title="Paste member numbers" onPress={() => setSheet('numbers')} />
        )}
      </Section>
      {leftOut.length > 0 && !sheet && (
        <Banner
          rounded
          tone="yellow"
          icon="alert-circle"
          text={`Pasted but not chosen: ${nameSome(leftOut)}`}
          action={{ label: 'Review', onPress: () => setSheet('numbers') }}
        />
      )}
      <ChosenChips selection={selection} withClasses={!isClass} onChange={onChange} />

      <Sheet
        scroll={false}
        visible={sheet === 'people'}
        title="Choose people"
        onClose={close}
        footer={done(people.length)}
      >
        <PeopleList
          withoutMe
          renderPerson={person => (
            <View style={styles.row}>
              <CheckRow
                title={person.displayName}
                subtitle={describePerson(person)}
                leading={<Avatar name={person.displayName} url={person.avatarUrl} />}
                checked={includes(people, person)}
                onChange={() => onChange({ ...selection, people: toggled(people, person) })}
              />
            </View>
          )}
        />
      </Sheet>
      <Sheet
        scroll={false}
        visible={sheet === 'classes'}
        title="Add a whole class"
        onClose={close}
        footer={done(classes.length)}
      >
        <ClassList
          renderClass={listed => (
            <View style={styles.row}>
              <CheckRow
                title={listed.name}
                subtitle={plural(listed.studentCount, 'student')}
                checked={includes(classes, listed)}
                onChange={() => onChange({ ...selection, classes: toggled(classes, listed) })}
              />
            </View>
          )}
        />
      </Sheet>
      {sheet === 'numbers' && (
        <NumbersSheet selection={selection} onChange={onChange} onClose={close} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: space.lg } });
