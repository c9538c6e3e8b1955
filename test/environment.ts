import "@/i18n/language";

import { notifyManager, onlineManager } from "@tanstack/react-query";

import { configureApiClient, httpClient } from "@/api/httpClient";
import { queryClient } from "@/api/queryClient";
import { installServices } from "@/services/services";
import { resetPersistedStates } from "@/state/persistedState";
import { FakeApi } from "@/test/fakes/FakeApi";
import { createFakeServices } from "@/test/fakes/fakeServices";

/** Importing this module gives each test new fake services, a new fake API and empty stores. */
export let services: ReturnType<typeof createFakeServices>;
export let api: FakeApi;

notifyManager.setScheduler(queueMicrotask);
queryClient.setDefaultOptions({
  ...queryClient.getDefaultOptions(),
  queries: { ...queryClient.getDefaultOptions().queries, retry: false, gcTime: Infinity },
});

beforeEach(async () => {
  services = createFakeServices();
  api = new FakeApi();
  installServices(services);
  configureApiClient(services.apiUrl);
  httpClient.defaults.adapter = api.handleRequest;
  onlineManager.setEventListener((setOnline) => services.connectivity.subscribe(setOnline));
  queryClient.clear();
  await resetPersistedStates();
});
