import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { TrophyCard } from "@/trophies/components/TrophyCard";
import { TROPHIES_QUERY } from "@/trophies/queries";
import { QueryFallback } from "@/ui/QueryFallback";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";

export function TrophiesScreen() {
  const { t } = useTranslation("trophies");
  const query = useQuery({ ...TROPHIES_QUERY, refetchOnMount: "always" });
  const trophies = query.data;
  const earnedCount = trophies?.filter(({ earnedAt }) => earnedAt).length;
  return (
    <Screen
      title={t("title")}
      subtitle={trophies && t("progress", { current: earnedCount, target: trophies.length })}
    >
      {trophies ? (
        <>
          {trophies.map((trophy) => (
            <TrophyCard key={trophy.kind} trophy={trophy} />
          ))}
          <Text variant="caption" color="textMuted" align="center">
            {t("syncHint")}
          </Text>
        </>
      ) : (
        <QueryFallback query={query} skeletonHeights={[124, 124, 124, 124]} />
      )}
    </Screen>
  );
}
