import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { LinkMenu } from "@/logbook/components/LinkMenu";
import { IconButton } from "@/ui/IconButton";

export function LogbookActions() {
  const { t } = useTranslation(["logbook", "regulations"]);
  return (
    <>
      <LinkMenu
        icon="dots-horizontal"
        label={t("links.more")}
        entries={[
          { title: t("bests.title"), icon: "medal-outline", path: "/logbook/bests" },
          { title: t("links.trophies"), icon: "trophy-outline", path: "/trophies" },
          { title: t("regulations:title"), icon: "ruler", path: "/regulations" },
          { title: t("export.title"), icon: "export-variant", path: "/logbook/export" },
        ]}
      />
      <IconButton
        icon="chart-bar"
        label={t("links.analysis")}
        onPress={() => router.push("/analysis")}
      />
      <LinkMenu
        icon="plus"
        label={t("add.title")}
        entries={[
          { title: t("add.catch"), icon: "camera-outline", path: "/catches/new" },
          { title: t("add.plan"), icon: "calendar-clock", path: "/sessions/plan" },
          { title: t("add.pastTrip"), icon: "history", path: "/sessions/edit" },
        ]}
      />
    </>
  );
}
