import { SPECIES } from "@/species/catalogue";
import { SILHOUETTES_BY_SHAPE } from "@/species/silhouettes";

test("every body shape in the catalogue has a silhouette", () => {
  const shapes = new Set(SPECIES.map(({ shape }) => shape));
  expect(new Set(Object.keys(SILHOUETTES_BY_SHAPE))).toEqual(shapes);
});
