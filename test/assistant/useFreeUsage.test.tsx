import { QueryClientProvider } from "@tanstack/react-query";
import { renderHook, waitFor } from "@testing-library/react-native";

import { queryClient } from "@/api/queryClient";
import { USAGE_QUERY_KEY, useFreeUsage } from "@/assistant/hooks/useFreeUsage";
import { api } from "@/test/environment";
import { signIn } from "@/test/renderApp";

const USAGE = { limit: 1, resetsAt: "2100-01-01T00:00:00Z" };

test("the server's count replaces a count that was cached a moment ago", async () => {
  await signIn();
  queryClient.setQueryData(USAGE_QUERY_KEY, { ...USAGE, count: 0 });
  api.setResponse("GET /assistant/usage", { ...USAGE, count: 1 });

  const { result } = renderHook(useFreeUsage, {
    wrapper: (props) => <QueryClientProvider client={queryClient} {...props} />,
  });

  await waitFor(() => expect(result.current?.count).toBe(1));
});
