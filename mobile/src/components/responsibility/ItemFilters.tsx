import type { ItemFilter } from '@campus/contract/responsibility';
import { useState, type ReactNode } from 'react';
import OrgMatrix from '@/components/orgs/OrgMatrix';
import ActionSheet from '@/components/ui/ActionSheet';
import Button from '@/components/ui/Button';
import Chip from '@/components/ui/Chip';
import ChipRow from '@/components/ui/ChipRow';
import Sheet from '@/components/ui/Sheet';
import { LEVEL_CHOICES, LEVEL_LABELS, STATUS_CHOICES, STATUS_LOOKS } from './item-labels';

interface Props {
  filter: ItemFilter;
  onChange: (filter: ItemFilter) => void;
}

const ANY = { level: 'Any level', ownerOrgId: 'Any owner', status: 'Any status' };

export default function ItemFilters({ filter, onChange }: Props): ReactNode {
  const [open, setOpen] = useState<keyof ItemFilter>();
  const [ownerName, setOwnerName] = useState('');
  const close = (): void => setOpen(undefined);
  function choose(change: ItemFilter): void {
    onChange({ ...filter, ...change });
    close();
  }
  const chip = (name: keyof ItemFilter, chosen: string | undefined): ReactNode => (
    <Chip
      icon="chevron-down"
      label={chosen ?? ANY[name]}
      selected={!!chosen}
      onPress={() => setOpen(name)}
    />
  );
  const menu = (
    name: 'level' | 'status',
    title: string,
    choices: { value: string; label: string }[]
  ): ReactNode => (
    <ActionSheet
      visible={open === name}
      title={title}
      onClose={close}
      actions={[{ value: undefined, label: ANY[name] }, ...choices].map(({ value, label }) => ({
        label,
        onPress: () => choose({ [name]: value }),
      }))}
    />
  );

  return (
    <>
      <ChipRow>
        {chip('level', filter.level && LEVEL_LABELS[filter.level])}
        {chip('ownerOrgId', filter.ownerOrgId && ownerName)}
        {chip('status', filter.status && STATUS_LOOKS[filter.status].label)}
      </ChipRow>
      {menu('level', 'Level', LEVEL_CHOICES)}
      {menu('status', 'Status', STATUS_CHOICES)}
      <Sheet scroll={false} visible={open === 'ownerOrgId'} title="Owner" onClose={close}>
        <OrgMatrix
          header={
            <Button
              variant="tinted"
              label={ANY.ownerOrgId}
              onPress={() => choose({ ownerOrgId: undefined })}
            />
          }
          onPick={({ id, name }) => {
            setOwnerName(name);
            choose({ ownerOrgId: id });
          }}
        />
      </Sheet>
    </>
  );
}
