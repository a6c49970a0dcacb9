import { colors, space, typography } from '@/theme';

/** The server has sanitised the body. This page's policy is a second wall: no script, no request. */
export function postPage(bodyHtml: string, fontScale: number): string {
  const { fontSize = 0, lineHeight = 0 } = typography.message;
  return `<!doctype html><html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>
html { overflow: hidden; -webkit-text-size-adjust: 100% }
body { display: flow-root; margin: 0; color: ${colors.ink}; overflow-wrap: anywhere;
  font: ${fontSize * fontScale}px/${lineHeight / fontSize} -apple-system, Roboto, system-ui, sans-serif }
p, ul { margin: 0 0 ${space.md}px }
ul { padding-left: ${space.xxl}px }
body > :last-child { margin-bottom: 0 }
a { color: ${colors.brand} }
</style></head><body>${bodyHtml}</body></html>`;
}
