import { type Href, router, Stack } from "expo-router";
import { useEffect } from "react";

import { getServices } from "@/services/services";

const MODAL_ROUTE_NAMES = new Set(["paywall", "catches/new"]);

/** The stack of all screens that need an account. */
export function MainLayout() {
  useEffect(
    () => getServices().notifications.subscribeToTaps((path) => router.navigate(path as Href)),
    [],
  );

  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        animation: MODAL_ROUTE_NAMES.has(route.name) ? "slide_from_bottom" : "default",
      })}
    />
  );
}
