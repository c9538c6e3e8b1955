import { XMLValidator } from "fast-xml-parser";
import { buildWidgetTree } from "react-native-android-widget/src/api/build-widget-tree";

import { buildNoVerdict, buildVerdict, buildVerdictList } from "@/test/forecast/factories";
import { buildEntry } from "@/test/widgets/factories";
import { PALETTES } from "@/theme/palettes";
import { renderAndroidWidget } from "@/widgets/components/AndroidWidget";

const SMALL = { width: 160, height: 170 };
const MEDIUM = { width: 340, height: 170 };

const buildTree = (entry, size, scheme = "light") =>
  buildWidgetTree(renderAndroidWidget(entry, size)[scheme]);
const listProps = (node, name) =>
  [node.props[name] ?? [], ...node.children.map((child) => listProps(child, name))].flat();

test("the small widget has the verdict, the window and the next tide", () => {
  expect(listProps(buildTree(buildEntry(), SMALL), "text")).toEqual([
    "Mon 17 · Southsea",
    "Go",
    "06:30–09:00",
    expect.stringMatching(/^(High|Low) \d\d:\d\d$/),
    "Forecast · 3 hours ago",
  ]);
});

test("the medium widget adds both tides and the wind", () => {
  const entry = buildEntry();
  expect(listProps(buildTree(entry, MEDIUM), "text")).toEqual(
    expect.arrayContaining([entry.tides[0].time, entry.tides[1].time, "9\u00A0kn SW"]),
  );
});

test.each([SMALL, MEDIUM])("the caveat is shown at %j", (size) => {
  const verdictList = buildVerdictList({}, buildVerdict(0, { hasDangerousHours: true }));
  expect(listProps(buildTree(buildEntry({ verdictList }), size), "text")).toContain(
    "Dangerous at times",
  );
});

test("the sentence of a No can take two lines", () => {
  const verdictList = buildVerdictList({}, buildNoVerdict({ code: "gale", params: {} }));
  const tree = buildTree(buildEntry({ verdictList }), SMALL);
  const index = listProps(tree, "text").indexOf("No better day in sight");
  expect(listProps(tree, "maxLines")[index]).toBe(2);
});

test("a tap opens the day", () => {
  expect(buildTree(buildEntry(), SMALL).props).toMatchObject({
    clickAction: "OPEN_URI",
    clickActionData: { uri: "leemark://day/2027-05-17" },
  });
});

test.each(["light", "dark"])("the %s background is valid SVG with the window", (scheme) => {
  const [background] = listProps(buildTree(buildEntry(), MEDIUM, scheme), "svgString");
  expect(XMLValidator.validate(background)).toBe(true);
  expect(background).toContain(PALETTES[scheme].heroTop);
  expect(background).toContain(`stroke="${PALETTES.dark.success}"`);
});

test("sample weather has no green", () => {
  const entry = buildEntry({ verdictList: buildVerdictList({ isSample: true }) });
  expect(JSON.stringify(buildTree(entry, MEDIUM))).not.toContain(PALETTES.dark.success);
});
