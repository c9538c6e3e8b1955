import { router } from "expo-router";

import type { ProFeature } from "@/subscription/features";

export function openPaywall(feature: ProFeature): void {
  router.push({ pathname: "/paywall", params: { feature } });
}
