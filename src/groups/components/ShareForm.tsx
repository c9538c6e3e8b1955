import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useIsOnline } from "@/api/queryClient";
import { AudiencePicker } from "@/groups/components/AudiencePicker";
import { DisplayNameField } from "@/groups/components/DisplayNameField";
import { SharePreview } from "@/groups/components/SharePreview";
import { useDisplayNameInput } from "@/groups/hooks/useDisplayNameInput";
import { useShareForm } from "@/groups/hooks/useShareForm";
import type { SharedRecord } from "@/groups/queries";
import { isShared, queueShare, queueUnshare } from "@/groups/shareQueue";
import type { Row } from "@/sync/syncedTables";
import { SPACING } from "@/theme/metrics";
import { Button } from "@/ui/Button";
import { ListSection } from "@/ui/ListSection";
import { closeScreen } from "@/ui/navigation";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { SwitchRow } from "@/ui/SwitchRow";
import { Text } from "@/ui/Text";
import { showToast } from "@/ui/Toast";
import { useLocalAction } from "@/ui/useLocalAction";

export function ShareForm({ record, session }: { record: SharedRecord; session: Row<"sessions"> }) {
  const { t } = useTranslation(["groups", "common"]);
  const form = useShareForm(record, session.hideLocation);
  const { previewQuery, values, updateValues, wasShared } = form;
  const nameInput = useDisplayNameInput();
  const isOnline = useIsOnline();
  const isNearPrivateMark = previewQuery.data?.isNearPrivateMark ?? false;
  const visibility = values.hideLocation ? "hidden" : "visible";
  const isRevealing = session.hideLocation && !values.hideLocation && !isNearPrivateMark;

  const sharing = useLocalAction(async () => {
    if (!nameInput.saveName()) return;
    await queueShare({ ...record, ...values }, session.id);
    closeScreen();
    showToast(t(isOnline ? "share.done" : "share.queued"));
  });

  function stopSharing() {
    queueUnshare(record);
    closeScreen();
    showToast(t(isOnline ? "share.stopped" : "share.stopQueued"));
  }

  const stopButton = <Button variant="danger" label={t("share.stop")} onPress={stopSharing} />;
  const submitButton = (
    <Button
      label={t(wasShared ? "common:actions.save" : "share.submit")}
      disabled={!isShared(values)}
      isLoading={sharing.isPending}
      onPress={() => sharing.mutate()}
    />
  );
  const footer = wasShared && !isShared(values) ? stopButton : submitButton;

  return (
    <Screen title={t(`share.title.${record.recordType}`)} footer={footer}>
      <DisplayNameField input={nameInput} />
      <AudiencePicker groups={form.groups} selection={values} onChange={updateValues} />
      <ListSection footer={t(`share.location.${isNearPrivateMark ? "privateMark" : visibility}`)}>
        <SwitchRow
          icon="lock-outline"
          title={t("share.hideLocation")}
          value={values.hideLocation || isNearPrivateMark}
          disabled={isNearPrivateMark}
          onChange={(hideLocation) => updateValues({ hideLocation })}
        />
      </ListSection>
      {isRevealing && <Notice tone="warning" message={t("share.location.revealing")} />}
      {wasShared && isShared(values) && stopButton}
      <Text role="heading" variant="secondaryStrong" color="textMuted" style={styles.heading}>
        {t("share.preview")}
      </Text>
      <SharePreview
        query={previewQuery}
        displayName={nameInput.isNeeded ? nameInput.value.split("@")[0].trim() : undefined}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.sm, paddingHorizontal: SPACING.lg },
});
