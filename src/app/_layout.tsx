export { RootLayout as default } from "@/navigation/RootLayout";
export { RootErrorBoundary as ErrorBoundary } from "@/navigation/RootErrorBoundary";
