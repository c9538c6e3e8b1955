import { onlineManager } from "@tanstack/react-query";
import { useState } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { queryClient } from "@/api/queryClient";
import { useColors } from "@/theme/theme";

/** Refetches the queries on screen. */
export function ForecastRefreshControl(props: Partial<RefreshControlProps>) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQueries() {
    // Offline, a refetch would pause and keep the spinner until the signal returns.
    setIsRefreshing(onlineManager.isOnline());
    await queryClient.refetchQueries({ type: "active" });
    setIsRefreshing(false);
  }

  // Android passes the scroll view in as `children`.
  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={refreshQueries}
      tintColor={useColors().textMuted}
    />
  );
}
