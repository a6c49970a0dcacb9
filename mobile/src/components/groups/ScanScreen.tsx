import { joinCodeIn } from '@campus/contract/groups';
import { useRouter } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import Field from '@/components/ui/Field';
import Header from '@/components/ui/Header';
import Screen from '@/components/ui/Screen';
import Scanner from './Scanner';

export default function ScanScreen(): ReactNode {
  const router = useRouter();
  const [link, setLink] = useState('');
  const [unreadable, setUnreadable] = useState<'scan' | 'link'>();
  const leaving = useRef(false);

  // Only the code is taken: a scanned address is never opened.
  function follow(text: string, source: 'scan' | 'link'): void {
    const code = joinCodeIn(text);
    if (!code) return setUnreadable(source);
    if (!leaving.current) router.replace(`/join/${code}`);
    leaving.current = true;
  }

  return (
    <Screen scroll header={<Header title="Scan to join" />}>
      <Scanner onScan={text => follow(text, 'scan')} />
      {unreadable === 'scan' && (
        <Banner rounded tone="yellow" icon="alert-circle" text="That QR code is not a group's." />
      )}
      <Field
        label="Or paste a join link"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        value={link}
        error={unreadable === 'link' ? 'Paste the whole link. It has /join/ in it.' : undefined}
        onChangeText={text => {
          setLink(text);
          setUnreadable(undefined);
        }}
        onSubmitEditing={() => follow(link, 'link')}
      />
      <Button variant="outline" label="Find group" onPress={() => follow(link, 'link')} />
    </Screen>
  );
}
