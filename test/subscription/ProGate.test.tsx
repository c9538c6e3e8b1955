import { QueryClientProvider } from "@tanstack/react-query";
import { fireEvent, renderRouter, screen } from "expo-router/testing-library";

import { queryClient } from "@/api/queryClient";
import { ProGate } from "@/subscription/components/ProGate";
import { buildUser, PRO_FIELDS } from "@/test/account/factories";
import { api } from "@/test/environment";
import { signIn } from "@/test/renderApp";
import { Text } from "@/ui/Text";

function LockedScreen() {
  return (
    <QueryClientProvider client={queryClient}>
      <ProGate feature="coach">
        <Text>Pro content</Text>
      </ProGate>
    </QueryClientProvider>
  );
}

test("a free account sees the content only after a purchase", async () => {
  api.setResponse("POST /billing/receipts", buildUser(PRO_FIELDS));
  await signIn();
  renderRouter({ index: LockedScreen });
  expect(screen.queryByText("Pro content")).toBeNull();
  expect(screen.getByText(/from your coach/)).toBeOnTheScreen();

  fireEvent.press(await screen.findByText("Start my free trial"));

  expect(await screen.findByText("Pro content")).toBeOnTheScreen();
});
