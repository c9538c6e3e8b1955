import AsyncStorage from "@react-native-async-storage/async-storage";

import {
  createPersistedState,
  loadPersistedStates,
  resetPersistedStates,
} from "@/state/persistedState";

test("a change is saved", async () => {
  createPersistedState("saved", "device", { count: 0 }).count = 2;
  await new Promise(setImmediate);

  expect(await AsyncStorage.getItem("state:device:saved")).toBe('{"count":2}');
});

test("a state created after loading starts from its stored value", async () => {
  await AsyncStorage.setItem("state:device:late", '{"count":3}');
  await loadPersistedStates();

  expect(createPersistedState("late", "device", { count: 0 }).count).toBe(3);
});

test("resetting the account scope keeps device state", async () => {
  const accountState = createPersistedState("scoped", "account", { count: 0 });
  const deviceState = createPersistedState("scoped", "device", { count: 0 });
  accountState.count = deviceState.count = 1;

  await resetPersistedStates("account");

  expect([accountState.count, deviceState.count]).toEqual([0, 1]);
});
