import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { readDatabase } from "@/database/accountStorage";
import { parseRoutePosition } from "@/location/routePosition";
import { MarkForm } from "@/spots/components/MarkForm";
import { findMark } from "@/spots/queries";
import { NotFoundScreen } from "@/ui/NotFoundScreen";
import { QueryFallback } from "@/ui/QueryFallback";
import { Screen } from "@/ui/Screen";

function StoredMark({ id }: { id: string }) {
  const { t } = useTranslation("spots");
  // Read once: a live query would replace the form while it closes after a deletion.
  const query = useQuery({
    queryKey: ["mark", id],
    queryFn: () => readDatabase((reader) => findMark(reader, id)),
    networkMode: "always",
    staleTime: Infinity,
    gcTime: 0,
  });
  if (query.data) return <MarkForm mark={query.data} initialPosition={null} />;
  if (query.data === null) return <NotFoundScreen />;
  return (
    <Screen kind="modal" title={t("form.editTitle")}>
      <QueryFallback query={query} />
    </Screen>
  );
}

export function MarkScreen() {
  const params = useLocalSearchParams<{ id?: string; lat?: string; lon?: string }>();
  if (params.id) return <StoredMark key={params.id} id={params.id} />;
  return <MarkForm mark={null} initialPosition={parseRoutePosition(params)} />;
}
