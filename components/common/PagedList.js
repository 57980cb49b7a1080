import { FlashList } from '@shopify/flash-list';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { COLORS, SPACING } from '../../styles/tokens';
import Footnote from './Footnote';
import GroupedRow from './GroupedRow';
import MessageCard from './MessageCard';
import Notice from './Notice';
import QueryFallback from './QueryFallback';

function NextPageStatus({ query }) {
  const isOffline = useIsOffline();
  if (!query.hasNextPage) return null;
  if (isOffline) return <Footnote icon="cloud-offline-outline" text="Reconnect to see more." />;
  if (query.isFetchNextPageError && !query.isFetching) {
    return (
      <Notice
        variant="danger"
        message="We couldn't load more."
        actionLabel="Try again"
        onAction={() => query.fetchNextPage()}
      />
    );
  }
  return <ActivityIndicator aria-label="Loading more" color={COLORS.primary} />;
}

/**
 * A virtualised list of an infinite query that uses CURSOR_PAGINATION, with the states of
 * QueryView. Use it in a ScreenLayout with `isScrollable={false}`.
 *
 * @param {object} props
 * @param {(item: object) => string} [props.getGroupTitle] Consecutive items with one title share a
 *   card under it; an empty title has no heading. Without it, `renderRow` draws each item's card.
 */
export default function PagedList({
  query,
  subject,
  skeleton,
  empty,
  header,
  getGroupTitle,
  renderRow,
}) {
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh();
  const items = query.data ?? [];

  function renderItem({ item, index }) {
    if (!getGroupTitle) return <View style={styles.section}>{renderRow(item)}</View>;
    const groupTitle = getGroupTitle(item);
    const isInGroup = (neighbour) => neighbour && getGroupTitle(neighbour) === groupTitle;
    return (
      <GroupedRow
        groupTitle={groupTitle}
        isFirst={!isInGroup(items[index - 1])}
        isLast={!isInGroup(items[index + 1])}
      >
        {renderRow(item)}
      </GroupedRow>
    );
  }

  async function handleEndReached() {
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    // Requesting a page would cancel a refresh in progress and keep its stale rows.
    if (query.isFetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderItem}
      ListHeaderComponent={header && <View style={styles.section}>{header}</View>}
      ListEmptyComponent={
        query.data ? (
          <MessageCard {...empty} />
        ) : (
          <QueryFallback query={query} subject={subject} skeleton={skeleton} />
        )
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      onEndReached={handleEndReached}
      // By default a new first item is inserted above the viewport, where nobody sees it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom: SPACING.xl + insets.bottom }]}
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs },
  section: { gap: SPACING.section, paddingBottom: SPACING.section },
});
