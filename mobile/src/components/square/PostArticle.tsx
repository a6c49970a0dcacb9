import type { Post } from '@campus/contract/square';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Card from '@/components/ui/Card';
import ChipRow from '@/components/ui/ChipRow';
import ImageViewer from '@/components/ui/ImageViewer';
import Text from '@/components/ui/Text';
import Touchable from '@/components/ui/Touchable';
import { sizes } from '@/theme';
import Byline from './Byline';
import ImageGrid from './ImageGrid';
import LikeButton from './LikeButton';
import PostBody from './PostBody';
import PostFacts from './PostFacts';

export default function PostArticle({ post }: { post: Post }): ReactNode {
  const router = useRouter();
  const [viewed, setViewed] = useState<string>();
  const { org, images } = post;
  return (
    <Card>
      {org ? (
        <Touchable role="link" onPress={() => router.push(`/org/${org.id}`)} style={styles.account}>
          <Byline of={post} />
        </Touchable>
      ) : (
        <Byline of={post} />
      )}
      <Text selectable role="heading" variant="title">
        {post.title}
      </Text>
      <PostFacts post={post} />
      {post.bodyHtml ? <PostBody html={post.bodyHtml} /> : null}
      <ImageGrid
        urls={images}
        over={(url, index) => (
          <Touchable
            aria-label={`Image ${index + 1} of ${images.length}`}
            onPress={() => setViewed(url)}
            style={StyleSheet.absoluteFill}
          />
        )}
      />
      {post.status === 'published' && (
        <ChipRow flush>
          <LikeButton post={post} />
        </ChipRow>
      )}
      <ImageViewer url={viewed} onClose={() => setViewed(undefined)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  account: { minHeight: sizes.touch },
});
