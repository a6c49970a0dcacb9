import type { NotificationSettings } from '@campus/contract/accounts';
import type { ReactNode } from 'react';
import Header from '@/components/ui/Header';
import Screen from '@/components/ui/Screen';
import Section from '@/components/ui/Section';
import SwitchRow from '@/components/ui/SwitchRow';
import { toastError } from '@/store/feedback.store';
import { setNotification } from '@/store/profile.store';
import { useProfile } from '@/store/session.store';

export default function NotificationsScreen(): ReactNode {
  const settings = useProfile()?.notifications;
  if (!settings) return null;
  const setting = (
    name: keyof NotificationSettings
  ): { value: boolean; onChange: (on: boolean) => void } => ({
    value: settings[name],
    onChange: on => void setNotification(name, on).catch(toastError),
  });

  return (
    <Screen scroll header={<Header title="Notifications" parent="/me" />}>
      <Section
        title="Alerts"
        footnote="Alerts arrive while the app is running. Unread badges count either way."
      >
        <SwitchRow
          icon="chatbubbles"
          title="Chat"
          subtitle="Direct and group messages"
          {...setting('chatAlerts')}
        />
        <SwitchRow
          icon="megaphone"
          tone="amber"
          title="Notices"
          subtitle="App messages from organisations and services"
          {...setting('noticeAlerts')}
        />
      </Section>
      <Section
        title="E-mail"
        footnote="The e-mail names the sender and the group, never the message's text."
      >
        <SwitchRow
          icon="mail"
          tone="blue"
          title="Reminders from staff"
          subtitle="When you haven't read a tracked message and the app is closed"
          {...setting('reminderEmails')}
        />
      </Section>
    </Screen>
  );
}
