import { serviceFields, serviceRoutes, type Service } from '@campus/contract/services';
import { useState, type ReactNode } from 'react';
import Button from '@/components/ui/Button';
import DateTimeField from '@/components/ui/DateTimeField';
import Field from '@/components/ui/Field';
import FormActions from '@/components/ui/FormActions';
import Header from '@/components/ui/Header';
import Screen from '@/components/ui/Screen';
import { webAddressField } from '@/components/ui/web-links';
import { useForm } from '@/hooks/useForm';
import { useGoBack } from '@/hooks/useGoBack';
import { newId } from '@/lib/ids';
import { confirm, toast, toastError } from '@/store/feedback.store';
import { SERVICE_QUERIES } from '@/store/services.store';
import { write } from '@/store/writes.store';
import TargetTagsField from './TargetTagsField';

const LIST = '/admin/services';

const splitTags = (typed: string): string[] => typed.split(/[,;，；、]/).filter(tag => tag.trim());

export default function ServiceForm({ service }: { service: Service | undefined }): ReactNode {
  const goBack = useGoBack(LIST);
  const [id] = useState(service?.id ?? newId);
  const form = useForm(
    serviceFields,
    {
      name: service?.name ?? '',
      description: service?.description ?? '',
      url: service?.url ?? '',
      serviceTags: service?.serviceTags.join(', ') ?? '',
      targetTags: service?.targetTags ?? [],
      dueAt: service?.dueAt ?? null,
    },
    {
      draft: `service:${service?.id ?? 'new'}`,
      toInput: values => ({ ...values, serviceTags: splitTags(values.serviceTags) }),
    }
  );
  const { values, errors } = form;

  const save = form.submit(async body => {
    const { queued } = await write(
      serviceRoutes.save,
      { params: { id }, body },
      { label: `The service ${body.name}`, text: body.description, refresh: SERVICE_QUERIES }
    );
    if (!queued) toast('Service saved');
    goBack();
  });

  async function remove({ name }: Service): Promise<void> {
    const agreed = await confirm({
      title: `Remove ${name}?`,
      message: 'Members will no longer find it. Its responsibility items stay.',
      action: 'Remove',
      destructive: true,
    });
    if (!agreed) return;
    await write(
      serviceRoutes.remove,
      { params: { id } },
      { label: `Remove ${name}`, refresh: SERVICE_QUERIES }
    );
    form.reset();
    goBack();
  }

  return (
    <Screen
      scroll
      header={<Header title={service ? 'Edit service' : 'New service'} parent={LIST} />}
      footer={<FormActions form={form} label="Save" onSubmit={save} />}
    >
      <Field label="Name" {...form.field('name')} />
      <Field multiline label="Description" {...form.field('description')} />
      <Field {...webAddressField} label="Link or form" {...form.field('url')} />
      <Field
        label="Tags"
        hint="What it is about, with commas between: schedule, grades, applications."
        autoCapitalize="none"
        {...form.field('serviceTags')}
      />
      <DateTimeField
        label="Due date"
        hint="Optional. It ranks higher in its last 7 days."
        value={values.dueAt}
        error={errors.dueAt}
        onChange={dueAt => form.set('dueAt', dueAt)}
      />
      <TargetTagsField
        chosen={values.targetTags}
        dueAt={values.dueAt}
        error={errors.targetTags}
        onChange={tags => form.set('targetTags', tags)}
      />
      {service && (
        <Button
          variant="dangerTinted"
          label="Remove service"
          onPress={() => remove(service).catch(toastError)}
        />
      )}
    </Screen>
  );
}
