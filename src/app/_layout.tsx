export { RootLayout as default } from "@/navigation/RootLayout";
export { CrashScreen as ErrorBoundary } from "@/ui/CrashScreen";
