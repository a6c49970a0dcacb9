import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import Header from '@/components/ui/Header';
import Row from '@/components/ui/Row';
import Screen from '@/components/ui/Screen';
import Section from '@/components/ui/Section';
import { plural } from '@/lib/plural';
import { askToSignOut } from '@/store/profile.store';
import { refreshAccount, useSession } from '@/store/session.store';
import { useWrites } from '@/store/writes.store';
import ProfileCard from './ProfileCard';
import RunAccountsSection from './RunAccountsSection';

export default function MeScreen(): ReactNode {
  const router = useRouter();
  const account = useSession(state => state.account);
  const unsent = useWrites(state => state.writes.length);
  useFocusEffect(useCallback(() => void refreshAccount(), []));
  const open = (path: string) => (): void => router.push(path);

  if (!account?.profile) return null;
  return (
    <Screen tab scroll header={<Header large title="Me" />}>
      <ProfileCard profile={account.profile} email={account.email} />
      {/* An admin owns every imported account, and has the whole list under Organisations. */}
      {account.profile.isAdmin ? (
        <Section>
          <Row
            icon="shield-checkmark"
            tone="amber"
            title="School administration"
            onPress={open('/admin')}
          />
        </Section>
      ) : (
        <RunAccountsSection />
      )}
      <Section title="What I've written">
        <Row icon="newspaper" title="My posts" onPress={open('/my/posts')} />
        <Row icon="chatbox-ellipses" title="My comments" onPress={open('/my/comments')} />
        <Row icon="chatbubbles" title="My messages" onPress={open('/my/messages')} />
        {unsent > 0 && (
          <Row
            icon="cloud-upload"
            tone="yellow"
            title="Unsent changes"
            subtitle={plural(unsent, 'change')}
            onPress={open('/my/unsent')}
          />
        )}
      </Section>
      <Section title="Settings">
        <Row
          icon="notifications"
          tone="blue"
          title="Notifications"
          onPress={open('/my/notifications')}
        />
        <Row icon="key" tone="blue" title="Change password" onPress={open('/my/password')} />
      </Section>
      <Section>
        <Row destructive icon="log-out" title="Sign out" onPress={askToSignOut} />
      </Section>
    </Screen>
  );
}
