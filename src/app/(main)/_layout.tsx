export { MainLayout as default } from "@/navigation/MainLayout";

// A screen that a link opens has the tabs beneath it.
export const unstable_settings = { anchor: "(tabs)" };
