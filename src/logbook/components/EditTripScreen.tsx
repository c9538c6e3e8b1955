import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { getPosition } from "@/catches/areas";
import { formatInstant } from "@/catches/catchTime";
import { NotesField } from "@/catches/components/NotesField";
import { PositionRow } from "@/catches/components/PositionRow";
import { RecordFallback } from "@/catches/components/RecordFallback";
import { TackleRow } from "@/catches/components/TackleRow";
import { useLiveQuery } from "@/database/useLiveQuery";
import { useTripForm } from "@/logbook/hooks/useTripForm";
import { findTrip } from "@/logbook/queries";
import { TravelModeControl } from "@/sessions/components/TravelModeControl";
import { Button } from "@/ui/Button";
import { DateTimeRow } from "@/ui/DateTimeRow";
import { ListSection } from "@/ui/ListSection";
import { Screen } from "@/ui/Screen";
import { TextField } from "@/ui/TextField";

const MAX_SPOT_NAME_LENGTH = 200;

function TripForm({ trip }: { trip?: Parameters<typeof useTripForm>[0] }) {
  const { t } = useTranslation(["logbook", "catches", "common"]);
  const { values, timeError, saving, applyEdits, setStart } = useTripForm(trip);
  const { utcOffsetMinutes } = values;
  const tackle = values.tackleChanges.at(0) ?? { time: values.start, bait: null, technique: null };
  const setTackle = (change: Partial<typeof tackle>) =>
    applyEdits({ tackleChanges: [{ ...tackle, ...change }] });

  return (
    <Screen
      kind="modal"
      title={t(trip ? "form.editTitle" : "add.pastTrip")}
      footer={
        <Button
          label={t("common:actions.save")}
          disabled={!!timeError}
          isLoading={saving.isPending}
          onPress={() => saving.mutate()}
        />
      }
    >
      <TextField
        label={t("catches:fields.spotName")}
        placeholder={t("form.spotPlaceholder")}
        maxLength={MAX_SPOT_NAME_LENGTH}
        value={values.spotName}
        onChangeText={(spotName) => applyEdits({ spotName })}
      />
      <TravelModeControl value={values.mode} onChange={(mode) => applyEdits({ mode })} />
      <ListSection footer={!trip && values.lat === null ? t("form.homeAreaHint") : undefined}>
        <DateTimeRow
          label={t("catches:fields.start")}
          time={Date.parse(values.start)}
          utcOffsetMinutes={utcOffsetMinutes}
          onChange={setStart}
        />
        <DateTimeRow
          label={t("catches:fields.end")}
          time={Date.parse(values.end)}
          utcOffsetMinutes={utcOffsetMinutes}
          error={timeError && t(`form.errors.${timeError}`)}
          onChange={(end) => applyEdits({ end: formatInstant(end) })}
        />
        <PositionRow position={getPosition(values)} onChange={applyEdits} />
      </ListSection>
      {values.tackleChanges.length <= 1 && (
        <ListSection>
          <TackleRow kind="baits" value={tackle.bait} onChange={(bait) => setTackle({ bait })} />
          <TackleRow
            kind="techniques"
            value={tackle.technique}
            onChange={(technique) => setTackle({ technique })}
          />
        </ListSection>
      )}
      <NotesField value={values.notes} onChange={(notes) => applyEdits({ notes })} />
    </Screen>
  );
}

export function EditTripScreen() {
  const { id } = useLocalSearchParams();
  const query = useLiveQuery(findTrip, String(id));
  if (!id) return <TripForm />;
  const trip = query.data;
  if (!trip?.start || !trip.end) return <RecordFallback query={query} />;
  return <TripForm trip={{ ...trip, start: trip.start, end: trip.end }} />;
}
