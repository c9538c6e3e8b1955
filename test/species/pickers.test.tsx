import "@/test/environment";

import { fireEvent, render, screen } from "@testing-library/react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { SpeciesPicker } from "@/species/components/SpeciesPicker";
import { TacklePicker } from "@/species/components/TacklePicker";

function renderPicker(picker: React.JSX.Element) {
  const insets = { top: 0, right: 0, bottom: 0, left: 0 };
  render(<SafeAreaInsetsContext value={insets}>{picker}</SafeAreaInsetsContext>);
}

test("the species picker selects a species found by its local name", async () => {
  const onSelect = jest.fn();
  renderPicker(<SpeciesPicker regionCode="UK-ENG" month={7} onSelect={onSelect} />);
  fireEvent.changeText(screen.getByLabelText("Search for a fish"), "lythe");
  fireEvent.press(await screen.findByRole("radio", { name: "Pollack" }));
  expect(onSelect).toHaveBeenCalledWith("pollachius-pollachius");
});

test("the species picker accepts a name that is not in the catalogue", async () => {
  const onSelect = jest.fn();
  renderPicker(<SpeciesPicker regionCode="US-FL" month={7} onSelect={onSelect} />);
  fireEvent.changeText(screen.getByLabelText("Search for a fish"), " lionfish ");
  fireEvent.press(await screen.findByRole("button", { name: "Log it as “lionfish”" }));
  expect(onSelect).toHaveBeenCalledWith("Lionfish");
});

test("the tackle picker clears the selection", async () => {
  const onSelect = jest.fn();
  renderPicker(<TacklePicker kind="baits" selectedId="lugworm" onSelect={onSelect} />);
  fireEvent.press(await screen.findByRole("radio", { name: "Not recorded" }));
  expect(onSelect).toHaveBeenCalledWith(null);
});
