import type { AerialViewService } from "@/services/aerialView";
import type { AlarmService } from "@/services/alarm";
import type { BillingService } from "@/services/billing";
import type { CameraService } from "@/services/camera";
import type { ClockService } from "@/services/clock";
import type { ConnectivityService } from "@/services/connectivity";
import type { DateTimeInputService } from "@/services/dateTimeInput";
import type { DialogService } from "@/services/dialogs";
import type { FileService } from "@/services/files";
import type { HapticService } from "@/services/haptics";
import type { KeepAwakeService } from "@/services/keepAwake";
import type { LocationService } from "@/services/location";
import type { NotificationService } from "@/services/notifications";
import type { PeriodicTaskService } from "@/services/periodicTask";
import type { PushService } from "@/services/push";
import type { SecureStorageService } from "@/services/secureStorage";
import type { SharingService } from "@/services/sharing";
import type { SqliteService } from "@/services/sqlite";
import type { WatchService } from "@/services/watch";
import type { WidgetService } from "@/services/widgets";

/** Everything that the app needs from the device. An entry point supplies it. */
export interface Services {
  apiUrl: string;
  aerialView: AerialViewService;
  alarm: AlarmService;
  billing: BillingService;
  camera: CameraService;
  clock: ClockService;
  connectivity: ConnectivityService;
  dateTimeInput: DateTimeInputService;
  dialogs: DialogService;
  files: FileService;
  haptics: HapticService;
  keepAwake: KeepAwakeService;
  location: LocationService;
  notifications: NotificationService;
  periodicTask: PeriodicTaskService;
  push: PushService;
  secureStorage: SecureStorageService;
  sharing: SharingService;
  sqlite: SqliteService;
  watch: WatchService;
  widgets: WidgetService;
}

let installedServices: Services | undefined;

export function installServices(services: Services): void {
  installedServices = services;
}

export function getServices(): Services {
  if (!installedServices) {
    throw new Error("getServices() was called before installServices().");
  }
  return installedServices;
}
