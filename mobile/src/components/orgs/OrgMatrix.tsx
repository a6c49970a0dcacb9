import { orgRoutes, type OrgSummary } from '@campus/contract/orgs';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import ListCard from '@/components/ui/ListCard';
import PagedList from '@/components/ui/PagedList';
import SearchField from '@/components/ui/SearchField';
import Text from '@/components/ui/Text';
import { useSearch } from '@/hooks/useSearch';
import { space } from '@/theme';
import { ORG_KIND_LABELS } from './org-labels';
import OrgRow from './OrgRow';

interface Props {
  onPick: (org: OrgSummary) => void;
  /** Above the accounts, until something is typed. */
  header?: ReactNode;
  /** Runs with a pull to refresh, for what the header shows. */
  onRefresh?: () => unknown;
}

/** Every account of the school, grouped by kind, under a search field. */
export default function OrgMatrix({ onPick, header, onRefresh }: Props): ReactNode {
  const [typed, setTyped] = useState('');
  const query = useSearch(orgRoutes.list, typed);
  const refresh = async (): Promise<void> =>
    void (await Promise.all([query.refresh(), onRefresh?.()]));
  return (
    <PagedList
      query={{ ...query, refresh }}
      gap={space.sm}
      header={
        <>
          <SearchField
            label="Search accounts"
            maxLength={100}
            value={typed}
            onChangeText={setTyped}
          />
          {!typed && header}
        </>
      }
      renderItem={(org, index) => (
        <>
          {query.items[index - 1]?.kind !== org.kind && (
            <Text role="heading" variant="overline" style={styles.kind}>
              {ORG_KIND_LABELS[org.kind].many}
            </Text>
          )}
          <ListCard>
            <OrgRow org={org} onPress={() => onPick(org)} />
          </ListCard>
        </>
      )}
      empty={
        typed
          ? { icon: 'search', title: 'No account by that name', message: 'Try fewer words.' }
          : {
              icon: 'business',
              title: 'No accounts yet',
              message:
                'A school admin creates them for departments, colleges, clubs and companies.',
            }
      }
    />
  );
}

const styles = StyleSheet.create({
  kind: { paddingHorizontal: space.xs, paddingVertical: space.sm },
});
