import { MAX_POST_IMAGES } from '@campus/contract/square';
import type { ReactNode } from 'react';
import Button from '@/components/ui/Button';
import IconButton from '@/components/ui/IconButton';
import { useAction } from '@/hooks/useAction';
import { discardImage, pickImages, type LocalImage } from '@/services/image.service';
import ImageGrid from '../ImageGrid';

interface Props {
  images: LocalImage[];
  onChange: (images: LocalImage[]) => void;
}

export default function ImagesField({ images, onChange }: Props): ReactNode {
  const { busy, run } = useAction();
  const room = MAX_POST_IMAGES - images.length;
  function remove(uri: string): void {
    onChange(images.filter(image => image.uri !== uri));
    void discardImage({ uri });
  }
  return (
    <>
      <ImageGrid
        urls={images.map(image => image.uri)}
        over={(uri, index) => (
          <IconButton
            icon="close"
            label={`Remove image ${index + 1}`}
            disabled={busy}
            onPress={() => remove(uri)}
          />
        )}
      />
      <Button
        variant="outline"
        icon="images"
        label={`Add images (${images.length}/${MAX_POST_IMAGES})`}
        disabled={room === 0}
        loading={busy}
        onPress={() => run(async () => onChange([...images, ...(await pickImages(room))]))}
      />
    </>
  );
}
