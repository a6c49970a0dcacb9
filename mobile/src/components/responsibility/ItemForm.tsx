import {
  itemFields,
  responsibilityRoutes,
  type ItemFields,
  type ResponsibilityItem,
} from '@campus/contract/responsibility';
import { useState, type ReactNode } from 'react';
import OrgMatrix from '@/components/orgs/OrgMatrix';
import ServiceList from '@/components/services/ServiceList';
import Button from '@/components/ui/Button';
import ChoiceField from '@/components/ui/ChoiceField';
import Field from '@/components/ui/Field';
import FormActions from '@/components/ui/FormActions';
import Header from '@/components/ui/Header';
import PickerField from '@/components/ui/PickerField';
import Screen from '@/components/ui/Screen';
import { useForm } from '@/hooks/useForm';
import { useGoBack } from '@/hooks/useGoBack';
import { newId } from '@/lib/ids';
import { toast } from '@/store/feedback.store';
import { write } from '@/store/writes.store';
import { LEVEL_CHOICES, STATUS_CHOICES } from './item-labels';

const LIST = '/admin/responsibility';

type Named = ResponsibilityItem['owner'];

export default function ItemForm({ item }: { item: ResponsibilityItem | undefined }): ReactNode {
  const goBack = useGoBack(LIST);
  const [id] = useState(item?.id ?? newId);
  const stored = {
    need: item?.need ?? '',
    level: item?.level ?? 'school',
    status: item?.status ?? 'planned',
    note: item?.note ?? '',
    ownerOrgId: item?.owner.id ?? null,
    ownerName: item?.owner.name ?? 'Choose an organisation',
    serviceId: item?.service?.id ?? null,
    serviceName: item?.service?.name ?? 'None',
  };
  const form = useForm(itemFields, stored, { draft: `responsibility:${item?.id ?? 'new'}` });
  const { values, errors } = form;

  const save = form.submit(async body => {
    const { list, get, create, update } = responsibilityRoutes;
    const options = { label: `The item ${body.need}`, text: body.note, refresh: [list, get] };
    // Only what was edited, so that new notes do not undo a status that someone else set meanwhile.
    const edited = Object.entries(body).filter(
      ([name, value]) => value !== stored[name as keyof ItemFields]
    );
    const { queued } = await (item
      ? write(update, { params: { id }, body: Object.fromEntries(edited) }, options)
      : write(create, { body: { ...body, id } }, options));
    if (!queued) toast('Item saved');
    goBack();
  });

  function setOwner(org: Named, close: () => void): void {
    form.set('ownerOrgId', org.id);
    form.set('ownerName', org.name);
    close();
  }
  function setService(service: Named | null, close: () => void): void {
    form.set('serviceId', service?.id ?? null);
    form.set('serviceName', service?.name ?? 'None');
    close();
  }

  return (
    <Screen
      scroll
      header={<Header title={item ? 'Edit item' : 'New item'} parent={LIST} />}
      footer={<FormActions form={form} label="Save" onSubmit={save} />}
    >
      <Field label="Need" {...form.field('need')} />
      <Field multiline label="Notes" {...form.field('note')} />
      <ChoiceField
        label="Status"
        options={STATUS_CHOICES}
        value={values.status}
        onChange={status => form.set('status', status)}
      />
      <ChoiceField
        label="Level"
        options={LEVEL_CHOICES}
        value={values.level}
        onChange={level => form.set('level', level)}
      />
      <PickerField label="Owner" value={values.ownerName} error={errors.ownerOrgId}>
        {close => <OrgMatrix onPick={org => setOwner(org, close)} />}
      </PickerField>
      <PickerField
        label="Service"
        value={values.serviceName}
        error={errors.serviceId}
        hint="Optional. The item then shows how many found that service useful."
      >
        {close => (
          <ServiceList
            header={
              <Button variant="tinted" label="None" onPress={() => setService(null, close)} />
            }
            onPick={service => setService(service, close)}
          />
        )}
      </PickerField>
    </Screen>
  );
}
