import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { changeTackle } from "@/sessions/recordingActions";
import type { Tackle } from "@/sessions/tackle";
import { TacklePicker } from "@/species/components/TacklePicker";
import { useCatalogueNames } from "@/species/hooks/useCatalogueNames";
import { SPACING } from "@/theme/metrics";
import { Chip } from "@/ui/Chip";
import { ModalScreen } from "@/ui/ModalScreen";
import { useLocalAction } from "@/ui/useLocalAction";

const KINDS = { bait: "baits", technique: "techniques" } as const;

/** Shows and changes the running session's bait or technique. */
export function TackleChip({ field, value }: { field: keyof Tackle; value: string | null }) {
  const { t } = useTranslation("catches");
  const { getTackleName } = useCatalogueNames();
  const [isOpen, setIsOpen] = useState(false);
  const change = useLocalAction(changeTackle);
  const title = t(`fields.${field}`);
  const name = value && getTackleName(KINDS[field], value);
  return (
    <>
      <Chip
        fill="primaryContainer"
        icon={name ? undefined : "plus"}
        label={name ?? title}
        aria-label={name ? `${title}: ${name}` : title}
        style={styles.chip}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalScreen title={title} isScrollable={false} onClose={() => setIsOpen(false)}>
          <TacklePicker
            kind={KINDS[field]}
            selectedId={value}
            onSelect={(id) => {
              change.mutate({ [field]: id });
              setIsOpen(false);
            }}
          />
        </ModalScreen>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.md },
});
