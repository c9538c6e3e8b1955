import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { FishingStyleOptions } from "@/account/components/FishingStyleOptions";
import { StepScreen } from "@/onboarding/components/StepScreen";
import { ShoreAndBoatIllustration } from "@/onboarding/illustrations/ShoreAndBoatIllustration";
import { onboardingState, updateOnboarding } from "@/onboarding/onboardingState";
import { useStoreSnapshot } from "@/state/useStoreSnapshot";
import { Button } from "@/ui/Button";

export function StyleStepScreen() {
  const { t } = useTranslation("onboarding");
  const { style } = useStoreSnapshot(onboardingState);
  return (
    <StepScreen
      step="style"
      illustration={<ShoreAndBoatIllustration />}
      footer={<Button label={t("continue")} onPress={() => router.push("/onboarding/area")} />}
    >
      <FishingStyleOptions value={style} onChange={(value) => updateOnboarding({ style: value })} />
    </StepScreen>
  );
}
