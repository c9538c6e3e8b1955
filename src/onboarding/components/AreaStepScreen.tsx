import { router } from "expo-router";

import { AreaPicker } from "@/account/components/AreaPicker";
import { StepScreen } from "@/onboarding/components/StepScreen";
import { HeadlandIllustration } from "@/onboarding/illustrations/HeadlandIllustration";
import { selectArea } from "@/onboarding/selectArea";

export function AreaStepScreen() {
  // The illustration comes last, so that search results stay above the keyboard.
  return (
    <StepScreen step="area">
      <AreaPicker onSelect={selectArea} onOpenMap={() => router.push("/onboarding/map")}>
        <HeadlandIllustration />
      </AreaPicker>
    </StepScreen>
  );
}
