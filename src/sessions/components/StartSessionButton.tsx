import { router } from "expo-router";

import { Button } from "@/ui/Button";

export function StartSessionButton() {
  return <Button icon="play" label="Start a session" onPress={() => router.push("/sessions/recording")} />;
}
