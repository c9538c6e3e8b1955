import { router } from "expo-router";

import { useHomeArea } from "@/account/accountState";
import { AreaMapPicker } from "@/account/components/AreaMapPicker";
import { setHomeArea } from "@/account/profile";
import type { Area } from "@/api/generated";

function selectArea(area: Area): void {
  setHomeArea(area);
  // Closes the map and the area picker under it.
  router.dismiss(2);
}

export function HomeAreaMapScreen() {
  return <AreaMapPicker initialPosition={useHomeArea()} onSelect={selectArea} />;
}
