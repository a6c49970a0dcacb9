import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import Header from '@/components/ui/Header';
import Row from '@/components/ui/Row';
import Screen from '@/components/ui/Screen';
import ClassList, { describeClass } from './ClassList';

/** A school admin's way into every class group, also those that they are not in. */
export default function ClassesScreen(): ReactNode {
  const router = useRouter();
  return (
    <Screen header={<Header title="Class groups" parent="/admin" />}>
      <ClassList
        renderClass={listed => (
          <Row
            icon="school"
            title={listed.name}
            subtitle={describeClass(listed)}
            onPress={() => router.push(`/group/${listed.id}`)}
          />
        )}
      />
    </Screen>
  );
}
