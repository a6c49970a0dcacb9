import { conversationRoutes } from '@campus/contract/conversations';
import { DEFAULT_PIN_MS } from '@campus/contract/messages';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Chip from '@/components/ui/Chip';
import Text from '@/components/ui/Text';
import { useQuery } from '@/hooks/useQuery';
import { plural } from '@/lib/plural';
import { shortDate } from '@/lib/time';
import { serverNow } from '@/store/messaging.store';
import PinSheet from '../PinSheet';

interface Props {
  conversationId: string;
  pinUntil: number | undefined;
  onPinChange: (until: number | undefined) => void;
}

export default function NoticeOptions({ conversationId, pinUntil, onPinChange }: Props): ReactNode {
  const reach = useQuery(conversationRoutes.reach, { params: { id: conversationId } }).data;
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Chip
        label="Pin"
        icon="tack"
        selected={pinUntil !== undefined}
        onPress={() => onPinChange(pinUntil ? undefined : serverNow() + DEFAULT_PIN_MS)}
      />
      {pinUntil !== undefined && (
        <Chip
          label={`Until ${shortDate(pinUntil)}`}
          icon="calendar-outline"
          onPress={() => setChoosing(true)}
        />
      )}
      <Text variant="meta" style={styles.reach}>
        Reaches {reach ? plural(reach.people, 'person', 'people') : 'every follower'}
      </Text>
      {choosing && (
        <PinSheet
          until={pinUntil}
          action="Done"
          onChoose={onPinChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  reach: { flexGrow: 1, textAlign: 'right' },
});
