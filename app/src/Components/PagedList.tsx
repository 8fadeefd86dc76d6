import type {Page} from '@vms/core/api/page';
import {useMemo, type ReactElement, type ReactNode} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {space} from '../constant/theme';
import {useRefresh} from '../hooks/useRefresh';
import Column from './Column';
import ErrorState from './ErrorState';
import Loaded, {type QueryResult} from './Loaded';
import SkeletonRows from './SkeletonRows';

export interface PagedResult<Item> extends QueryResult<{pages: Page<Item>[]}> {
  hasNextPage: boolean;
  fetchNextPage(): unknown;
}

interface Props<Item> {
  query: PagedResult<Item>;
  renderItem(item: Item): ReactElement;
  empty: ReactNode;
  /** Scrolls with the list, above it. */
  header?: ReactNode;
  /** What else a pull should refresh. */
  onRefresh?(): unknown;
}

/** A virtualised list that loads pages as it scrolls. It goes in `<Screen scroll={false}>`. */
export default function PagedList<Item extends {id: string}>({
  query,
  renderItem,
  empty,
  header,
  onRefresh,
}: Props<Item>): ReactElement {
  const {currentData, error, isFetching, hasNextPage, fetchNextPage, refetch} =
    query;
  const items = useMemo(
    () => currentData?.pages.flatMap(page => page.items) ?? [],
    [currentData],
  );
  const refreshControl = useRefresh(() =>
    Promise.all([refetch(), onRefresh?.()]),
  );
  const more = error ? (
    <ErrorState error={error} onRetry={fetchNextPage} busy={isFetching} />
  ) : (
    <SkeletonRows count={1} />
  );

  return (
    <FlatList
      data={items}
      keyExtractor={item => item.id}
      renderItem={({item}) => renderItem(item)}
      ListHeaderComponent={header ? <Column>{header}</Column> : null}
      ListEmptyComponent={
        <Column>
          <Loaded query={query}>{() => empty}</Loaded>
        </Column>
      }
      ListFooterComponent={hasNextPage ? more : null}
      onEndReached={() => {
        if (hasNextPage && !error) fetchNextPage();
      }}
      onEndReachedThreshold={1}
      windowSize={9}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    gap: space.gap,
    paddingHorizontal: space.gutter,
    paddingTop: 8,
    paddingBottom: space.section,
  },
});
