import { deviceAerialView } from "@/services/aerialView";
import { unavailableBilling } from "@/services/billing";
import { deviceCamera } from "@/services/camera";
import { systemClock } from "@/services/clock";
import { deviceConnectivity } from "@/services/connectivity";
import { deviceDateTimeInput } from "@/services/dateTimeInput";
import { deviceDialogs } from "@/services/dialogs";
import { deviceFiles } from "@/services/files";
import { deviceHaptics } from "@/services/haptics";
import { deviceLocation } from "@/services/location";
import { createDeviceNotifications } from "@/services/notifications";
import { devicePush } from "@/services/push";
import { deviceSecureStorage } from "@/services/secureStorage";
import type { Services } from "@/services/services";
import { deviceSharing } from "@/services/sharing";
import { deviceSqlite } from "@/services/sqlite";

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    aerialView: deviceAerialView,
    billing: unavailableBilling,
    camera: deviceCamera,
    clock: systemClock,
    connectivity: deviceConnectivity,
    dateTimeInput: deviceDateTimeInput,
    dialogs: deviceDialogs,
    files: deviceFiles,
    haptics: deviceHaptics,
    location: deviceLocation,
    notifications: createDeviceNotifications(),
    push: devicePush,
    secureStorage: deviceSecureStorage,
    sharing: deviceSharing,
    sqlite: deviceSqlite,
  };
}
