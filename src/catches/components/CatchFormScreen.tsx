import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getPosition } from "@/catches/areas";
import { type CatchValues, deleteCatch, storePhoto } from "@/catches/catchActions";
import { resolvePickedTime } from "@/catches/catchTime";
import { CatchHero } from "@/catches/components/CatchHero";
import { MeasurementFields } from "@/catches/components/MeasurementFields";
import { NotesField } from "@/catches/components/NotesField";
import { PositionRow } from "@/catches/components/PositionRow";
import { QuantityRow } from "@/catches/components/QuantityRow";
import { SpeciesChoice } from "@/catches/components/SpeciesChoice";
import { TackleRow } from "@/catches/components/TackleRow";
import { useCatchForm } from "@/catches/hooks/useCatchForm";
import { useDeletion } from "@/catches/hooks/useDeletion";
import { RegulationNotice } from "@/regulations/components/RegulationNotice";
import { getServices } from "@/services/services";
import { Button } from "@/ui/Button";
import { DateTimeRow } from "@/ui/DateTimeRow";
import { IconButton } from "@/ui/IconButton";
import { ListSection } from "@/ui/ListSection";
import { Screen } from "@/ui/Screen";
import { SwitchRow } from "@/ui/SwitchRow";
import { useLocalAction } from "@/ui/useLocalAction";

interface Props {
  record: CatchValues;
  isStored?: boolean;
  /** Shown above the photo. */
  children?: ReactNode;
}

export function CatchFormScreen({ record, isStored = false, children }: Props) {
  const { t } = useTranslation("catches");
  const form = useCatchForm(record);
  const { values, applyEdits, saving } = form;
  const photoPicking = useLocalAction(async () => {
    const photo = await getServices().camera.pickPhoto();
    if (photo) applyEdits(await storePhoto(photo));
  });
  const confirmDeletion = useDeletion({ title: t("draft.deleteTitle") }, async () => {
    await deleteCatch(record.id);
    form.closeForm();
  });

  return (
    <Screen
      kind="modal"
      title={t(record.isDraft ? "logCatch" : "editCatch")}
      actions={
        isStored &&
        record.isDraft && (
          <IconButton icon="delete-outline" label={t("draft.delete")} onPress={confirmDeletion} />
        )
      }
      footer={
        <Button
          size="large"
          label={t(values.released ? "saveReleased" : "save")}
          disabled={!values.species || form.suggestions.isJustReplaced}
          isLoading={saving.isPending}
          onPress={() => saving.mutate()}
        />
      }
    >
      {children}
      <CatchHero record={values} heightFraction={0.22}>
        {values.photoId && !record.isDraft && (
          <IconButton
            icon="image-off-outline"
            label={t("photo.remove")}
            onPress={() => applyEdits({ photoId: null, isPhotoUploaded: false })}
          />
        )}
        <IconButton
          icon="image-plus"
          label={t("photo.choose")}
          onPress={() => photoPicking.mutate()}
        />
      </CatchHero>
      <SpeciesChoice
        prompt={t(form.isSpeciesSuggested ? "species.question" : "fields.species")}
        selectedId={values.species}
        suggestions={form.suggestions}
        onSelect={(species) => applyEdits({ species, confidence: null })}
      />
      <MeasurementFields form={form} />
      {values.species && <RegulationNotice check={form.check} />}
      <ListSection>
        <SwitchRow
          title={t("released")}
          value={values.released}
          onChange={(released) => applyEdits({ released })}
        />
        <QuantityRow value={values.quantity} onChange={(quantity) => applyEdits({ quantity })} />
        <TackleRow kind="baits" value={values.bait} onChange={(bait) => applyEdits({ bait })} />
        <TackleRow
          kind="techniques"
          value={values.technique}
          onChange={(technique) => applyEdits({ technique })}
        />
        <DateTimeRow
          label={t("fields.time")}
          time={Date.parse(values.time)}
          utcOffsetMinutes={values.utcOffsetMinutes}
          error={form.errors.time}
          onChange={(time) => applyEdits(resolvePickedTime(values, time))}
        />
        <PositionRow position={getPosition(values)} onChange={applyEdits} />
      </ListSection>
      <NotesField value={values.notes} onChange={(notes) => applyEdits({ notes })} />
    </Screen>
  );
}
