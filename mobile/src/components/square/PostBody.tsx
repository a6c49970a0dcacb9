import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { WebView } from 'react-native-webview';
import { openWebLink } from '@/components/ui/web-links';
import { sizes } from '@/theme';
import { postPage } from './post-page';

// The app's own script is injected from outside the page, so the page's policy lets it run.
const REPORT_HEIGHT = `new ResizeObserver(() =>
  ReactNativeWebView.postMessage(String(document.body.offsetHeight))
).observe(document.body); true;`;

function openOutside({ url }: { url: string }): boolean {
  const isOwnPage = url === 'about:blank';
  if (!isOwnPage) openWebLink(url, { mail: true });
  return isOwnPage;
}

export default function PostBody({ html }: { html: string }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const [height, setHeight] = useState<number>(sizes.touch);
  return (
    <WebView
      source={{ html: postPage(html, fontScale) }}
      // Every address comes to `openOutside`; one off this list would go straight to the system.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={openOutside}
      setSupportMultipleWindows={false}
      injectedJavaScript={REPORT_HEIGHT}
      onMessage={({ nativeEvent }) => setHeight(Number(nativeEvent.data))}
      scrollEnabled={false}
      textZoom={100}
      containerStyle={{ flex: 0, height }}
    />
  );
}
