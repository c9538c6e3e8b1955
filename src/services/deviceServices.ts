import { deviceAerialView } from "@/services/aerialView";
import { deviceAlarm } from "@/services/alarm";
import { unavailableBilling } from "@/services/billing";
import { deviceCamera } from "@/services/camera";
import { systemClock } from "@/services/clock";
import { deviceConnectivity } from "@/services/connectivity";
import { deviceDateTimeInput } from "@/services/dateTimeInput";
import { deviceWatch } from "@/services/deviceWatch";
import { deviceWidgets } from "@/services/deviceWidgets";
import { deviceDialogs } from "@/services/dialogs";
import { deviceFiles } from "@/services/files";
import { deviceHaptics } from "@/services/haptics";
import { deviceKeepAwake } from "@/services/keepAwake";
import { deviceLocation } from "@/services/location";
import { createDeviceNotifications } from "@/services/notifications";
import { devicePeriodicTask } from "@/services/periodicTask";
import { devicePush } from "@/services/push";
import { deviceSecureStorage } from "@/services/secureStorage";
import type { Services } from "@/services/services";
import { deviceSharing } from "@/services/sharing";
import { deviceSqlite } from "@/services/sqlite";

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    aerialView: deviceAerialView,
    alarm: deviceAlarm,
    billing: unavailableBilling,
    camera: deviceCamera,
    clock: systemClock,
    connectivity: deviceConnectivity,
    dateTimeInput: deviceDateTimeInput,
    dialogs: deviceDialogs,
    files: deviceFiles,
    haptics: deviceHaptics,
    keepAwake: deviceKeepAwake,
    location: deviceLocation,
    notifications: createDeviceNotifications(),
    periodicTask: devicePeriodicTask,
    push: devicePush,
    secureStorage: deviceSecureStorage,
    sharing: deviceSharing,
    sqlite: deviceSqlite,
    watch: deviceWatch,
    widgets: deviceWidgets,
  };
}
