import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import { AppRoot } from "@/AppRoot";
import { defineBackgroundTasks } from "@/backgroundTasks";
import { BrowserDialog } from "@/dev/browser/BrowserDialog";
import { BrowserStyles } from "@/dev/browser/BrowserStyles";
import { devActions } from "@/dev/devActions";
import { devServices } from "@/dev/devServices";
import { DevPanel } from "@/dev/panel/DevPanel";
import { startApp } from "@/startApp";

defineBackgroundTasks(devServices);
void startApp(devServices).then(() => Object.assign(globalThis, { leemark: devActions }));

function DevRoot() {
  return (
    <>
      <AppRoot services={devServices} />
      <BrowserDialog />
      {Platform.OS === "web" && <BrowserStyles />}
      {!navigator.webdriver && <DevPanel />}
    </>
  );
}

registerRootComponent(DevRoot);
