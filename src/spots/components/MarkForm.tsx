import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useHomeArea } from "@/account/accountState";
import type { Position } from "@/map/camera";
import { ChartPinSymbol } from "@/map/components/ChartPinSymbol";
import { PositionPickerModal } from "@/map/components/PositionPickerModal";
import { useOwnPosition } from "@/map/hooks/useOwnPosition";
import { SEABED_TYPES } from "@/map/seabedSymbols";
import { SpotPreview } from "@/spots/components/SpotPreview";
import { formatCoordinates } from "@/spots/coordinates";
import { useMarkForm } from "@/spots/hooks/useMarkForm";
import { MAX_NAME_LENGTH } from "@/spots/markLimits";
import type { Row } from "@/sync/syncedTables";
import { SPACING } from "@/theme/metrics";
import { useColors } from "@/theme/theme";
import { Button } from "@/ui/Button";
import { Chip } from "@/ui/Chip";
import { ListSection } from "@/ui/ListSection";
import { Screen } from "@/ui/Screen";
import { SwitchRow } from "@/ui/SwitchRow";
import { Text } from "@/ui/Text";
import { TextField } from "@/ui/TextField";
import { useLocalAction } from "@/ui/useLocalAction";
import { useUnitFormatter } from "@/units/unitFormatter";

interface Props {
  mark: Row<"marks"> | null;
  initialPosition: Position | null;
}

const MAX_COORDINATES_LENGTH = 80;
const PICKER_ZOOM = 12;

export function MarkForm({ mark, initialPosition }: Props) {
  const { t } = useTranslation(["spots", "map", "common"]);
  const colors = useColors();
  const units = useUnitFormatter();
  const homeArea = useHomeArea();
  const { requestPosition } = useOwnPosition();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const form = useMarkForm(mark, initialPosition);
  const { fields, changeFields, position, errors } = form;

  const setPosition = (newPosition: Position) =>
    changeFields({ coordinatesText: formatCoordinates(newPosition) });
  const locate = useLocalAction(async () => {
    const fix = await requestPosition();
    if (fix) setPosition(fix);
  });
  const buttonProps = { variant: "secondary", size: "small", style: styles.button } as const;

  return (
    <Screen
      kind="modal"
      title={t(mark ? "form.editTitle" : "form.newTitle")}
      footer={
        <Button
          label={t("common:actions.save")}
          isLoading={form.isSaving}
          onPress={form.saveMark}
        />
      }
    >
      <TextField
        label={t("fields.name")}
        value={fields.name}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        error={errors?.name}
        onChangeText={(name) => changeFields({ name })}
      />
      <TextField
        label={t("fields.position")}
        placeholder={t("form.positionPlaceholder")}
        value={fields.coordinatesText}
        maxLength={MAX_COORDINATES_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
        error={errors?.coordinates}
        onChangeText={(coordinatesText) => changeFields({ coordinatesText })}
      />
      <View style={styles.row}>
        <Button
          {...buttonProps}
          icon="crosshairs-gps"
          label={t("map:ownPosition")}
          isLoading={locate.isPending}
          onPress={() => locate.mutate()}
        />
        <Button
          {...buttonProps}
          icon="map-outline"
          label={t("form.pickOnMap")}
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      {position && formatCoordinates(position) !== fields.coordinatesText && (
        <Text role="status" variant="secondary" color="textMuted" align="center">
          {t("form.readAs", { coordinates: formatCoordinates(position) })}
        </Text>
      )}
      {position && (
        <SpotPreview
          position={position}
          label={formatCoordinates(position)}
          symbol={<ChartPinSymbol color={colors.primary} icon="star" hasHalo />}
        />
      )}
      <ListSection>
        <SwitchRow
          icon="lock-outline"
          title={t("fields.private")}
          subtitle={t("form.privateHint")}
          value={fields.isPrivate}
          onChange={(isPrivate) => changeFields({ isPrivate })}
        />
      </ListSection>
      <TextField
        label={t("form.optional", { field: t("fields.depth") })}
        unit={units.getSymbol("height")}
        keyboardType="decimal-pad"
        value={fields.depthText}
        error={errors?.depth}
        onChangeText={(depthText) => changeFields({ depthText })}
      />
      <Text variant="secondaryStrong" color="textMuted">
        {t("form.optional", { field: t("fields.seabed") })}
      </Text>
      <View style={styles.row}>
        {SEABED_TYPES.map((seabed) => (
          <Chip
            key={seabed}
            label={t(`map:seabedTypes.${seabed}`)}
            isSelected={seabed === fields.seabed}
            style={styles.button}
            onPress={() => changeFields({ seabed: seabed === fields.seabed ? null : seabed })}
          />
        ))}
      </View>
      {mark && (
        <Button
          variant="danger"
          icon="trash-can-outline"
          label={t("form.delete")}
          onPress={form.deleteMark}
        />
      )}
      {isPickerOpen && (
        <PositionPickerModal
          title={t("fields.position")}
          initialPosition={position ?? homeArea}
          initialZoom={PICKER_ZOOM}
          onPick={setPosition}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  button: { flexGrow: 1, justifyContent: "center", paddingHorizontal: SPACING.md },
});
