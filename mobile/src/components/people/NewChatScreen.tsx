import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import Header from '@/components/ui/Header';
import Row from '@/components/ui/Row';
import Screen from '@/components/ui/Screen';
import Section from '@/components/ui/Section';
import { useAction } from '@/hooks/useAction';
import { useProfile } from '@/store/session.store';
import { colors } from '@/theme';
import { chatPathFor } from './open-chat';
import PeopleList from './PeopleList';
import PersonRow from './PersonRow';

export default function NewChatScreen(): ReactNode {
  const router = useRouter();
  const school = useProfile()?.school.name;
  const { busy, run } = useAction();
  const [chosenId, setChosenId] = useState<string>();
  const open = (userId: string): Promise<void> =>
    run(async () => {
      setChosenId(userId);
      router.replace(await chatPathFor(userId));
    });

  return (
    <Screen header={<Header title="New chat" subtitle={school} />}>
      <PeopleList
        withoutMe
        header={
          <Section>
            <Row icon="people" title="New group" onPress={() => router.replace('/new-group')} />
            <Row icon="qr-code" title="Scan to join" onPress={() => router.replace('/scan')} />
          </Section>
        }
        renderPerson={person => (
          <PersonRow
            person={person}
            trailing={
              busy && person.id === chosenId ? (
                <ActivityIndicator color={colors.brand} aria-label="Opening" />
              ) : null
            }
            onPress={() => open(person.id)}
          />
        )}
      />
    </Screen>
  );
}
