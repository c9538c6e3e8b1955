import AsyncStorage from "@react-native-async-storage/async-storage";

import { createBrowserCamera } from "@/dev/browser/browserCamera";
import { browserDateTimeInput } from "@/dev/browser/browserDateTimeInput";
import { browserDialogs } from "@/dev/browser/BrowserDialog";
import { browserFiles } from "@/dev/browser/browserFiles";
import { browserSharing } from "@/dev/browser/browserSharing";
import { shiftedClock } from "@/dev/devState";
import { unavailableBilling } from "@/services/billing";
import type { Services } from "@/services/services";
import { deviceSqlite } from "@/services/sqlite";
import { fakeAerialView } from "@/test/fakes/fakeAerialView";
import { FakeConnectivity } from "@/test/fakes/FakeConnectivity";
import { FakeHaptics } from "@/test/fakes/FakeHaptics";
import { FakeLocation } from "@/test/fakes/FakeLocation";
import { FakeNotifications } from "@/test/fakes/FakeNotifications";
import { FakePush } from "@/test/fakes/FakePush";

export function createBrowserServices(apiUrl: string): Services {
  return {
    apiUrl,
    aerialView: fakeAerialView,
    billing: unavailableBilling,
    camera: createBrowserCamera(),
    clock: shiftedClock,
    connectivity: new FakeConnectivity(),
    dateTimeInput: browserDateTimeInput,
    dialogs: browserDialogs,
    files: browserFiles,
    haptics: new FakeHaptics(),
    location: new FakeLocation(shiftedClock),
    notifications: new FakeNotifications(),
    push: new FakePush(),
    secureStorage: AsyncStorage,
    sharing: browserSharing,
    sqlite: deviceSqlite,
  };
}
