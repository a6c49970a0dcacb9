import type { ReviewItem } from '@campus/contract/square';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';
import { plural } from '@/lib/plural';
import { approvePost, takeDownPost } from '@/store/square.store';
import { space } from '@/theme';
import PostCard from '../PostCard';
import ReasonSheet from '../ReasonSheet';

export default function ReviewCard({ item }: { item: ReviewItem }): ReactNode {
  const { id, reportCount, reasons } = item;
  const { busy, run } = useAction();
  const [refusing, setRefusing] = useState(false);
  const [approval, refusal] =
    item.status === 'pending' ? (['Approve', 'Reject'] as const) : (['Keep', 'Take down'] as const);
  const footer = (
    <>
      {item.sendsNotice && (
        <Banner
          rounded
          tone="amber"
          icon="megaphone"
          text="Approving it also sends a notice to every follower."
        />
      )}
      {reportCount > 0 && (
        <Banner
          rounded
          tone="red"
          icon="flag"
          text={`${plural(reportCount, 'report')}: ${reasons.join(' · ')}`}
        />
      )}
      <View style={styles.actions}>
        <Button
          small
          variant="outline"
          label={refusal}
          onPress={() => setRefusing(true)}
          style={styles.action}
        />
        <Button
          small
          label={approval}
          loading={busy}
          onPress={() => run(() => approvePost(id))}
          style={styles.action}
        />
      </View>
      {refusing && (
        <ReasonSheet
          action={refusal}
          targetId={id}
          onSubmit={reason => takeDownPost(id, reason)}
          onClose={() => setRefusing(false)}
        />
      )}
    </>
  );
  return <PostCard post={item} footer={footer} />;
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
});
