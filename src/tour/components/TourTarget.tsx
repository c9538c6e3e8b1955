import type { ReactNode } from "react";
import { View } from "react-native";

import { targetViews, type TourTargetName } from "@/tour/targets";

/** Registers `children` as a control that the guided tour measures and highlights. */
export function TourTarget({ name, children }: { name: TourTargetName; children: ReactNode }) {
  const registerView = (view: View | null) => {
    if (view) targetViews.set(name, view);
    else targetViews.delete(name);
  };
  // Android removes a view that only has layout, which then cannot be measured.
  return (
    <View ref={registerView} collapsable={false}>
      {children}
    </View>
  );
}
