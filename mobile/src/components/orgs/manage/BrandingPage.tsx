import { branding } from '@campus/contract/orgs';
import type { ReactNode } from 'react';
import ChoiceField from '@/components/ui/ChoiceField';
import Field from '@/components/ui/Field';
import FormActions from '@/components/ui/FormActions';
import Row from '@/components/ui/Row';
import Screen from '@/components/ui/Screen';
import Section from '@/components/ui/Section';
import { useForm } from '@/hooks/useForm';
import { pickImages } from '@/services/image.service';
import { toast, toastError } from '@/store/feedback.store';
import { configureOrg, setBanner } from '@/store/orgs.store';
import { colors } from '@/theme';
import OrgBanner from '../OrgBanner';
import type { PageProps } from './ManageScreen';
import MenuLinksField from './MenuLinksField';

const SWATCHES = [
  { label: 'Teal', value: colors.brand },
  { label: 'Blue', value: colors.blue },
  { label: 'Green', value: colors.green },
  { label: 'Orange', value: colors.yellow },
  { label: 'Red', value: colors.red },
];

const typedBranding = branding.omit({ bannerUrl: true });

export default function BrandingPage({ org, header }: PageProps): ReactNode {
  const { intro, color, menuLinks } = org;
  const form = useForm(typedBranding, { intro, color, menuLinks }, { draft: `branding:${org.id}` });
  const typedColor = branding.shape.color.safeParse(form.values.color).data;

  const save = form.submit(async body => {
    const { queued } = await configureOrg(org, body);
    form.reset();
    if (!queued) toast('Branding saved');
  });
  const chooseBanner = (): Promise<unknown> =>
    pickImages(1)
      .then(([image]) => image && setBanner(org, image))
      .catch(toastError);

  return (
    <Screen
      scroll
      header={header}
      footer={<FormActions form={form} label="Save" onSubmit={save} />}
    >
      <Section>
        <OrgBanner org={{ ...org, color: typedColor ?? color }} />
        <Row
          icon="image"
          title="Choose a banner"
          subtitle="It is saved at once"
          onPress={chooseBanner}
        />
        {org.bannerUrl ? (
          <Row
            destructive
            icon="trash"
            title="Remove the banner"
            onPress={() => configureOrg(org, { bannerUrl: null }).catch(toastError)}
          />
        ) : null}
      </Section>
      <Field multiline label="Introduction" {...form.field('intro')} />
      <ChoiceField<string>
        label="Colour"
        options={SWATCHES}
        value={typedColor}
        onChange={value => form.set('color', value)}
      />
      <Field
        label="Colour code"
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.field('color')}
      />
      <MenuLinksField
        links={form.values.menuLinks}
        errors={form.errors}
        onChange={links => form.set('menuLinks', links)}
      />
    </Screen>
  );
}
