import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { LevelOptions } from "@/account/components/LevelOptions";
import { StepScreen } from "@/onboarding/components/StepScreen";
import { FishIllustration } from "@/onboarding/illustrations/FishIllustration";
import { onboardingState, updateOnboarding } from "@/onboarding/onboardingState";
import { useStoreSnapshot } from "@/state/useStoreSnapshot";
import { Button } from "@/ui/Button";

export function LevelStepScreen() {
  const { t } = useTranslation("onboarding");
  const { level } = useStoreSnapshot(onboardingState);
  return (
    <StepScreen
      step="level"
      illustration={<FishIllustration />}
      footer={<Button label={t("continue")} onPress={() => router.push("/onboarding/style")} />}
    >
      <LevelOptions value={level} onChange={(value) => updateOnboarding({ level: value })} />
    </StepScreen>
  );
}
