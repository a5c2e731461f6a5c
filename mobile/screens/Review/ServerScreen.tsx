import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Screen } from '../../components/base/Screen';
import { spacing } from '../../constants/theme';
import { RefetchError } from './RefetchError';
import { ServerState } from './ServerState';
import { useRefreshControl } from './useRefreshControl';

interface Props<Data> {
  header: ReactNode;
  /** Shown in every state. */
  filters?: ReactNode;
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** A scrolling screen for one server query, with pull to refresh. */
export function ServerScreen<Data>({ header, filters, query, children }: Props<Data>) {
  return (
    <Screen isScrollable={false} header={header}>
      <ScrollView contentContainerStyle={styles.content} refreshControl={useRefreshControl(query)}>
        {filters}
        <RefetchError query={query} />
        {query.data ? children(query.data) : <ServerState query={query} />}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg, gap: spacing.md },
});
