import { router } from "expo-router";

/** A screen that a link or a notification opened has no history to go back to. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
