import { findSpecies } from "@/species/catalogue";
import { DEFAULT_SILHOUETTE, SILHOUETTES_BY_SHAPE } from "@/species/silhouettes";

const SIZE_PX = 960;

/** Draws a fish on a measuring mat, and returns it as a JPEG data URI. */
export function drawSamplePhoto(speciesId = "dicentrarchus-labrax"): string {
  const canvas = Object.assign(document.createElement("canvas"), {
    width: SIZE_PX,
    height: SIZE_PX,
  });
  const context = canvas.getContext("2d");
  if (!context) throw new Error("The canvas has no 2d context.");
  const createGradient = (top: number, bottom: number, colors: string[]) => {
    const gradient = context.createLinearGradient(0, top, 0, bottom);
    colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
    return gradient;
  };

  context.fillStyle = createGradient(0, SIZE_PX, ["#6F9DB0", "#24506A"]);
  context.fillRect(0, 0, SIZE_PX, SIZE_PX);
  context.fillStyle = "#FFFFFF66";
  for (let x = 0; x < SIZE_PX; x += 24) context.fillRect(x, 680, 3, x % 120 === 0 ? 44 : 22);

  const shape = findSpecies(speciesId)?.shape ?? "";
  const { path, eyes } = SILHOUETTES_BY_SHAPE[shape] ?? DEFAULT_SILHOUETTE;
  context.setTransform(8, 0, 0, 8, 224, 320);
  context.fillStyle = createGradient(6, 32, ["#35505C", "#C4D3D9", "#F5F8F9"]);
  context.fill(new Path2D(path));
  context.fillStyle = "#10222B";
  for (const [x, y] of eyes) context.fill(new Path2D(`M${x - 1} ${y}a1 1 0 1 1 0 .01z`));
  return canvas.toDataURL("image/jpeg", 0.8);
}
