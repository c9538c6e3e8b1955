import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";

import type { Services } from "@/services/services";
import { startApp } from "@/startApp";

const routes = require.context("./app");

void SplashScreen.preventAutoHideAsync();

export function AppRoot({ services }: { services: Services }) {
  const [isStarted, setIsStarted] = useState(false);

  useEffect(() => {
    void startApp(services).then(() => setIsStarted(true));
  }, [services]);

  useEffect(() => {
    if (isStarted) SplashScreen.hide();
  }, [isStarted]);

  return isStarted ? <ExpoRoot context={routes} /> : null;
}
