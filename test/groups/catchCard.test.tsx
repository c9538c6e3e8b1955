import { QueryClientProvider, type UseQueryResult } from "@tanstack/react-query";
import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { captureRef } from "react-native-view-shot";

import type { SharePreview as Preview } from "@/api/generated";
import { queryClient } from "@/api/queryClient";
import { SharePreview } from "@/groups/components/SharePreview";
import { services } from "@/test/environment";
import { signIn } from "@/test/renderApp";
import { PALETTES } from "@/theme/palettes";
import { setThemeChoice } from "@/theme/theme";

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));

const PREVIEW: Preview = {
  isNearPrivateMark: false,
  post: {
    recordType: "session",
    recordId: "session",
    author: { id: "author", displayName: "Skipper" },
    date: null,
    fishCount: 0,
    catches: [],
    whereabouts: null,
  },
};

test.each([
  ["light", "light"],
  ["night", "dark"],
] as const)("the %s theme exports a %s catch card", async (themeName, expectedThemeName) => {
  await signIn();
  jest.useFakeTimers();
  setThemeChoice(themeName);
  jest.mocked(captureRef).mockImplementation(async () => {
    expect(screen.getByText("Skipper")).toHaveStyle({ color: PALETTES[expectedThemeName].text });
    return btoa("image");
  });
  render(
    <QueryClientProvider client={queryClient}>
      <SharePreview query={{ data: PREVIEW } as UseQueryResult<Preview>} />
    </QueryClientProvider>,
  );

  fireEvent.press(screen.getByText("Send as a picture"));

  await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
  await waitFor(() =>
    expect(screen.getByText("Skipper")).toHaveStyle({ color: PALETTES[themeName].text }),
  );
});
