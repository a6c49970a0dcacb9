import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import FormError from '@/components/ui/FormError';
import Header from '@/components/ui/Header';
import Screen from '@/components/ui/Screen';
import { useRosterImport } from '@/hooks/useRosterImport';
import { plural } from '@/lib/plural';
import { confirm } from '@/store/feedback.store';
import ChangesSection from './ChangesSection';
import ColumnGuide from './ColumnGuide';
import PreviewSections from './PreviewSections';

export default function RosterImportScreen(): ReactNode {
  const router = useRouter();
  const roster = useRosterImport();
  const { draft, busy } = roster;
  const canImport = draft && !draft.imported && !draft.preview.problems.count;

  async function importFile(): Promise<void> {
    const suspending = draft?.wholeRoster ? draft.preview.missing.count : 0;
    const agreed =
      !suspending ||
      (await confirm({
        title: `Suspend ${plural(suspending, 'person', 'people')}?`,
        message: 'They are not in this file. They are signed out until a later file lists them.',
        action: 'Suspend',
        destructive: true,
      }));
    if (agreed) await roster.apply();
  }

  return (
    <Screen
      scroll
      header={<Header title="Import roster" subtitle={draft?.file.name} parent="/admin" />}
      footer={
        <>
          <FormError message={roster.error} />
          {canImport && (
            <Button
              label="Import"
              loading={busy === 'importing'}
              disabled={!!busy}
              onPress={importFile}
            />
          )}
          {draft?.imported && (
            <Button label="See members" onPress={() => router.push('/admin/members')} />
          )}
          <Button
            label={draft ? 'Choose another file' : 'Choose a file'}
            variant={canImport || draft?.imported ? 'plain' : undefined}
            loading={busy === 'reading'}
            disabled={!!busy}
            onPress={roster.chooseFile}
          />
        </>
      }
    >
      {!draft && <ColumnGuide />}
      {draft?.imported && (
        <>
          <Banner rounded tone="green" icon="checkmark-circle" text="The roster is imported." />
          <ChangesSection title="What changed" draft={draft} />
        </>
      )}
      {draft && !draft.imported && <PreviewSections draft={draft} roster={roster} />}
    </Screen>
  );
}
