import { FlashList } from "@shopify/flash-list";
import { useInfiniteQuery } from "@tanstack/react-query";
import { router, useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsOnline } from "@/api/queryClient";
import { PostCard } from "@/groups/components/PostCard";
import { PostMenu } from "@/groups/components/PostMenu";
import { createFeedQuery, invalidateAllGroups } from "@/groups/queries";
import { isShared, shareQueueState } from "@/groups/shareQueue";
import { useTimeFormatter } from "@/i18n/timeFormatter";
import { useCurrentTime } from "@/state/useCurrentTime";
import { useStoreSnapshot } from "@/state/useStoreSnapshot";
import { SPACING } from "@/theme/metrics";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Notice } from "@/ui/Notice";
import { QueryFallback } from "@/ui/QueryFallback";
import { Skeleton } from "@/ui/Skeleton";
import { Text } from "@/ui/Text";
import { useLocalAction } from "@/ui/useLocalAction";

interface Props {
  /** Null for the public feed. */
  groupId: string | null;
  header: ReactNode;
}

function FeedAge({ updateTime }: { updateTime: number }) {
  const { t } = useTranslation("groups");
  const age = useTimeFormatter().formatAge(updateTime, useCurrentTime());
  return (
    <Text variant="caption" color="textMuted" align="center">
      {t("feed.age", { age })}
    </Text>
  );
}

function EmptyFeed() {
  const { t } = useTranslation("groups");
  return (
    <EmptyState picture="fish" title={t("feed.emptyTitle")} message={t("feed.emptyMessage")}>
      <Button
        variant="secondary"
        label={t("feed.openLogbook")}
        onPress={() => router.navigate("/logbook")}
      />
    </EmptyState>
  );
}

export function Feed({ groupId, header }: Props) {
  const { t } = useTranslation("groups");
  // A hidden tab stays mounted, and must not refetch for every public share.
  const query = useInfiniteQuery({ ...createFeedQuery(groupId), subscribed: useIsFocused() });
  const refresh = useLocalAction(invalidateAllGroups);
  const isOnline = useIsOnline();
  const { changes } = useStoreSnapshot(shareQueueState);
  const queuedCount = Object.keys(changes).length;
  const items = query.data?.pages
    .flatMap((page) => page.items)
    .filter(({ post }) => !changes[post.recordId] || isShared(changes[post.recordId]));
  const emptyFeed = Object.values(changes).some(isShared) ? null : <EmptyFeed />;
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => String(item.shareId)}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <PostCard post={item.post} accessory={<PostMenu item={item} />} />
        </View>
      )}
      contentContainerStyle={styles.list}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
      onEndReachedThreshold={2}
      refreshing={refresh.isPending && isOnline}
      onRefresh={() => refresh.mutate()}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {queuedCount > 0 && (
            <Notice
              tone="info"
              icon="cloud-upload-outline"
              message={t("feed.queued", { count: queuedCount })}
            />
          )}
          {query.data && (!isOnline || query.isError) && (
            <FeedAge updateTime={query.dataUpdatedAt} />
          )}
        </View>
      }
      ListEmptyComponent={
        items ? emptyFeed : <QueryFallback query={query} skeletonHeights={[420, 200]} />
      }
      ListFooterComponent={query.isFetchingNextPage ? <Skeleton heights={[120]} /> : null}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  item: { paddingBottom: SPACING.md },
});
