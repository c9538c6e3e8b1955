import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { GroupDetails } from "@/api/generated";
import { Avatar } from "@/groups/components/Avatar";
import { useAnglerName } from "@/groups/hooks/useAnglerName";
import { type Ranking, rankMembers, type Standing } from "@/groups/leaderboard";
import { useCatalogueNames } from "@/species/hooks/useCatalogueNames";
import { RADIUS, SPACING } from "@/theme/metrics";
import { useColors } from "@/theme/theme";
import { Card } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { Text } from "@/ui/Text";
import { useUnitFormatter } from "@/units/unitFormatter";

const RANKINGS: Ranking[] = ["species", "length"];

interface RowProps {
  standing: Standing;
  ranking: Ranking;
  topScore: number;
}

function StandingRow({ standing: { member, rank, score }, ranking, topScore }: RowProps) {
  const backgroundColor = useColors()[rank === 1 ? "primary" : "waveLight"];
  const getAnglerName = useAnglerName();
  const { getSpeciesName } = useCatalogueNames();
  const { formatQuantity } = useUnitFormatter();
  const longestCatch = ranking === "length" ? member.longestCatch : null;
  return (
    <View accessible testID="standing" style={styles.row}>
      <Text variant="strong" color="textMuted" align="center" style={styles.rank}>
        {rank}
      </Text>
      <Avatar angler={member} />
      <View style={styles.details}>
        <View style={styles.heading}>
          <View style={styles.name}>
            <Text variant="strong" numberOfLines={2}>
              {getAnglerName(member)}
            </Text>
            {rank === 1 && <Icon name="crown" size={18} color="primary" />}
          </View>
          <Text variant="section">
            {longestCatch ? formatQuantity("length", score).text : score}
          </Text>
        </View>
        {longestCatch && (
          <Text variant="caption" color="textMuted">
            {getSpeciesName(longestCatch.species)}
          </Text>
        )}
        <View style={[styles.bar, { backgroundColor, width: `${(100 * score) / topScore}%` }]} />
      </View>
    </View>
  );
}

export function Leaderboard({ group }: { group: GroupDetails }) {
  const { t } = useTranslation("groups");
  const [ranking, setRanking] = useState<Ranking>("species");
  const standings = rankMembers(group.members, ranking);
  const title = t("leaderboard.title", { year: group.seasonYear });
  return (
    <Card>
      <Text role="heading" variant="section">
        {title}
      </Text>
      <SegmentedControl
        label={title}
        fill="primaryContainer"
        options={RANKINGS.map((value) => ({ value, label: t(`leaderboard.${value}`) }))}
        value={ranking}
        onChange={setRanking}
      />
      {standings.map((standing) => (
        <StandingRow
          key={standing.member.id}
          standing={standing}
          ranking={ranking}
          topScore={standings[0].score}
        />
      ))}
      <Text variant="caption" color="textMuted">
        {t(standings.length > 0 ? "leaderboard.hint" : "leaderboard.empty")}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  rank: { minWidth: 16 },
  details: { flex: 1 },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
  name: { flexDirection: "row", alignItems: "center", gap: SPACING.xs, maxWidth: "100%" },
  bar: { height: 6, marginTop: SPACING.xs, borderRadius: RADIUS.pill },
});
