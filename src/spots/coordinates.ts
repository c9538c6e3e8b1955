import type { Position } from "@/map/camera";

type CoordinatesError = "format" | "range";

const NUMBER_PATTERN = /[+-]?\d+(\.\d+)?/g;
const MAX_DEGREES = { lat: 90, lon: 180 };
/** The covered coasts beyond this longitude, east or west, are all in North America. */
const IMPLIED_WEST_MIN_DEG = 45;

/** Leaves numbers, hemisphere letters, minute signs and spaces, if `text` has nothing unknown. */
function normalizeText(text: string): string {
  const hasDecimalPoint = /\d\.\d/.test(text);
  return (
    text
      .toUpperCase()
      .replace(/^\W*LAT[A-Z]*\.?(.*?)L(?:ON|NG)[A-Z]*\.?/s, "$1 ")
      .replace(/[−–]/g, "-")
      .replace(/[′’‘´`]/g, "'")
      .replace(/(\d),(?=\d)/g, hasDecimalPoint ? "$1 " : "$1.")
      // Charts print 48'.600.
      .replace(/'\.(\d+)/g, ".$1'")
      // Ouest, oeste and ovest, and the Portuguese leste.
      .replaceAll("O", "W")
      .replaceAll("L", "E")
      .replace(/[\s°º˚″”“",;:/()[\]]+/g, " ")
  );
}

/** Rewrites 50-48.600, 50.48.600, 5048.600 and 50 48 600 as 50 48.600. */
function separateMinutes(text: string): string {
  return text
    .replace(/(\d)-(?=\d)/g, "$1 ")
    .replace(/(\d)\.(\d+\.\d)/, "$1 $2")
    .replace(/^(\W*\d{2,3})(\d{2}\.\d)/, "$1 $2")
    .replace(/(\d \d{1,2}) (\d{3})\b/, "$1.$2");
}

/** Returns signed degrees, NaN for an unknown format, or Infinity for 60 minutes or seconds. */
function parseAngle(text: string, hemisphere = ""): number {
  const parts = text.replaceAll("'", " ").trim().split(/ +/);
  if (!/^[+-]?(\d+ ){0,2}\d+(\.\d+)?$/.test(parts.join(" "))) return NaN;
  const hasMinusSign = parts[0].startsWith("-");
  if (hasMinusSign && /[NE]/.test(hemisphere)) return NaN;
  const [degrees, minutes = 0, seconds = 0] = parts.map((part) => Math.abs(Number(part)));
  if (minutes >= 60 || seconds >= 60) return Infinity;
  const sign = hasMinusSign || /[SW]/.test(hemisphere) ? -1 : 1;
  return sign * (degrees + minutes / 60 + seconds / 3600);
}

function parseWithHemispheres(text: string, hemispheres: string[]): Position {
  const values = text.split(/[NSEW]/).filter((value) => value.trim() !== "");
  const parseAxis = (letters: string) => {
    const index = hemispheres.findIndex((letter) => letters.includes(letter));
    const isComplete = index >= 0 && values.length === 2 && hemispheres.length === 2;
    return isComplete ? parseAngle(separateMinutes(values[index]), hemispheres[index]) : NaN;
  };
  return { lat: parseAxis("NS"), lon: parseAxis("EW") };
}

function parseWithSigns(text: string, homeLon: number): Position {
  const numbers = text.match(NUMBER_PATTERN) ?? [];
  const partCount = numbers.length / 2;
  const isComplete =
    Number.isInteger(partCount) &&
    /^[ ']*$/.test(text.replace(NUMBER_PATTERN, "")) &&
    // 50°48.6' is one angle.
    (partCount > 1 || !text.includes("'"));
  if (!isComplete) return { lat: NaN, lon: NaN };
  const lonText = numbers.slice(partCount).join(" ");
  const lon = parseAngle(lonText);
  const isWestImplied =
    homeLon < -IMPLIED_WEST_MIN_DEG && lon > IMPLIED_WEST_MIN_DEG && !lonText.startsWith("+");
  return {
    lat: parseAngle(numbers.slice(0, partCount).join(" ")),
    lon: isWestImplied ? -lon : lon,
  };
}

/**
 * Reads decimal degrees, degrees and minutes, or degrees, minutes and seconds. With `homeLon` in
 * North America, where anglers omit the hemisphere, an unsigned longitude is west.
 */
export function parseCoordinates(text: string, homeLon = 0): Position | CoordinatesError {
  const normalizedText = normalizeText(text);
  const hemispheres = normalizedText.match(/[NSEW]/g);
  const position = hemispheres
    ? parseWithHemispheres(normalizedText, hemispheres)
    : parseWithSigns(normalizedText, homeLon);
  if (Number.isNaN(position.lat) || Number.isNaN(position.lon)) return "format";
  return isValidPosition(position) ? position : "range";
}

export function isValidPosition({ lat, lon }: Position): boolean {
  return Math.abs(lat) <= MAX_DEGREES.lat && Math.abs(lon) <= MAX_DEGREES.lon;
}

function formatAngle(angleDeg: number, digitCount: number, hemispheres: "NS" | "EW"): string {
  const thousandths = Math.round(Math.abs(angleDeg) * 60_000);
  const degrees = String(Math.floor(thousandths / 60_000)).padStart(digitCount, "0");
  const minutes = ((thousandths % 60_000) / 1000).toFixed(3).padStart(6, "0");
  return `${degrees}°${minutes}'${hemispheres[angleDeg < 0 ? 1 : 0]}`;
}

/** Degrees and decimal minutes, as on a plotter: `50°48.600'N 001°05.400'W`. */
export function formatCoordinates({ lat, lon }: Position): string {
  return `${formatAngle(lat, 2, "NS")} ${formatAngle(lon, 3, "EW")}`;
}
