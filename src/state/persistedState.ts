import AsyncStorage from "@react-native-async-storage/async-storage";
import { proxy, subscribe } from "valtio";

/** `account` state is reset when the account changes; `device` state only when all is erased. */
type StateScope = "account" | "device";

const KEY_PREFIX = "state:";

const registeredStates = new Map<string, { state: object; initialJson: string }>();
const storedJsonByKey = new Map<string, string | null>();

function assignJson(state: object, json: string | null | undefined): void {
  if (json) Object.assign(state, JSON.parse(json));
}

/** Creates a valtio proxy of JSON values that is saved to AsyncStorage after each change. */
export function createPersistedState<State extends object>(
  name: string,
  scope: StateScope,
  initialState: State,
): State {
  const key = `${KEY_PREFIX}${scope}:${name}`;
  const initialJson = JSON.stringify(initialState);
  const state = proxy(initialState);
  // A route's modules can load after `loadPersistedStates` has run.
  assignJson(state, storedJsonByKey.get(key));
  registeredStates.set(key, { state, initialJson });
  subscribe(state, () => void AsyncStorage.setItem(key, JSON.stringify(state)));
  return state;
}

async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function loadPersistedStates(): Promise<void> {
  for (const [key, json] of await AsyncStorage.multiGet(await listKeys(KEY_PREFIX))) {
    storedJsonByKey.set(key, json);
    const registration = registeredStates.get(key);
    if (registration) assignJson(registration.state, json);
  }
}

/** Restores the initial values of one scope, or of all states when `scope` is omitted. */
export async function resetPersistedStates(scope?: StateScope): Promise<void> {
  const prefix = KEY_PREFIX + (scope ?? "");
  const keys = await listKeys(prefix);
  await AsyncStorage.multiRemove(keys);
  keys.forEach((key) => storedJsonByKey.delete(key));
  for (const [key, { state, initialJson }] of registeredStates) {
    if (key.startsWith(prefix)) assignJson(state, initialJson);
  }
}
