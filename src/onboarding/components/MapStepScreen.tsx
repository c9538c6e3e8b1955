import { AreaMapPicker } from "@/account/components/AreaMapPicker";
import { selectArea } from "@/onboarding/selectArea";

export function MapStepScreen() {
  return <AreaMapPicker initialPosition={null} onSelect={selectArea} />;
}
