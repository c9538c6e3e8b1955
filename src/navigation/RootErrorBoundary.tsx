import type { ErrorBoundaryProps } from "expo-router";

import { DriftAlert } from "@/guidance/components/DriftAlert";
import { CrashScreen } from "@/ui/CrashScreen";

/** A drift alert must stay visible and dismissible when the screens have crashed. */
export function RootErrorBoundary({ retry }: ErrorBoundaryProps) {
  return (
    <>
      <CrashScreen retry={retry} />
      <DriftAlert />
    </>
  );
}
