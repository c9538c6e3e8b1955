import "@/test/environment";

import { QueryClientProvider } from "@tanstack/react-query";
import { renderHook, waitFor } from "@testing-library/react-native";

import { queryClient } from "@/api/queryClient";
import { useBaseTiles } from "@/map/hooks/useBaseTiles";
import { getServices } from "@/services/services";
import { BERGEN, buildViewport } from "@/test/map/factories";

test("a retry reads the base map again after a failed read", async () => {
  jest.spyOn(getServices().files, "openBundledAsset").mockResolvedValueOnce(() => {
    throw new Error("The read failed.");
  });
  queryClient.setQueryDefaults(["baseTiles"], { retry: 1, retryDelay: 0 });

  const { result } = renderHook(() => useBaseTiles(buildViewport(BERGEN, 9)), {
    wrapper: ({ children }) => (
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    ),
  });

  await waitFor(() => expect(result.current.isSuccess).toBe(true), { timeout: 20_000 });
});
