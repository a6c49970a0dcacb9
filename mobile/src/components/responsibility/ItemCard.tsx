import type { ResponsibilityItem } from '@campus/contract/responsibility';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import ChipRow from '@/components/ui/ChipRow';
import StatusPill from '@/components/ui/StatusPill';
import Text from '@/components/ui/Text';
import { dateAndTime } from '@/lib/time';
import { space } from '@/theme';
import { LEVEL_LABELS, STATUS_LOOKS } from './item-labels';

interface Props {
  item: ResponsibilityItem;
  onChangeStatus: () => void;
  onEdit: () => void;
}

export default function ItemCard({ item, onChangeStatus, onEdit }: Props): ReactNode {
  const { service } = item;
  const action = { small: true, variant: 'tinted', style: styles.action } as const;
  return (
    <Card role="article" aria-label={item.need}>
      <ChipRow wrap flush>
        <StatusPill {...STATUS_LOOKS[item.status]} />
        <StatusPill label={LEVEL_LABELS[item.level]} />
      </ChipRow>
      <Text variant="section">{item.need}</Text>
      <Text variant="preview">Owner: {item.owner.name}</Text>
      {service && (
        <Text variant="preview">
          {service.name}: {service.useful.toLocaleString('en')} useful,{' '}
          {service.notUseful.toLocaleString('en')} not useful
        </Text>
      )}
      {item.note ? <Text numberOfLines={4}>{item.note}</Text> : null}
      <Text variant="meta">Updated {dateAndTime(item.updatedAt)}</Text>
      <View style={styles.actions}>
        <Button {...action} label="Change status" onPress={onChangeStatus} />
        <Button {...action} label="Notes and details" onPress={onEdit} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1, flexShrink: 1 },
});
