import { type Label, listDepthCandidates, listPlaceCandidates, placeLabels } from "@/map/labels";
import type { ScreenLine } from "@/map/paths";
import { buildViewport, openBundledBaseMap, SOLENT } from "@/test/map/factories";

const viewport = buildViewport(SOLENT, 10.5);
const buildLabel = (text: string, x: number, y: number): Label => ({ kind: "town", text, x, y });

test("the earlier of two colliding labels is kept", () => {
  const place = [[buildLabel("Portsmouth", 200, 200)], [buildLabel("Southsea", 210, 205)]];

  expect(placeLabels({ place, depth: [] }, [], viewport)).toEqual(place[0]);
});

test("a label moves to its next position to clear a pin", () => {
  const positions = [buildLabel("Ryde", 200, 200), buildLabel("Ryde", 200, 226)];

  const labels = placeLabels({ place: [positions], depth: [] }, [{ x: 200, y: 200 }], viewport);

  expect(labels).toEqual([positions[1]]);
});

test.each([
  [5, 200],
  [200, 2],
])("a label at %d, %d, which the screen edge would cut, is dropped", (x, y) => {
  expect(placeLabels({ place: [[buildLabel("Gosport", x, y)]], depth: [] }, [], viewport)).toEqual(
    [],
  );
});

test("the largest settlement of the view is the first candidate", async () => {
  const tiles = await (await openBundledBaseMap()).loadVisibleTiles(viewport);

  expect(listPlaceCandidates(tiles, viewport)[0][0].text).toBe("Portsmouth");
});

test("a depth figure is never placed on land", () => {
  const line: ScreenLine = [0, 100, 200, 300, 400].map((y) => [50, y]);
  // prettier-ignore
  const island: ScreenLine = [[0, 150], [100, 150], [100, 250], [0, 250]];
  const contours = [{ depthM: 5, isApproximate: true, lines: [line] }];

  const [labels] = listDepthCandidates({ contours, land: [island] }, () => "5 m");

  expect(labels.map(({ y }) => y)).toEqual([100, 300]);
});
