import { runInNewContext } from "node:vm";

import * as modifiers from "@expo/ui/swift-ui/modifiers";
import * as jsxRuntime from "expo-widgets/bundle/jsx-runtime-stub";

import { buildNoVerdict, buildVerdict, buildVerdictList } from "@/test/forecast/factories";
import { buildEntry, buildTimelineAt } from "@/test/widgets/factories";
import { PALETTES } from "@/theme/palettes";
import { createIosWidgetProps, IosWidget } from "@/widgets/components/IosWidget";

const VERDICT_FAMILIES = ["systemSmall", "systemMedium", "accessoryRectangular"];
const FAMILIES = [...VERDICT_FAMILIES, "accessoryCircular"];
const VIEW_NAMES =
  "AccessoryWidgetBackground Chart HStack Image Rectangle Spacer Text VStack ZStack";

/** Evaluates the widget's source as the extension does, without the app's modules. */
function renderProps(props, widgetFamily, colorScheme = "light") {
  const views = Object.fromEntries(VIEW_NAMES.split(" ").map((name) => [name, name]));
  const render = runInNewContext(`(${IosWidget})`, { ...views, ...modifiers, ...jsxRuntime });
  return render(props, { widgetFamily, colorScheme, widgetRenderingMode: "fullColor" });
}

const renderEntry = (entry, ...environment) =>
  renderProps(createIosWidgetProps(entry), ...environment);

function listViews(node, type) {
  if (!node?.props) return [];
  const descendants = [node.props.children].flat().flatMap((child) => listViews(child, type));
  return node.type === type ? [node.props, ...descendants] : descendants;
}

const listTexts = (node) => listViews(node, "Text").map(({ children }) => children);

test.each(VERDICT_FAMILIES)("%s has the verdict, the window and the caveat", (family) => {
  const verdictList = buildVerdictList({}, buildVerdict(0, { hasDangerousHours: true }));
  expect(listTexts(renderEntry(buildEntry({ verdictList }), family)).slice(0, 4)).toEqual([
    "Mon 17 · Southsea",
    "Go",
    "06:30–09:00",
    "Dangerous at times",
  ]);
});

test("the sentence of a No can take two lines", () => {
  const verdictList = buildVerdictList({}, buildNoVerdict({ code: "gale", params: {} }));
  const texts = listViews(renderEntry(buildEntry({ verdictList }), "systemSmall"), "Text");
  const sentence = texts.find(({ children }) => children === "No better day in sight");
  expect(sentence.modifiers).toContainEqual(modifiers.lineLimit(2));
});

test("accessoryCircular has the next tide", () => {
  const entry = buildEntry();
  const [{ time, label }] = entry.tides;
  expect(listTexts(renderEntry(entry, "accessoryCircular"))).toEqual([time, label]);
});

test.each(FAMILIES)("a tap on %s opens the day", (family) => {
  expect(renderEntry(buildEntry(), family).props.modifiers).toContainEqual(
    modifiers.widgetURL("leemark://day/2027-05-17"),
  );
});

test.each(FAMILIES)("%s renders an entry without tides or curve", (family) => {
  const texts = listTexts(renderEntry(buildTimelineAt(6).at(-1), family));
  expect(texts).toContain(family === "accessoryCircular" ? "–" : "Out of date");
});

test("the placeholder has only the app's name", () => {
  expect(listTexts(renderProps({}, "systemSmall"))).toEqual(["Leemark"]);
});

test("every layer of the curve spans the whole day", () => {
  const charts = listViews(renderEntry(buildEntry(), "systemMedium"), "Chart");
  expect(charts.map(({ data }) => `${data[0].x}-${data.at(-1).x}`)).toEqual(Array(3).fill("0-100"));
});

test("the dark scheme has the dark sky", () => {
  const [background] = renderEntry(buildEntry(), "systemSmall", "dark").props.modifiers;
  expect(background.style.colors).toEqual([PALETTES.dark.heroTop, PALETTES.dark.heroBottom]);
});

test("the props have no null, which a property list cannot hold", () => {
  const timeline = buildTimelineAt(6, { verdictList: buildVerdictList({ weatherRunTime: null }) });
  expect(JSON.stringify(timeline.map(createIosWidgetProps))).not.toContain("null");
});
