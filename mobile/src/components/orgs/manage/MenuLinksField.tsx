import { MAX_MENU_LINKS, type MenuLink } from '@campus/contract/orgs';
import type { ReactNode } from 'react';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Field from '@/components/ui/Field';
import Labelled from '@/components/ui/Labelled';
import { webAddressField } from '@/components/ui/web-links';
import type { FormErrors } from '@/hooks/useForm';

interface Props {
  links: MenuLink[];
  errors: FormErrors;
  onChange: (links: MenuLink[]) => void;
}

export default function MenuLinksField({ links, errors, onChange }: Props): ReactNode {
  const edit = (index: number, change: Partial<MenuLink>): void =>
    onChange(links.map((link, at) => (at === index ? { ...link, ...change } : link)));
  return (
    <Labelled label="Menu links" hint={`Up to ${MAX_MENU_LINKS}, shown on the account's page.`}>
      {links.map((link, index) => (
        <Card key={index}>
          <Field
            label={`Label of link ${index + 1}`}
            value={link.label}
            error={errors[`menuLinks.${index}.label`]}
            onChangeText={label => edit(index, { label })}
          />
          <Field
            {...webAddressField}
            label={`Address of link ${index + 1}`}
            value={link.url}
            error={errors[`menuLinks.${index}.url`]}
            onChangeText={url => edit(index, { url })}
          />
          <Button
            small
            variant="plain"
            label={`Remove link ${index + 1}`}
            onPress={() => onChange(links.filter(other => other !== link))}
          />
        </Card>
      ))}
      {links.length < MAX_MENU_LINKS && (
        <Button
          variant="tinted"
          icon="add"
          label="Add a link"
          onPress={() => onChange([...links, { label: '', url: '' }])}
        />
      )}
    </Labelled>
  );
}
