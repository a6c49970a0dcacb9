import { useState, type ReactNode } from 'react';
import Button from '@/components/ui/Button';
import Field, { type FieldProps } from '@/components/ui/Field';
import Row from '@/components/ui/Row';
import Sheet from '@/components/ui/Sheet';
import ClassList, { describeClass } from './ClassList';

type Props = Omit<FieldProps, 'label'> & { onChangeText: (name: string) => void };

/** A class group's name is a roster class: picked from the roster, or typed to add one. */
export default function ClassNameField(field: Props): ReactNode {
  const [picking, setPicking] = useState(false);
  return (
    <>
      <Field label="Class name" hint="A new name adds that class to the roster." {...field} />
      <Button
        variant="tinted"
        icon="school"
        label="Pick a roster class"
        onPress={() => setPicking(true)}
      />
      <Sheet
        scroll={false}
        visible={picking}
        title="Pick a class"
        onClose={() => setPicking(false)}
      >
        <ClassList
          renderClass={listed => (
            <Row
              title={listed.name}
              subtitle={describeClass(listed)}
              trailing={null}
              disabled={!listed.unclaimed}
              onPress={() => {
                field.onChangeText(listed.name);
                setPicking(false);
              }}
            />
          )}
        />
      </Sheet>
    </>
  );
}
