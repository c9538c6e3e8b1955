import "@/i18n/language";

import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

import { configureApiClient } from "@/api/httpClient";
import { restoreQueryCache } from "@/api/queryPersistence";
import { installServices, type Services } from "@/services/services";
import { loadPersistedStates } from "@/state/persistedState";

let startup: Promise<void> | undefined;

async function initializeApp(services: Services): Promise<void> {
  installServices(services);
  configureApiClient(services.apiUrl);
  onlineManager.setEventListener((setOnline) => services.connectivity.subscribe(setOnline));
  AppState.addEventListener("change", (status) => focusManager.setFocused(status === "active"));
  await Promise.all([loadPersistedStates(), restoreQueryCache()]);
}

/** Prepares everything that works without React, once. A background task awaits it too. */
export function startApp(services: Services): Promise<void> {
  startup ??= initializeApp(services);
  return startup;
}
