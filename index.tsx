import { registerRootComponent } from "expo";

import { AppRoot } from "@/AppRoot";
import { defineBackgroundTasks } from "@/backgroundTasks";
import { createDeviceServices } from "@/services/deviceServices";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL was not set when this app was built.");

const services = createDeviceServices(apiUrl);
defineBackgroundTasks(services);

registerRootComponent(() => <AppRoot services={services} />);
