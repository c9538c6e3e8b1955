import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { deleteCatch } from "@/catches/catchActions";
import { CatchHero } from "@/catches/components/CatchHero";
import { RecordFallback } from "@/catches/components/RecordFallback";
import { SyncFlag } from "@/catches/components/SyncFlag";
import { useCatchText } from "@/catches/hooks/useCatchText";
import { useDeletion } from "@/catches/hooks/useDeletion";
import { findCatch, findSession, isPersonalBest } from "@/catches/queries";
import type { Reader } from "@/database/Database";
import { useLiveQuery } from "@/database/useLiveQuery";
import { AudienceSummary } from "@/groups/components/AudienceSummary";
import { ConditionsCard } from "@/logbook/components/ConditionsCard";
import { DetailActions } from "@/logbook/components/DetailActions";
import { MapCard } from "@/logbook/components/MapCard";
import { RecordIssues } from "@/logbook/components/RecordIssues";
import { TideCard } from "@/logbook/components/TideCard";
import { useFieldText } from "@/logbook/hooks/useFieldText";
import { SPACING } from "@/theme/metrics";
import { Card } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { ListSection } from "@/ui/ListSection";
import { closeScreen } from "@/ui/navigation";
import { Reading } from "@/ui/Reading";
import { Screen } from "@/ui/Screen";
import { StatusBadge } from "@/ui/StatusBadge";
import { Text } from "@/ui/Text";
import { useUnitFormatter } from "@/units/unitFormatter";

async function findCatchDetails(reader: Reader, id: string) {
  const record = await findCatch(reader, id);
  if (!record) return null;
  return {
    record,
    session: await findSession(reader, record.sessionId),
    isBest: await isPersonalBest(reader, record),
  };
}

export function CatchScreen() {
  const { t } = useTranslation(["catches", "logbook"]);
  const { formatQuantity } = useUnitFormatter();
  const { describeSpecies } = useCatchText();
  const { formatField, getLabel } = useFieldText();
  const id = String(useLocalSearchParams().id);
  const query = useLiveQuery(findCatchDetails, id);
  const confirmDeletion = useDeletion(
    { title: t("delete.title"), message: t("delete.message") },
    async () => {
      await deleteCatch(id);
      closeScreen();
    },
  );
  if (!query.data) return <RecordFallback query={query} />;

  const { record, session, isBest } = query.data;
  const time = Date.parse(record.time);
  return (
    <Screen
      title={formatField("time", record)}
      actions={
        <DetailActions
          sharePath={{ pathname: "/share", params: { catchId: id } }}
          editPath={{ pathname: "/catches/edit", params: { id } }}
        />
      }
    >
      <RecordIssues recordId={id} />
      <CatchHero record={record} heightFraction={0.32} />
      <Text role="heading" variant="title">
        {describeSpecies(record)}
      </Text>
      <View style={styles.badges}>
        <StatusBadge
          tone="info"
          icon={record.released ? "waves" : "basket-outline"}
          label={t(record.released ? "released" : "kept")}
        />
        {isBest && <StatusBadge tone="info" icon="trophy-outline" label={t("personalBest")} />}
        <SyncFlag state={record.syncState} />
      </View>
      <AudienceSummary recordId={id} sessionId={record.sessionId} />
      <Card style={styles.sizes}>
        <Reading
          label={t("fields.lengthCm")}
          {...formatQuantity("length", record.lengthCm)}
          style={styles.size}
        />
        <Reading
          label={t("fields.weightKg")}
          {...formatQuantity("weight", record.weightKg)}
          style={styles.size}
        />
      </Card>
      <ConditionsCard {...record} isSynced={record.syncState === "synced"} />
      <TideCard record={record} period={{ start: time, end: time }} catchTimes={[time]} />
      <MapCard catches={[record]} isPinPressable={false} />
      <ListSection>
        {(["bait", "technique"] as const).map(
          (name) =>
            record[name] && (
              <ListRow key={name} title={getLabel(name)} value={formatField(name, record)} />
            ),
        )}
        {record.notes !== "" && <ListRow title={t("fields.notes")} subtitle={record.notes} />}
        {session && !session.isImplicit && (
          <ListRow
            title={t("logbook:trip.untitled")}
            value={session.spotName}
            onPress={() =>
              router.dismissTo({ pathname: "/sessions/[id]", params: { id: session.id } })
            }
          />
        )}
        <ListRow
          isDestructive
          icon="delete-outline"
          title={t("delete.action")}
          onPress={confirmDeletion}
        />
      </ListSection>
    </Screen>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.sm },
  sizes: { flexDirection: "row", paddingVertical: SPACING.md },
  size: { flex: 1 },
});
