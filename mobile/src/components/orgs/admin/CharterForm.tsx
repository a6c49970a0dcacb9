import { ORG_KINDS } from '@campus/contract/conversations';
import { NO_SCOPE, orgCharter, orgRoutes, type Org } from '@campus/contract/orgs';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import ChoiceField from '@/components/ui/ChoiceField';
import Field from '@/components/ui/Field';
import FormActions from '@/components/ui/FormActions';
import Header from '@/components/ui/Header';
import Row from '@/components/ui/Row';
import Screen from '@/components/ui/Screen';
import Section from '@/components/ui/Section';
import Text from '@/components/ui/Text';
import { useForm } from '@/hooks/useForm';
import { useGoBack } from '@/hooks/useGoBack';
import { newId } from '@/lib/ids';
import { toast } from '@/store/feedback.store';
import { ORG_QUERIES } from '@/store/orgs.store';
import { write } from '@/store/writes.store';
import { ORG_KIND_LABELS } from '../org-labels';
import OwnersSection from './OwnersSection';
import ScopeField from './ScopeField';

const LIST = '/admin/organisations';
const KINDS = ORG_KINDS.map(value => ({ value, label: ORG_KIND_LABELS[value].one }));

export default function CharterForm({ org }: { org: Org | undefined }): ReactNode {
  const router = useRouter();
  const goBack = useGoBack(LIST);
  const [id] = useState(org?.id ?? newId);
  const form = useForm(
    orgCharter,
    {
      name: org?.name ?? '',
      kind: org?.kind ?? null,
      scope: org?.scope ?? NO_SCOPE,
      unitName: org?.unitName ?? null,
    },
    { draft: `charter:${org?.id ?? 'new'}` }
  );
  const { values, errors } = form;

  const save = form.submit(async body => {
    const options = { label: `The account ${body.name}`, refresh: ORG_QUERIES };
    const { queued } = await (org
      ? write(orgRoutes.amend, { params: { id }, body }, options)
      : write(orgRoutes.create, { body: { ...body, id } }, options));
    if (!queued) toast(org ? 'Account saved' : 'Account created');
    if (org || queued) goBack();
    else router.replace(`${LIST}/${id}`);
  });

  return (
    <Screen
      scroll
      header={<Header title={org?.name ?? 'New account'} parent={LIST} />}
      footer={<FormActions form={form} label={org ? 'Save' : 'Create account'} onSubmit={save} />}
    >
      <Field label="Name" {...form.field('name')} />
      <ChoiceField
        label="Kind"
        options={KINDS}
        value={values.kind}
        error={errors.kind}
        onChange={kind => form.set('kind', kind)}
      />
      <ScopeField
        scope={values.scope}
        unitName={values.unitName}
        error={errors.scope}
        switchedOff={org?.scope === values.scope && !org.forcing}
        onChange={(scope, unitName) => {
          form.set('scope', scope);
          form.set('unitName', unitName);
        }}
      />
      {org ? (
        <>
          <OwnersSection org={org} />
          <Section>
            <Row icon="eye" title="Open its page" onPress={() => router.push(`/org/${id}`)} />
          </Section>
        </>
      ) : (
        <Text>It works at once, and you own it until you name an owner.</Text>
      )}
    </Screen>
  );
}
