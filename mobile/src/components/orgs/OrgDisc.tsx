import type { OrgSummary } from '@campus/contract/orgs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Icon from '@/components/ui/Icon';
import { colors, radius, sizes } from '@/theme';
import { ORG_KIND_LABELS } from './org-labels';

interface Props {
  org: Pick<OrgSummary, 'kind' | 'color'>;
  size?: number;
}

/** An owner may choose any colour, and a white icon is lost on a pale one. */
function isPale(color: string): boolean {
  const channel = (at: number): number => parseInt(color.slice(at, at + 2), 16);
  return 0.299 * channel(1) + 0.587 * channel(3) + 0.114 * channel(5) > 150;
}

export default function OrgDisc({ org, size = sizes.avatar.medium }: Props): ReactNode {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: org.color }]}>
      <Icon
        name={ORG_KIND_LABELS[org.kind].icon}
        size={size / 2}
        color={isPale(org.color) ? colors.ink : colors.onBrand}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
