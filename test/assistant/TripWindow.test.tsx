import "@/test/environment";

import { render, screen } from "@testing-library/react-native";

import type { TripCard } from "@/api/generated";
import { TripWindow } from "@/assistant/components/TripWindow";

test("the badge separates the result from the score and shows the maximum score", async () => {
  const card = {
    window: {
      result: "no",
      score: 44,
      start: "2027-05-17T10:00:00Z",
      end: "2027-05-17T12:00:00Z",
      utcOffsetMinutes: 60,
      weatherCoverage: "complete",
    },
    reason: { code: "gale", params: { windKn: 38 } },
  } as TripCard;

  render(<TripWindow card={card} label="Best window" />);

  expect(await screen.findByText("No · 44/100")).toBeOnTheScreen();
});
