import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { describeError } from "@/api/errors";
import { useLiveQuery } from "@/database/useLiveQuery";
import { DataAge } from "@/forecast/components/DataAge";
import { getServices } from "@/services/services";
import { ImportNotice } from "@/spots/components/ImportNotice";
import { MarkIllustration } from "@/spots/components/MarkIllustration";
import { MySpotRow } from "@/spots/components/MySpotRow";
import { exportGpx, importGpx } from "@/spots/gpxTransfer";
import { useSpotWindows } from "@/spots/hooks/useSpotWindows";
import { type MySpot, selectMySpots } from "@/spots/queries";
import { rankSpots } from "@/spots/spotRanking";
import { useCurrentTime } from "@/state/useCurrentTime";
import { SPACING } from "@/theme/metrics";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { IconButton } from "@/ui/IconButton";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { Skeleton } from "@/ui/Skeleton";
import { useLocalAction } from "@/ui/useLocalAction";

async function pickAndImportGpx() {
  const file = await getServices().sharing.pickFile();
  return file && importGpx(file);
}

function RankedList({ spots }: { spots: MySpot[] }) {
  const currentTime = useCurrentTime();
  const { data, error } = useSpotWindows(spots);
  const rankedSpots = rankSpots(spots, data?.windows ?? [], currentTime);
  const firstWindow = rankedSpots[0].window;
  return (
    <FlatList
      data={rankedSpots}
      keyExtractor={({ spot }) => spot.id}
      renderItem={({ item }) => <MySpotRow {...item} currentTime={currentTime} />}
      contentContainerStyle={styles.margins}
      ListHeaderComponent={
        firstWindow && (
          <View style={styles.header}>
            <DataAge weatherRunTime={firstWindow.weatherRunTime} {...{ error, currentTime }} />
          </View>
        )
      }
    />
  );
}

export function MySpotsScreen() {
  const { t } = useTranslation("spots");
  const { data: spots, error } = useLiveQuery(selectMySpots);
  const gpxImport = useMutation({ mutationFn: pickAndImportGpx });
  const gpxExport = useLocalAction(exportGpx);
  const hasSpots = !!spots?.length;
  const openNewMark = () => router.push("/spots/edit");
  const buttonProps = { variant: "secondary", size: "small", style: styles.button } as const;

  const footer = (
    <>
      <ImportNotice counts={gpxImport.data} error={gpxImport.error} onClose={gpxImport.reset} />
      <View style={styles.buttons}>
        <Button
          {...buttonProps}
          icon="tray-arrow-down"
          label={t("import.action")}
          isLoading={gpxImport.isPending}
          onPress={() => gpxImport.mutate()}
        />
        {hasSpots && (
          <Button
            {...buttonProps}
            icon="export-variant"
            label={t("list.export")}
            onPress={() => gpxExport.mutate()}
          />
        )}
      </View>
    </>
  );

  return (
    <Screen
      title={t("list.title")}
      subtitle={hasSpots ? t("list.subtitle") : undefined}
      actions={<IconButton icon="plus" label={t("list.add")} onPress={openNewMark} />}
      isScrollable={!hasSpots}
      footer={footer}
    >
      {!!error && <Notice tone="danger" message={describeError(error)} />}
      {!spots && !error && <Skeleton />}
      {hasSpots && <RankedList spots={spots} />}
      {spots?.length === 0 && (
        <EmptyState
          picture={<MarkIllustration />}
          title={t("list.emptyTitle")}
          message={t("list.emptyMessage")}
        >
          <Button label={t("list.openMap")} onPress={() => router.dismissTo("/map")} />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: SPACING.lg },
  header: { marginBottom: SPACING.md },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  button: { flexGrow: 1, paddingHorizontal: SPACING.md },
});
