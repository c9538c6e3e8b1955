import { useTranslation } from "react-i18next";

import { GpxError, MAX_FILE_SIZE_MB, MAX_WAYPOINT_COUNT } from "@/spots/gpxReader";
import type { ImportCounts } from "@/spots/gpxTransfer";
import { Notice } from "@/ui/Notice";

interface Props {
  counts: ImportCounts | null | undefined;
  error: Error | null;
  onClose: () => void;
}

export function ImportNotice({ counts, error, onClose }: Props) {
  const { t } = useTranslation(["spots", "common"]);
  const action = { label: t("common:actions.close"), onPress: onClose };
  if (error) {
    const code = error instanceof GpxError ? error.code : "unreadable";
    const limits = { sizeMb: MAX_FILE_SIZE_MB, limit: MAX_WAYPOINT_COUNT };
    const message = t(`import.errors.${code}`, limits);
    return <Notice tone="warning" title={t("import.failed")} message={message} action={action} />;
  }
  if (!counts) return null;
  const { addedCount, duplicateCount, invalidCount } = counts;
  const reasons = [
    duplicateCount > 0 && t("import.duplicates", { number: duplicateCount }),
    invalidCount > 0 && t("import.invalid", { number: invalidCount }),
  ];
  return (
    <Notice
      tone="info"
      title={t("import.counts", { added: addedCount, skipped: duplicateCount + invalidCount })}
      message={reasons.filter(Boolean).join("\n")}
      action={action}
    />
  );
}
