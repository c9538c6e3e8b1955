import "@/test/environment";

import { render, screen } from "@testing-library/react-native";

import type { TripCard } from "@/api/generated";
import { TripDetails } from "@/assistant/components/TripDetails";
import { setUnits } from "@/units/unitChoices";

test("the minimum size is rounded up in inches", async () => {
  setUnits({ length: "in" });
  const card = {
    window: {},
    reason: { params: {} },
    spot: { name: "The Pier" },
    distanceKm: 1,
    species: "dicentrarchus-labrax",
    limits: { minSizeCm: 42 },
    technique: {},
  } as TripCard;

  render(<TripDetails card={card} />);

  expect(await screen.findByText(/minimum 16\.6\sin/)).toBeOnTheScreen();
});
