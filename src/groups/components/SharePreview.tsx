import type { UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { describeError, isNetworkError } from "@/api/errors";
import type { SharePreview as Preview } from "@/api/generated";
import { PostCard } from "@/groups/components/PostCard";
import { useCatchCardExport } from "@/groups/hooks/useCatchCardExport";
import { SPACING } from "@/theme/metrics";
import { PALETTES } from "@/theme/palettes";
import { ThemeOverrideContext } from "@/theme/theme";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { Skeleton } from "@/ui/Skeleton";
import { Text } from "@/ui/Text";

interface Props {
  query: UseQueryResult<Preview>;
  /** Replaces the server's copy of the name, which lacks one that is being typed. */
  displayName?: string;
}

export function SharePreview({ query, displayName }: Props) {
  const { t } = useTranslation(["groups", "common"]);
  const { cardRef, cardThemeName, isExporting, startExport } = useCatchCardExport();
  const post = query.data?.post;

  if (!post && (query.isPaused || isNetworkError(query.error))) {
    return <Notice tone="info" icon="cloud-off-outline" message={t("share.offline")} />;
  }
  if (!post && query.error) {
    const action = { label: t("common:actions.retry"), onPress: () => void query.refetch() };
    return <Notice tone="danger" message={describeError(query.error)} action={action} />;
  }
  if (!post) return <Skeleton heights={[420]} />;

  const author = { ...post.author, displayName: displayName ?? post.author.displayName };
  const backgroundColor = PALETTES[cardThemeName].background;
  const wordmark = (
    <Text variant="label" color="primary" style={styles.wordmark}>
      Leemark
    </Text>
  );
  return (
    <>
      <View ref={cardRef} collapsable={false} style={[styles.frame, { backgroundColor }]}>
        <ThemeOverrideContext value={cardThemeName}>
          <PostCard post={{ ...post, author }} accessory={wordmark} />
        </ThemeOverrideContext>
      </View>
      <Button
        variant="secondary"
        icon="image-outline"
        label={t("share.exportCard")}
        isLoading={isExporting}
        onPress={startExport}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The exported picture gets a margin, and no transparent corners.
  frame: { margin: -SPACING.sm, padding: SPACING.sm },
  wordmark: { flexShrink: 0, paddingRight: SPACING.md },
});
