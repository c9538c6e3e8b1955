import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { getPosition } from "@/catches/areas";
import { NotesField } from "@/catches/components/NotesField";
import { PositionRow } from "@/catches/components/PositionRow";
import { getServices } from "@/services/services";
import { BestWindowButton } from "@/sessions/components/BestWindowButton";
import { PlanCurve } from "@/sessions/components/PlanCurve";
import { StartPlanButton } from "@/sessions/components/StartPlanButton";
import { TravelModeControl } from "@/sessions/components/TravelModeControl";
import { usePlanForm } from "@/sessions/hooks/usePlanForm";
import { cancelPlan, type PlanValues } from "@/sessions/planActions";
import { MAX_SPOT_NAME_LENGTH } from "@/sessions/planDefaults";
import { findDayAt } from "@/tides/tableLookup";
import { Button } from "@/ui/Button";
import { DateTimeRow } from "@/ui/DateTimeRow";
import { ListRow } from "@/ui/ListRow";
import { ListSection } from "@/ui/ListSection";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { Skeleton } from "@/ui/Skeleton";
import { TextField } from "@/ui/TextField";
import { showToast } from "@/ui/Toast";
import { useDiscardConfirmation } from "@/ui/useDiscardConfirmation";
import { useLocalAction } from "@/ui/useLocalAction";

const CURVE_CARD_HEIGHT = 300;

export function PlanForm({ id, initialValues }: { id?: string; initialValues: PlanValues }) {
  const { t } = useTranslation(["sessions", "catches"]);
  const form = usePlanForm(initialValues, id);
  const { values, range, table, timeError, applyEdits, setRange } = form;
  const { areaId, mode, utcOffsetMinutes } = values;
  const closeForm = useDiscardConfirmation(form.hasChanges);
  const position = getPosition(values);
  const day = table?.station ? findDayAt(table, range.start) : undefined;

  const saving = useLocalAction(async () => {
    await form.savePlan();
    showToast(t("plan.saved"));
    closeForm();
  });
  const cancellation = useLocalAction(async (planId: string) => {
    const isConfirmed = await getServices().dialogs.requestConfirmation({
      title: t("plan.cancelTitle"),
      confirmLabel: t("plan.cancel"),
      cancelLabel: t("plan.keep"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await cancelPlan(planId);
    closeForm();
  });

  return (
    <Screen
      kind="modal"
      title={t(id ? "plan.planned" : "plan.title")}
      subtitle={values.spotName}
      footer={
        id && !form.hasChanges ? (
          <StartPlanButton planId={id} />
        ) : (
          <>
            {timeError && <Notice tone="danger" message={t(`plan.errors.${timeError}`)} />}
            <Button
              label={t("plan.save")}
              disabled={!!timeError}
              isLoading={saving.isPending}
              onPress={() => saving.mutate()}
            />
          </>
        )
      }
    >
      {table && day && areaId ? (
        <PlanCurve table={table} day={day} range={range} onChange={setRange}>
          <BestWindowButton
            {...{ areaId, mode, utcOffsetMinutes }}
            date={day.date}
            onSelect={setRange}
          />
        </PlanCurve>
      ) : form.isTableLoading ? (
        <Skeleton heights={[CURVE_CARD_HEIGHT]} />
      ) : (
        <Notice tone="info" message={t("plan.noTides")} />
      )}
      {id && position && (
        <Button
          variant="secondary"
          icon="navigation-variant"
          label={t("plan.navigate")}
          onPress={() =>
            router.push({ pathname: "/navigate", params: { ...position, name: values.spotName } })
          }
        />
      )}
      <ListSection>
        <DateTimeRow
          label={t("catches:fields.start")}
          time={range.start}
          utcOffsetMinutes={utcOffsetMinutes}
          onChange={(start) => setRange({ start, end: start + Math.abs(range.end - range.start) })}
        />
        <DateTimeRow
          label={t("catches:fields.end")}
          time={range.end}
          utcOffsetMinutes={utcOffsetMinutes}
          onChange={(end) => setRange({ ...range, end })}
        />
        <PositionRow position={position} onChange={form.setPosition} />
      </ListSection>
      <TextField
        label={t("catches:fields.spotName")}
        maxLength={MAX_SPOT_NAME_LENGTH}
        value={values.spotName}
        onChangeText={(spotName) => applyEdits({ spotName })}
      />
      <TravelModeControl value={mode} onChange={(newMode) => applyEdits({ mode: newMode })} />
      <NotesField value={values.notes} onChange={(notes) => applyEdits({ notes })} />
      {id && (
        <ListSection>
          <ListRow
            isDestructive
            icon="calendar-remove"
            title={t("plan.cancel")}
            onPress={() => cancellation.mutate(id)}
          />
        </ListSection>
      )}
    </Screen>
  );
}
