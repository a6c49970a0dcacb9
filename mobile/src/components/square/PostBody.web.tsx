import { useEffect, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { sizes } from '@/theme';
import { postPage } from './post-page';

export default function PostBody({ html }: { html: string }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const [body, setBody] = useState<HTMLElement>();
  const [height, setHeight] = useState<number>(sizes.touch);

  useEffect(() => {
    if (!body) return undefined;
    for (const link of body.querySelectorAll('a')) {
      link.setAttribute('target', '_blank');
      link.setAttribute('rel', 'noreferrer');
    }
    const observer = new ResizeObserver(() => setHeight(body.offsetHeight));
    observer.observe(body);
    return () => observer.disconnect();
  }, [body]);

  return (
    <iframe
      title="Text of the post"
      // Without `allow-scripts`, nothing in the frame can run.
      sandbox="allow-same-origin allow-popups allow-popups-to-escape-sandbox"
      srcDoc={postPage(html, fontScale)}
      onLoad={({ currentTarget }) => setBody(currentTarget.contentDocument?.body)}
      style={{ border: 0, width: '100%', height }}
    />
  );
}
