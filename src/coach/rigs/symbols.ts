/** SVG paths that start at the origin and extend to the right. */

import type { PartType } from "@/coach/rigs/layouts";
import type { ColorName } from "@/theme/palettes";

interface Shape {
  path: string;
  fill?: ColorName;
  stroke?: ColorName;
  strokeWidth?: number;
}

const createCircle = (x: number, y: number, radius: number) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;
const createMetal = (path: string): Shape => ({ path, fill: "textMuted" });
const createWire = (path: string): Shape => ({ path, stroke: "text", strokeWidth: 1.6 });
const createBody = (path: string): Shape => ({ path, fill: "primary" });
const createLimb = (path: string, strokeWidth = 1.6): Shape => ({
  path,
  stroke: "primary",
  strokeWidth,
});
const createEye = (x: number, y: number): Shape => ({
  path: createCircle(x, y, 1.7),
  fill: "card",
});
const createTreble = (x: number, y: number) =>
  createWire(`M${x} ${y}v9a3 3 0 0 1-6 0m6 0a3 3 0 0 0 6 0`);

export const PART_SHAPES: Record<Exclude<PartType, "bait">, Shape[]> = {
  swivel: [
    createWire(createCircle(2.5, 0, 2.5) + createCircle(15, 0, 2.5)),
    createMetal("M5 -2Q9 -5 12.5 -2V2Q9 5 5 2Z"),
  ],
  bead: [createBody(createCircle(0, 0, 4.2))],
  clip: [createWire("M0 0L10 -4a4 4 0 0 1 0 8L3 1.5")],
  stopKnot: [createWire("M-3 -2.5v5M0 -2.5v5M3 -2.5v5")],
  sinker: [
    createWire(createCircle(2, 0, 2)),
    createMetal("M4 -1.5L19 -7.5a7.7 7.7 0 1 1 0 15L4 1.5Z"),
  ],
  slidingSinker: [createMetal("M0 0C3 -10 17 -10 20 0C17 10 3 10 0 0Z")],
  bulletWeight: [createMetal("M0 0Q8 -7 19 -6.5V6.5Q8 7 0 0Z")],
  jigHead: [createMetal(createCircle(8, 0, 8)), createEye(6, -2)],
  float: [
    { path: "M0 0Q16 -16 44 0Q16 16 0 0Z", fill: "card", stroke: "text", strokeWidth: 1.4 },
    createBody("M0 0Q7 -6.5 14 -7.5V7.5Q7 6.5 0 0Z"),
  ],
  poppingCork: [createBody("M2 -11Q7 0 2 11Q22 11 29 0Q22 -11 2 -11Z")],
};

const HOOK = createWire("M0 0H24a7.5 7.5 0 0 1 0 15h-7l4-3.5");
const FISH_BODY = createBody("M2 0Q18 -15 44 -2L55 -9L52 0L55 9L44 2Q18 15 2 0Z");

const BAIT_SHAPES = {
  worm: [createLimb("M5 0q6-7 12 0t12 0t12 2t12-2", 5), HOOK],
  fish: [FISH_BODY, createEye(11, -2), createWire("M0 0H6a6 6 0 0 1 0 14H2l3-3")],
  strip: [createBody("M8 -6Q32 -9 56 2Q30 8 8 5Z"), HOOK],
  morsel: [createBody("M8 0C8 -12 32 -12 33 -1C34 10 8 11 8 0Z"), HOOK],
  crab: [
    createBody("M12 0C12 -13 38 -13 38 0C38 9 12 9 12 0Z"),
    createLimb("M14 -4l-6-5l2-6M36 -4l6-5l-2-6M37 0l8-1l3 5M35 4l7 3l1 6M15 4l-7 3l-1 6"),
    HOOK,
  ],
  shrimp: [
    createBody("M6 -1C16 -14 44 -12 46 6l5 7l-11-1l1-6C34 -1 20 4 6 -1Z"),
    createLimb("M8 -3Q4 -14 20 -17M28 0l1 6M34 1v6", 1.2),
    createEye(14, -4),
    HOOK,
  ],
  softLure: [
    createBody("M1 -5Q22 -11 48 -1l6-3q4 7 0 14l-6-8Q22 11 1 5Z"),
    createWire("M26 -6a6 6 0 0 0-2-11h-8l4 3"),
  ],
  plug: [
    createBody("M0 0Q14 -13 56 -1V1Q14 13 0 0Z"),
    createEye(9, -2),
    createTreble(20, 6),
    createTreble(48, 2),
  ],
  metal: [
    createBody("M0 0Q24 -15 40 0Q24 15 0 0Z"),
    createEye(10, 0),
    createWire("M40 0h10a5 5 0 0 1 0 10h-5l3-2.5"),
  ],
  feather: [createBody("M3 0Q20 -9 46 -7L36 -2L50 0L36 2L44 6Q20 7 3 0Z"), HOOK],
  squidJig: [
    createBody("M0 0Q14 -13 48 -2V1Q14 11 0 0Z"),
    createEye(9, -2),
    createWire("M48 0h10m-5 0l-5-6m5 6l-5 6m10-6l-5-6m5 6l-5 6"),
  ],
} satisfies Record<string, Shape[]>;

const BAIT_IDS_BY_SHAPE: Record<keyof typeof BAIT_SHAPES, string[]> = {
  worm: ["lugworm", "ragworm", "bloodworm", "peanut-worm", "soft-worm"],
  fish: ["sardine", "herring", "sandeel", "live-fish"],
  strip: ["squid", "mackerel", "cut-bait", "razor-clam"],
  morsel: ["mussel", "clam", "bread", "maggot", "sand-crab"],
  crab: ["crab"],
  shrimp: ["shrimp"],
  softLure: ["soft-plastic"],
  plug: ["diving-plug", "surface-lure"],
  metal: ["metal-jig", "spoon"],
  feather: ["feathers", "fly", "bucktail", "skirted-lure", "rubber-jig"],
  squidJig: ["squid-jig"],
};

/** An unknown bait is a bare hook. */
export function getBaitShapes(baitId: string): Shape[] {
  const names = Object.keys(BAIT_SHAPES) as (keyof typeof BAIT_SHAPES)[];
  const name = names.find((shapeName) => BAIT_IDS_BY_SHAPE[shapeName].includes(baitId));
  return name ? BAIT_SHAPES[name] : [HOOK];
}
