import { useLocalSearchParams } from "expo-router";
import { useState } from "react";

import type { CatchValues } from "@/catches/catchActions";
import { CameraNotice, type CameraProblem } from "@/catches/components/CameraNotice";
import { CameraStep } from "@/catches/components/CameraStep";
import { CatchFormScreen } from "@/catches/components/CatchFormScreen";
import { StoredCatchForm } from "@/catches/components/EditCatchScreen";
import { RepeatChip } from "@/catches/components/RepeatChip";
import { buildUnsavedCatch, createDraft } from "@/catches/newCatch";
import { readDatabase } from "@/database/accountStorage";
import { useLocalAction } from "@/ui/useLocalAction";

export function NewCatchScreen() {
  const { sessionId } = useLocalSearchParams<{ sessionId?: string }>();
  const [draftId, setDraftId] = useState<string | null>(null);
  const [unsavedCatch, setUnsavedCatch] = useState<CatchValues | null>(null);
  const [cameraProblem, setCameraProblem] = useState<CameraProblem>();
  const manualEntry = useLocalAction(async (repeatId: string | undefined) =>
    setUnsavedCatch(
      await readDatabase((reader) => buildUnsavedCatch(reader, { sessionId, repeatId })),
    ),
  );

  if (draftId) return <StoredCatchForm id={draftId} />;
  if (unsavedCatch) {
    return (
      <CatchFormScreen record={unsavedCatch}>
        {cameraProblem && <CameraNotice problem={cameraProblem} />}
        {cameraProblem && !unsavedCatch.species && <RepeatChip onPress={manualEntry.mutate} />}
      </CatchFormScreen>
    );
  }
  return (
    <CameraStep
      onPhoto={async (photo) => setDraftId((await createDraft(photo, { sessionId })).id)}
      onSkip={manualEntry.mutate}
      onUnavailable={(problem) => {
        setCameraProblem(problem);
        manualEntry.mutate(undefined);
      }}
    />
  );
}
