import { FakeBilling } from "@/dev/fakeBilling";
import type { Services } from "@/services/services";
import { fakeAerialView } from "@/test/fakes/fakeAerialView";
import { FakeAlarm } from "@/test/fakes/FakeAlarm";
import { FakeCamera } from "@/test/fakes/FakeCamera";
import { FakeClock } from "@/test/fakes/FakeClock";
import { FakeConnectivity } from "@/test/fakes/FakeConnectivity";
import { fakeDateTimeInput } from "@/test/fakes/fakeDateTimeInput";
import { FakeDialogs } from "@/test/fakes/FakeDialogs";
import { FakeFiles } from "@/test/fakes/FakeFiles";
import { FakeHaptics } from "@/test/fakes/FakeHaptics";
import { FakeKeepAwake } from "@/test/fakes/FakeKeepAwake";
import { FakeLocation } from "@/test/fakes/FakeLocation";
import { FakeNotifications } from "@/test/fakes/FakeNotifications";
import { FakePeriodicTask } from "@/test/fakes/FakePeriodicTask";
import { FakePush } from "@/test/fakes/FakePush";
import { FakeSecureStorage } from "@/test/fakes/FakeSecureStorage";
import { FakeSharing } from "@/test/fakes/FakeSharing";
import { FakeSqlite } from "@/test/fakes/FakeSqlite";
import { FakeWatch } from "@/test/fakes/FakeWatch";
import { FakeWidgets } from "@/test/fakes/FakeWidgets";

export function createFakeServices() {
  const clock = new FakeClock();
  return {
    apiUrl: "http://api.test",
    aerialView: fakeAerialView,
    alarm: new FakeAlarm(),
    billing: new FakeBilling(clock),
    camera: new FakeCamera(),
    clock,
    connectivity: new FakeConnectivity(),
    dateTimeInput: fakeDateTimeInput,
    dialogs: new FakeDialogs(),
    files: new FakeFiles(),
    haptics: new FakeHaptics(),
    keepAwake: new FakeKeepAwake(),
    location: new FakeLocation(clock),
    notifications: new FakeNotifications(),
    periodicTask: new FakePeriodicTask(),
    push: new FakePush(),
    secureStorage: new FakeSecureStorage(),
    sharing: new FakeSharing(),
    sqlite: new FakeSqlite(),
    watch: new FakeWatch(),
    widgets: new FakeWidgets(),
  } satisfies Services;
}
