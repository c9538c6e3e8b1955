import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Post } from "@/api/generated";
import { Avatar } from "@/groups/components/Avatar";
import { CatchStrip } from "@/groups/components/CatchStrip";
import { CatchFacts, ConditionFacts } from "@/groups/components/PostFacts";
import { PostHero } from "@/groups/components/PostHero";
import { PostLocation } from "@/groups/components/PostLocation";
import { useAnglerName } from "@/groups/hooks/useAnglerName";
import { joinTexts } from "@/i18n/joinTexts";
import { useTimeFormatter } from "@/i18n/timeFormatter";
import { SPACING } from "@/theme/metrics";
import { Card } from "@/ui/Card";
import { Text } from "@/ui/Text";

interface Props {
  post: Post;
  /** At the trailing edge of the header. */
  accessory: ReactNode;
}

function usePostSubtitle({ date, fishCount, recordType, whereabouts }: Post): string {
  const { t } = useTranslation("groups");
  const { formatDate, formatTime, formatTimeRange } = useTimeFormatter();
  const { start, end, utcOffsetMinutes = 0 } = whereabouts ?? {};
  return joinTexts([
    date && formatDate(date, "withYear"),
    start &&
      (end ? formatTimeRange(start, end, utcOffsetMinutes) : formatTime(start, utcOffsetMinutes)),
    recordType === "session" &&
      (fishCount > 0 ? t("post.fishCount", { count: fishCount }) : t("post.blank")),
  ]);
}

/** A shared trip or catch, the same in a feed, in the preview and in the exported picture. */
export function PostCard({ post, accessory }: Props) {
  const { author, catches, whereabouts } = post;
  const getAnglerName = useAnglerName();
  const subtitle = usePostSubtitle(post);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedCatch = catches.find(({ id }) => id === selectedId) ?? catches.at(0);
  return (
    <Card testID="post" style={styles.card}>
      <View style={styles.header}>
        <Avatar angler={author} />
        <View style={styles.titles}>
          <Text variant="strong" numberOfLines={1}>
            {getAnglerName(author)}
          </Text>
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        </View>
        {accessory}
      </View>
      {selectedCatch && (
        <PostHero sharedCatch={selectedCatch} isTall={catches.some(({ photoId }) => photoId)} />
      )}
      {selectedCatch && catches.length > 1 && (
        <CatchStrip catches={catches} selectedId={selectedCatch.id} onSelect={setSelectedId} />
      )}
      {selectedCatch && <CatchFacts sharedCatch={selectedCatch} />}
      {whereabouts?.conditions && <ConditionFacts conditions={whereabouts.conditions} />}
      <PostLocation whereabouts={whereabouts} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: "hidden", padding: 0 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingTop: SPACING.md,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
  titles: { flex: 1 },
});
