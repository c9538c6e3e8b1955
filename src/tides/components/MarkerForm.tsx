import { millisecondsInDay } from "date-fns/constants";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { useCurrentTime } from "@/state/useCurrentTime";
import { AlarmFields } from "@/tides/components/AlarmFields";
import { CrossingTimes } from "@/tides/components/CrossingTimes";
import { WaterLevelCard } from "@/tides/components/WaterLevelCard";
import { type MarkerDraft, useMarkerForm } from "@/tides/hooks/useMarkerForm";
import { useMarkerTable } from "@/tides/hooks/useMarkerTable";
import { useStationLabel } from "@/tides/hooks/useStationLabel";
import { MAX_NAME_LENGTH } from "@/tides/markerInput";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { TextField } from "@/ui/TextField";
import { useUnitFormatter } from "@/units/unitFormatter";

// A height can be negative, and the decimal pad of iOS has no minus sign.
const HEIGHT_KEYBOARD = Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";

export function MarkerForm({ draft }: { draft: MarkerDraft }) {
  const { t } = useTranslation(["tides", "common"]);
  const { getSymbol } = useUnitFormatter();
  const getStationLabel = useStationLabel();
  const currentTime = useCurrentTime();
  const { data: table } = useMarkerTable(draft);
  const form = useMarkerForm(draft);
  const { fields, heightM } = form;
  const { id } = draft;

  return (
    <Screen
      title={t(id ? "marker.editTitle" : "marker.newTitle")}
      subtitle={table?.station ? getStationLabel(table.station) : undefined}
      footer={
        <Button
          label={t("common:actions.save")}
          isLoading={form.isWriting}
          onPress={form.saveMarker}
        />
      }
    >
      {form.hasWriteFailed && <Notice tone="danger" message={t("common:errors.unexpected")} />}
      <TextField
        label={t("marker.name")}
        placeholder={t("marker.nameExample")}
        maxLength={MAX_NAME_LENGTH}
        value={fields.name}
        error={form.nameError}
        onChangeText={(name) => form.changeFields({ name })}
      />
      <TextField
        isLarge
        label={t("marker.height")}
        unit={getSymbol("height")}
        keyboardType={HEIGHT_KEYBOARD}
        value={fields.heightText}
        error={form.heightError}
        onChangeText={(heightText) => form.changeFields({ heightText })}
      />
      <AlarmFields alarm={fields} onChange={form.changeFields} />
      {table && (
        <WaterLevelCard
          table={table}
          markers={heightM === null ? [] : [{ id: "draft", name: fields.name, heightM }]}
          currentTime={currentTime}
        >
          <Text variant="label" color="textMuted">
            {t(`datums.${draft.datum}`)}
          </Text>
          {heightM !== null && (
            <CrossingTimes
              table={table}
              heightM={heightM}
              range={{ start: currentTime, end: currentTime + millisecondsInDay }}
            />
          )}
        </WaterLevelCard>
      )}
      {!!id && (
        <Button
          variant="danger"
          icon="trash-can-outline"
          label={t("marker.delete")}
          onPress={() => form.confirmDeletion(id)}
        />
      )}
    </Screen>
  );
}
