import { useMutation, useQuery } from "@tanstack/react-query";

import { queryClient } from "@/api/queryClient";
import { getServices } from "@/services/services";

const QUERY_KEY = ["notificationPermission"];

/** The permission is read again when the app returns from the system settings. */
export function useNotificationPermission() {
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => getServices().notifications.getPermission(),
    networkMode: "always",
    staleTime: 0,
  });
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => getServices().notifications.requestPermission(),
    onSuccess: (state) => queryClient.setQueryData(QUERY_KEY, state),
  });
  return { permission, requestPermission };
}
