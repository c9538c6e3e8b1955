import { useState } from "react";
import { useTranslation } from "react-i18next";

import { TacklePicker } from "@/species/components/TacklePicker";
import { useCatalogueNames } from "@/species/hooks/useCatalogueNames";
import { ListRow } from "@/ui/ListRow";
import { ModalScreen } from "@/ui/ModalScreen";

interface Props {
  kind: "baits" | "techniques";
  value: string | null;
  onChange: (tackleId: string | null) => void;
}

export function TackleRow({ kind, value, onChange }: Props) {
  const { t } = useTranslation(["catches", "species"]);
  const { getTackleName } = useCatalogueNames();
  const [isOpen, setIsOpen] = useState(false);
  const title = t(kind === "baits" ? "fields.bait" : "fields.technique");
  return (
    <>
      <ListRow
        title={title}
        value={value ? getTackleName(kind, value) : t("species:notSet")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalScreen title={title} isScrollable={false} onClose={() => setIsOpen(false)}>
          <TacklePicker
            kind={kind}
            selectedId={value}
            onSelect={(id) => {
              onChange(id);
              setIsOpen(false);
            }}
          />
        </ModalScreen>
      )}
    </>
  );
}
