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
import { FakeAlarm } from "@/test/fakes/FakeAlarm";
import { FakeConnectivity } from "@/test/fakes/FakeConnectivity";
import { FakeHaptics } from "@/test/fakes/FakeHaptics";
import { FakeKeepAwake } from "@/test/fakes/FakeKeepAwake";
import { FakeLocation } from "@/test/fakes/FakeLocation";
import { FakeNotifications } from "@/test/fakes/FakeNotifications";
import { FakePeriodicTask } from "@/test/fakes/FakePeriodicTask";
import { FakePush } from "@/test/fakes/FakePush";
import { FakeWatch } from "@/test/fakes/FakeWatch";
import { FakeWidgets } from "@/test/fakes/FakeWidgets";

export function createBrowserServices(apiUrl: string): Services {
  return {
    apiUrl,
    aerialView: fakeAerialView,
    alarm: new FakeAlarm(),
    billing: unavailableBilling,
    camera: createBrowserCamera(),
    clock: shiftedClock,
    connectivity: new FakeConnectivity(),
    dateTimeInput: browserDateTimeInput,
    dialogs: browserDialogs,
    files: browserFiles,
    haptics: new FakeHaptics(),
    keepAwake: new FakeKeepAwake(),
    location: new FakeLocation(shiftedClock, 1000),
    notifications: new FakeNotifications(),
    periodicTask: new FakePeriodicTask(),
    push: new FakePush(),
    secureStorage: AsyncStorage,
    sharing: browserSharing,
    sqlite: deviceSqlite,
    watch: new FakeWatch(),
    widgets: new FakeWidgets(),
  };
}
