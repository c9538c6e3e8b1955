import { useTranslation } from "react-i18next";

import { type ExportFormat, exportLogbook } from "@/logbook/exportLogbook";
import { ListRow } from "@/ui/ListRow";
import { ListSection } from "@/ui/ListSection";
import { showToast } from "@/ui/Toast";
import { useLocalAction } from "@/ui/useLocalAction";

const ICONS = { csv: "table-large", gpx: "map-marker-path" } as const;

export function ExportSection() {
  const { t } = useTranslation("logbook");
  const exporting = useLocalAction(async (format: ExportFormat) => {
    if (!(await exportLogbook(format))) showToast(t("export.nothing"), "info");
  });
  return (
    <ListSection title={t("export.title")} footer={t("export.footer")}>
      {(["csv", "gpx"] as const).map((format) => (
        <ListRow
          key={format}
          icon={ICONS[format]}
          title={t(`export.${format}`)}
          disabled={exporting.isPending}
          onPress={() => exporting.mutate(format)}
        />
      ))}
    </ListSection>
  );
}
