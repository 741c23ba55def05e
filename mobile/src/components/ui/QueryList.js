import { LegendList } from '@legendapp/list/react-native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHeldWhileCovered } from '../../hooks/useHeldWhileCovered';
import { Hint } from './Hint';
import { Loaded } from './Loaded';

function keyOfItem(item) {
  return item.id;
}

/**
 * A long list from a `useQuery` result, with its four states, paging and pull to refresh.
 * `items` overrides the query's own, after filtering or grouping; `cards` spaces them out.
 */
export function QueryList({ query, items, hint, header, cards, renderItem, ...props }) {
  const [isRefreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    await query.refetch();
    setRefreshing(false);
  }

  return useHeldWhileCovered(
    <LegendList
      data={(query.data && (items ?? query.data.items)) ?? []}
      renderItem={({ item, index }) => (
        <View style={cards && styles.card}>{renderItem(item, index)}</View>
      )}
      extraData={renderItem}
      keyExtractor={keyOfItem}
      estimatedItemSize={cards ? 96 : 68}
      recycleItems={false}
      ListHeaderComponent={header ? <View style={cards && styles.card}>{header}</View> : null}
      ListEmptyComponent={<Loaded query={query}>{() => <Hint {...hint} />}</Loaded>}
      onEndReached={query.loadMore}
      onRefresh={refresh}
      refreshing={isRefreshing}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={cards ? styles.padded : undefined}
      {...props}
    />,
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  padded: { paddingTop: 16, paddingBottom: 6 },
  card: { paddingHorizontal: 16, paddingBottom: 10 },
});
