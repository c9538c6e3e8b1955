/** The geometry of each rig in data/angling_tackle.json, in a box of `DIAGRAM_SIZE`. */

export const DIAGRAM_SIZE = { width: 320, height: 170, surfaceY: 26, seabedY: 150 };

export type LineType = "mainLine" | "leader" | "wire" | "flyLine";
export type PartType =
  | "swivel"
  | "bead"
  | "clip"
  | "stopKnot"
  | "sinker"
  | "slidingSinker"
  | "bulletWeight"
  | "jigHead"
  | "float"
  | "poppingCork"
  | "bait";

type Point = [x: number, y: number];

export interface RigPart {
  type: PartType;
  /** Where the line enters the part. */
  position: Point;
  /** Clockwise, from pointing right. */
  angleDeg?: number;
  /** The centre of its number. A part without one is not in the legend. */
  marker?: Point;
}

interface RigLine {
  type: LineType;
  path: string;
  marker?: Point;
}

interface RigLayout {
  lines: RigLine[];
  parts: RigPart[];
}

const createLine = (type: LineType, path: string, marker?: Point): RigLine => ({
  type,
  path,
  marker,
});
const createPart = (type: PartType, position: Point, angleDeg = 0, marker?: Point): RigPart => ({
  type,
  position,
  angleDeg,
  marker,
});

const MIDWATER_MAIN_LINE = createLine("mainLine", "M0 10Q50 72 110 84", [34, 70]);
const MIDWATER_LEADER = createLine("leader", "M110 84Q165 94 226 94", [168, 112]);
const MIDWATER_BAIT = createPart("bait", [236, 94], 0, [266, 60]);

export const RIG_LAYOUTS: Record<string, RigLayout> = {
  "running-ledger": {
    lines: [
      createLine("mainLine", "M0 10Q40 96 96 116L130 124M96 116v10", [26, 84]),
      createLine("leader", "M146 127Q195 140 246 132", [200, 116]),
    ],
    parts: [
      createPart("sinker", [96, 122], 90, [70, 136]),
      createPart("bead", [118, 121], 12, [116, 100]),
      createPart("swivel", [129, 124], 12, [144, 104]),
      createPart("bait", [246, 132], -4, [272, 104]),
    ],
  },
  paternoster: {
    lines: [
      createLine("mainLine", "M56 0L76 34", [44, 16]),
      createLine("leader", "M84 48L128 126M92 62Q140 50 190 60M114 101Q165 92 218 108", [152, 78]),
    ],
    parts: [
      createPart("swivel", [76, 34], 60, [58, 50]),
      createPart("sinker", [127, 124], 60, [104, 136]),
      createPart("bait", [190, 60], 4, [266, 60]),
      createPart("bait", [218, 108], 6),
    ],
  },
  pulley: {
    lines: [
      createLine("mainLine", "M0 10Q50 44 104 58", [36, 54]),
      createLine("leader", "M104 124L122 63Q170 120 244 128", [196, 98]),
    ],
    parts: [
      createPart("swivel", [104, 58], 16, [116, 40]),
      createPart("bead", [117, 80], 0, [96, 82]),
      createPart("sinker", [104, 122], 100, [76, 134]),
      createPart("bait", [244, 128], 2, [274, 100]),
    ],
  },
  "long-trace": {
    lines: [
      createLine("mainLine", "M24 0L56 98L70 103M56 98v18", [20, 56]),
      createLine("leader", "M86 106C130 76 170 140 250 110", [166, 90]),
    ],
    parts: [
      createPart("sinker", [56, 114], 90, [30, 130]),
      createPart("swivel", [69, 103], 10, [80, 82]),
      createPart("bait", [250, 110], -8, [276, 78]),
    ],
  },
  "sliding-float": {
    lines: [
      createLine("mainLine", "M0 4Q80 26 140 8Q148 7 150 12V86", [46, 40]),
      createLine("leader", "M150 102Q152 126 206 126", [146, 132]),
    ],
    parts: [
      createPart("stopKnot", [118, 13], -10, [106, 38]),
      createPart("float", [150, 12], 90, [178, 40]),
      createPart("slidingSinker", [150, 64], 90, [126, 72]),
      createPart("swivel", [150, 85], 90, [174, 92]),
      createPart("bait", [206, 126], 0, [240, 98]),
    ],
  },
  "popping-cork": {
    lines: [
      createLine("mainLine", "M0 4Q80 24 142 8Q150 7 150 14V56", [46, 40]),
      createLine("leader", "M150 72Q152 116 206 116", [142, 108]),
    ],
    parts: [
      createPart("poppingCork", [150, 14], 90, [180, 38]),
      createPart("bead", [150, 49], 0, [128, 52]),
      createPart("swivel", [150, 55], 90, [174, 68]),
      createPart("bait", [206, 116], 0, [240, 88]),
    ],
  },
  carolina: {
    lines: [
      createLine("mainLine", "M0 10Q30 128 92 140H132", [16, 100]),
      createLine("leader", "M148 140Q200 140 246 124", [198, 118]),
    ],
    parts: [
      createPart("slidingSinker", [94, 140], 0, [94, 116]),
      createPart("bead", [122, 140], 0, [120, 116]),
      createPart("swivel", [131, 140], 0, [146, 116]),
      createPart("bait", [246, 124], -10, [270, 92]),
    ],
  },
  texas: {
    lines: [
      createLine("mainLine", "M0 10Q40 80 96 104", [26, 76]),
      createLine("leader", "M96 104Q150 128 222 132", [146, 102]),
    ],
    parts: [
      createPart("stopKnot", [96, 104], 24),
      createPart("bulletWeight", [202, 131], 3, [208, 106]),
      createPart("bait", [222, 132], 0, [258, 104]),
    ],
  },
  "jig-head": {
    lines: [MIDWATER_MAIN_LINE, MIDWATER_LEADER],
    parts: [
      createPart("stopKnot", [110, 84], 10),
      MIDWATER_BAIT,
      createPart("jigHead", [224, 94], 0, [226, 66]),
    ],
  },
  "lure-leader": {
    lines: [MIDWATER_MAIN_LINE, MIDWATER_LEADER],
    parts: [
      createPart("stopKnot", [110, 84], 10),
      createPart("clip", [222, 94], 0, [224, 70]),
      MIDWATER_BAIT,
    ],
  },
  "wire-trace": {
    lines: [MIDWATER_MAIN_LINE, createLine("wire", "M126 87Q175 94 236 94", [178, 112])],
    parts: [createPart("swivel", [109, 84], 10, [120, 64]), MIDWATER_BAIT],
  },
  "feather-string": {
    lines: [
      createLine("mainLine", "M122 0V30", [100, 12]),
      createLine("leader", "M122 46V122M122 54l44 -4M122 82l44 -2M122 110l44 0", [100, 84]),
    ],
    parts: [
      createPart("swivel", [122, 29], 90, [98, 44]),
      createPart("sinker", [122, 119], 90, [98, 132]),
      createPart("bait", [166, 50]),
      createPart("bait", [166, 80], 0, [240, 82]),
      createPart("bait", [166, 110]),
    ],
  },
  "free-line": {
    lines: [MIDWATER_MAIN_LINE, createLine("leader", "M126 87C165 74 190 108 236 94", [176, 112])],
    parts: [createPart("swivel", [109, 84], 10, [120, 64]), MIDWATER_BAIT],
  },
  "trolling-leader": {
    lines: [
      createLine("mainLine", "M0 8L100 54", [36, 48]),
      createLine("leader", "M115 60L226 84", [166, 92]),
    ],
    parts: [
      createPart("swivel", [99, 54], 20, [102, 78]),
      createPart("clip", [222, 83], 10, [224, 108]),
      createPart("bait", [236, 86], 4, [270, 56]),
    ],
  },
  "fly-leader": {
    lines: [
      createLine("flyLine", "M0 12C40 34 70 16 122 28", [52, 46]),
      createLine("leader", "M122 28C170 38 180 80 240 84", [164, 72]),
    ],
    parts: [createPart("stopKnot", [122, 28], 12), createPart("bait", [240, 84], 0, [266, 56])],
  },
};

/** Returns the numbered items, from the rod to the hook. */
export function listLegendItems({ lines, parts }: RigLayout) {
  const [mainLine, ...otherLines] = lines;
  const isBait = (part: RigPart) => part.type === "bait";
  return [
    mainLine,
    ...parts.filter((part) => !isBait(part)),
    ...otherLines,
    ...parts.filter(isBait),
  ].flatMap(({ type, marker }) => (marker ? [{ type, marker }] : []));
}
