/** The drawings of the Android widget, as SVG documents. Sizes are in dp. */
import { area, curveBasis, line } from "d3-shape";

import {
  CURVE_SIZE,
  type EntryCurve,
  type EntryPoint,
  type EntryTone,
} from "@/widgets/timelineEntry";
import type { WidgetColors } from "@/widgets/widgetColors";

export interface WidgetSize {
  width: number;
  height: number;
}

/** The curve lies between these distances from the top. */
interface CurveBand {
  top: number;
  bottom: number;
}

const GLOW_RADIUS = 32;
const TONE_SYMBOL_PATHS: Record<EntryTone, string> = {
  success: "M7 12.5l3.4 3.4L17 9",
  warning: "M7 12h10",
  danger: "M8.2 8.2l7.6 7.6m0-7.6l-7.6 7.6",
  neutral: "M9 9.4a3 3 0 1 1 4.4 2.6c-1 .6-1.4 1-1.4 1.8M12 17.4v.1",
};

function createDocument({ width, height }: WidgetSize, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${content}</svg>`;
}

function defineGradient(id: string, topColor: string, bottomColor: string, bottomOpacity = 1) {
  return `<linearGradient id="${id}" x1="0" y1="0" x2="0" y2="1">
    <stop offset="0" stop-color="${topColor}"/>
    <stop offset="1" stop-color="${bottomColor}" stop-opacity="${bottomOpacity}"/>
  </linearGradient>`;
}

function drawCurve(curve: EntryCurve, size: WidgetSize, band: CurveBand, colors: WidgetColors) {
  const getX = ([x]: EntryPoint) => (x / CURVE_SIZE) * size.width;
  const getY = ([, y]: EntryPoint) => band.bottom - (y / CURVE_SIZE) * (band.bottom - band.top);
  const createLinePath = line(getX, getY).curve(curveBasis);
  const createAreaPath = (points: EntryPoint[], bottom: number) =>
    area(getX, bottom, getY).curve(curveBasis)(points);
  const { points, windowPoints, currentPoint } = curve;
  const center = currentPoint && `cx="${getX(currentPoint)}" cy="${getY(currentPoint)}"`;
  return [
    center && `<circle ${center} r="${GLOW_RADIUS}" fill="url(#glow)"/>`,
    `<path d="${createAreaPath(points, size.height)}" fill="url(#water)"/>`,
    `<path d="${createLinePath(points)}" fill="none" stroke="${colors.textMuted}" stroke-width="1.5"/>`,
    windowPoints.length > 0 &&
      `<path d="${createAreaPath(windowPoints, band.bottom + 4)}" fill="url(#window)" opacity="0.8"/>
       <path d="${createLinePath(windowPoints)}" fill="none" stroke="${colors.tone}" stroke-width="3.5" stroke-linecap="round"/>`,
    center &&
      `<circle ${center} r="7.5" fill="${colors.text}" opacity="0.25"/>
       <circle ${center} r="4" fill="${colors.text}"/>`,
  ]
    .filter(Boolean)
    .join("");
}

export function drawBackground(
  curve: EntryCurve | undefined,
  size: WidgetSize,
  band: CurveBand,
  colors: WidgetColors,
): string {
  return createDocument(
    size,
    `<defs>
      ${defineGradient("sky", colors.skyTop, colors.skyBottom)}
      ${defineGradient("water", colors.water, colors.skyTop)}
      ${defineGradient("window", colors.tone, colors.tone, 0.05)}
      <radialGradient id="glow">
        <stop offset="0" stop-color="${colors.glow}" stop-opacity="0.4"/>
        <stop offset="1" stop-color="${colors.glow}" stop-opacity="0"/>
      </radialGradient>
    </defs>
    <rect width="${size.width}" height="${size.height}" fill="url(#sky)"/>
    ${curve ? drawCurve(curve, size, band, colors) : ""}`,
  );
}

export function drawToneSymbol(tone: EntryTone, colors: WidgetColors): string {
  return createDocument(
    { width: 24, height: 24 },
    `<circle cx="12" cy="12" r="11.5" fill="${colors.tone}"/>
    <path d="${TONE_SYMBOL_PATHS[tone]}" fill="none" stroke="${colors.skyTop}" stroke-width="2.6" stroke-linecap="round" stroke-linejoin="round"/>`,
  );
}
